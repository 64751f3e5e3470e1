import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { STACK_ROUTES_BY_SCREENSHOT, TAB_ROUTES_BY_SCREENSHOT } from './routeScreenshots.js';

const SCENARIO_DIRECTORY = 'dev/screenshots/scenarios';
const SCREEN_FILE_SUFFIX = 'Screen.jsx';
const ROUTES_BY_SCREENSHOT = { ...TAB_ROUTES_BY_SCREENSHOT, ...STACK_ROUTES_BY_SCREENSHOT };

test('every route has a screenshot', () => {
  const routeNames = readdirSync('src/features', { recursive: true })
    .filter((filePath) => path.basename(path.dirname(filePath)) === 'screens')
    .map((filePath) => path.basename(filePath, SCREEN_FILE_SUFFIX));

  expect(Object.values(ROUTES_BY_SCREENSHOT).sort()).toEqual(routeNames.sort());
});

test('a scenario saves the screenshot of every route', () => {
  const scenarioSource = readdirSync(SCENARIO_DIRECTORY)
    .map((fileName) => readFileSync(path.join(SCENARIO_DIRECTORY, fileName), 'utf8'))
    .join('\n');

  const unsavedNames = Object.keys(ROUTES_BY_SCREENSHOT).filter((name) => !scenarioSource.includes(`'${name}')`));

  expect(unsavedNames).toEqual([]);
});
