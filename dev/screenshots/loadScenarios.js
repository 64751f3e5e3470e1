import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { PROJECT_ROOT } from '../scripts/commands.js';

const SCENARIO_DIRECTORY = path.join(PROJECT_ROOT, 'dev/screenshots/scenarios');

/** Each export of a file in the scenario directory is one scenario, which starts on a signed-out phone. */
export async function loadScenarios(nameFilters) {
  const scenarios = [];
  for (const fileName of readdirSync(SCENARIO_DIRECTORY).sort()) {
    const exports = await import(pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName)));
    scenarios.push(
      ...Object.entries(exports).map(([exportName, runScenario]) => ({
        name: `${fileName}/${exportName}`,
        runScenario,
      })),
    );
  }
  return scenarios.filter(
    ({ name }) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter)),
  );
}
