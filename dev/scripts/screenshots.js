import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import express from 'express';

import { findFreeBasePort } from '../backend/ports.js';
import { seedWithoutTriggers } from '../backend/seedWithoutTriggers.js';
import { startDevBackend } from '../backend/startDevBackend.js';
import { PROJECT_ID } from '../environment.js';
import { createPageDriver } from '../screenshots/createPageDriver.js';
import { createTranslator } from '../screenshots/createTranslator.js';
import { launchChromium } from '../screenshots/launchChromium.js';
import { startHttpServer } from '../servers/startHttpServer.js';
import { PROJECT_ROOT, runCommand, runExpo } from './commands.js';

const SCENARIO_DIRECTORY = path.join(PROJECT_ROOT, 'dev/screenshots/scenarios');
const PREVIEW_DIRECTORY = path.join(PROJECT_ROOT, 'dev/dist');
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const STEP_TIMEOUT_MS = 20000;

// One pass runs every scenario on new demo data, and saves each screen in all of its variants.
const PASSES = [
  {
    language: 'en',
    viewport: PHONE_VIEWPORT,
    variants: [
      { name: 'light', colorScheme: 'light' },
      { name: 'dark', colorScheme: 'dark' },
    ],
  },
  { language: 'ar', viewport: PHONE_VIEWPORT, variants: [{ name: 'arabic', colorScheme: 'light' }] },
  { language: 'de', viewport: SMALL_PHONE_VIEWPORT, variants: [{ name: 'german-small', colorScheme: 'light' }] },
];

// Each export of a file in the scenario directory is one scenario, which starts on a signed-out phone.
async function loadScenarios(nameFilters) {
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

async function resetDemoData(backend, language) {
  const { authUrl, firestoreUrl } = backend.urls;
  await fetch(`${firestoreUrl}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`, { method: 'DELETE' });
  await fetch(`${authUrl}/emulator/v1/projects/${PROJECT_ID}/accounts`, { method: 'DELETE' });
  return { ...backend, demoData: await seedWithoutTriggers({ ...backend, language }) };
}

// Returns the problems that occurred.
async function captureScenario({ browser, previewUrl, backend, pass }, { name, runScenario }) {
  const { language, viewport, variants } = pass;
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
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
    await runScenario(createPageDriver({ page, t: createTranslator(language), backend, variants }));
  } catch (error) {
    problems.push(error.message);
    await page.screenshot({
      path: path.join(PROJECT_ROOT, 'screenshots/failures', `${language}-${path.basename(name)}.png`),
    });
  }
  await context.close();
  return problems;
}

await runCommand(async ({ addCleanup }) => {
  const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: { language: { type: 'string' } },
  });
  const scenarios = await loadScenarios(positionals);
  const browser = await launchChromium();
  addCleanup(() => browser.close());

  const [emptyBackend] = await Promise.all([
    startDevBackend({ basePort: await findFreeBasePort(), shouldSeed: false, addCleanup }),
    runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY, 'dev'], { addCleanup }),
  ]);
  const previewServer = await startHttpServer(express().use(express.static(PREVIEW_DIRECTORY)));
  addCleanup(previewServer.stopServer);

  let problemCount = 0;
  for (const pass of PASSES.filter(({ language }) => language === (flags.language ?? language))) {
    const backend = await resetDemoData(emptyBackend, pass.language);
    for (const scenario of scenarios) {
      const problems = await captureScenario({ browser, previewUrl: previewServer.url, backend, pass }, scenario);
      console.log(
        [`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${pass.language} ${scenario.name}`, ...problems].join('\n    '),
      );
      problemCount += problems.length;
    }
  }
  return problemCount === 0 ? 0 : 1;
});
