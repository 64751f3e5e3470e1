const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

// A layer imports only the layers after it.
const LAYERS = ['navigation', 'features', 'hooks', 'store', 'services'];
const FEATURE_NAMES = readdirSync(`${__dirname}/src/features`);

function getSourcePaths(directoryNames) {
  return directoryNames.map((name) => `./src/${name}`);
}

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: getSourcePaths(LAYERS.slice(0, index + 1)),
  })),
  ...FEATURE_NAMES.map((name) => ({ target: `./src/features/${name}`, from: './src/features', except: [`./${name}`] })),
  { target: getSourcePaths(['components', 'theme', 'i18n']), from: getSourcePaths(LAYERS) },
  { target: getSourcePaths([...LAYERS, 'components', 'theme', 'i18n', 'App.jsx']), from: './src/adapters' },
  { target: './src', from: './functions/src' },
  { target: './functions', from: './src' },
  { target: './functions/domain', from: './functions/src' },
  { target: ['./index.js', './src', './functions'], from: ['./dev', './tests', './bench'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/']),
  expoConfig,
  {
    // The linter resolves Firebase's browser build, which lacks the React Native exports.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/named': 'error',
      curly: 'error',
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unreachable': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These parse every imported package, which takes most of the lint time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}', 'functions/**/*.js'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/**/*.jsx'],
    ignores: ['**/*.test.*'],
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/^(aria-label|label|title|subtitle|message|placeholder|hint|text)$/] > Literal[value=/[A-Za-z]/]',
          message: 'Text that users see goes through t().',
        },
        {
          selector: 'Property[key.name=/^(left|right|(margin|padding)(Left|Right)|border\\w*(Left|Right)\\w*)$/]',
          message: 'Use start and end, so that the layout mirrors.',
        },
      ],
    },
  },
  {
    files: ['functions/domain/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['firebase*', 'react*', 'expo*', 'node:*'] }] },
  },
  {
    files: ['*.js', '{bench,dev,functions,plugins,tests}/**/*.{js,jsx,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{test,bench}.{js,jsx}', 'tests/**/*.{js,jsx}'],
    ...jestPlugin.configs['flat/recommended'],
  },
  {
    files: ['tests/**/*.{js,jsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name="toBeNull"][object.arguments.0.callee.property.name=/^queryBy/]',
          message:
            'Use not.toBeOnTheScreen(). A failing toBeNull() prints the fiber tree, which blocks the app in waitFor.',
        },
      ],
    },
  },
]);
