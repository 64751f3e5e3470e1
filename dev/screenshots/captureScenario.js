import path from 'node:path';

import { PROJECT_ROOT } from '../scripts/commands.js';
import { createPageDriver } from './createPageDriver.js';
import { createTranslator } from './createTranslator.js';

const STEP_TIMEOUT_MS = 60000;

/** Runs a scenario in a new browser context, and returns the problems that occurred. */
export async function captureScenario({ browser, previewUrl, backend, pass }, { name, runScenario }) {
  const { language, viewport, variants } = pass;
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    locale: `${language}-u-hc-h23`,
    timezoneId: 'Europe/Istanbul',
  });
  const page = await context.newPage();
  const problems = [];
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    // Chromium and Firestore log each refused or failed request; scenarios cause those on purpose.
    if (
      message.type() === 'error' &&
      !/Failed to load resource|Loading the image .* violates|@firebase\/firestore/.test(message.text())
    ) {
      problems.push(message.text());
    }
  });

  try {
    await page.addInitScript(`globalThis.DOSTIKA_BASE_PORT = ${backend.basePort}`);
    await page.goto(previewUrl);
    await runScenario(createPageDriver({ page, language, t: createTranslator(language), backend, variants }));
  } catch (error) {
    problems.push(error.message);
    await page.screenshot({
      path: path.join(PROJECT_ROOT, 'screenshots/failures', `${language}-${path.basename(name)}.png`),
    });
  }
  await context.close();
  return problems;
}
