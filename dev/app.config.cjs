const appConfig = require('../app.config.js');

// Asset and plugin paths are relative to the project root, which is one level up from here.
const relocatedConfig = JSON.parse(JSON.stringify(appConfig), (key, value) =>
  typeof value === 'string' && value.startsWith('./') ? `.${value}` : value,
);

module.exports = {
  ...relocatedConfig,
  name: 'Dostika Dev',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
