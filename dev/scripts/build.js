import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getConfig } from 'expo/config/index.js';
import { loadProjectEnv } from '@expo/env';

import { CommandError, PROJECT_ROOT, runCommand, runExpo } from './commands.js';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|bench)\//;

function listBundledSources() {
  return readdirSync(OUTPUT_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8')).sources);
}

await runCommand(async ({ addCleanup }) => {
  await runExpo(
    ['export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    { addCleanup },
  );

  const sources = listBundledSources();
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (!sources.includes('/src/App.jsx') || developmentSources.length > 0) {
    throw new CommandError(
      `The bundles must contain /src/App.jsx and no development code; found: ${developmentSources}`,
    );
  }

  loadProjectEnv(PROJECT_ROOT, { mode: 'production', silent: true });
  const { missingSettingNames } = getConfig(PROJECT_ROOT).exp.extra;
  if (missingSettingNames.length > 0) {
    console.warn(`\nThe app will not start until these settings are set: ${missingSettingNames.join(', ')}`);
  }
});
