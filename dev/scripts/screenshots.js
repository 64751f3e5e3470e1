import path from 'node:path';
import { parseArgs } from 'node:util';

import { LANGUAGES } from '@dostika/domain/administrationSchemas';
import express from 'express';

import { findFreeBasePort } from '../backend/ports.js';
import { seedWithoutTriggers } from '../backend/seedWithoutTriggers.js';
import { startDevBackend } from '../backend/startDevBackend.js';
import { PROJECT_ID } from '../environment.js';
import { captureScenario } from '../screenshots/captureScenario.js';
import { launchChromium } from '../screenshots/launchChromium.js';
import { loadScenarios } from '../screenshots/loadScenarios.js';
import { startHttpServer } from '../servers/startHttpServer.js';
import { CommandError, PROJECT_ROOT, runCommand, runExpo } from './commands.js';

const PREVIEW_DIRECTORY = path.join(PROJECT_ROOT, 'dev/dist');
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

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

// Any other language runs at the small size, where long labels clip first.
function getPass(language) {
  if (!LANGUAGES.includes(language)) {
    throw new CommandError(`--language is ${language}; expected one of ${LANGUAGES.join(', ')}.`);
  }
  const smallPass = {
    language,
    viewport: SMALL_PHONE_VIEWPORT,
    variants: [{ name: `${language}-small`, colorScheme: 'light' }],
  };
  return PASSES.find((pass) => pass.language === language) ?? smallPass;
}

async function resetDemoData(backend, language) {
  const { authUrl, firestoreUrl } = backend.urls;
  await fetch(`${firestoreUrl}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`, { method: 'DELETE' });
  await fetch(`${authUrl}/emulator/v1/projects/${PROJECT_ID}/accounts`, { method: 'DELETE' });
  return { ...backend, demoData: await seedWithoutTriggers({ ...backend, language }) };
}

await runCommand(async ({ addCleanup }) => {
  const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: 'string', multiple: true, default: PASSES.map(({ language }) => language) },
      'skip-build': { type: 'boolean' },
    },
  });
  const passes = flags.language.map(getPass);
  const scenarios = await loadScenarios(positionals);
  if (scenarios.length === 0) {
    throw new CommandError(`No scenario name contains ${positionals.join(' or ')}.`);
  }
  const browser = await launchChromium();
  addCleanup(() => browser.close());

  const [emptyBackend] = await Promise.all([
    startDevBackend({ basePort: await findFreeBasePort(), shouldSeed: false, addCleanup }),
    !flags['skip-build'] &&
      runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY, 'dev'], { addCleanup }),
  ]);
  const previewServer = await startHttpServer(express().use(express.static(PREVIEW_DIRECTORY)));
  addCleanup(previewServer.stopServer);

  let problemCount = 0;
  for (const pass of passes) {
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
