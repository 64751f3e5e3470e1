import { utimesSync, watch } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startDevBackend } from '../backend/startDevBackend.js';
import { getBasePort, LOOPBACK_HOST } from '../environment.js';
import { PROJECT_ROOT, runCommand, runExpo } from './commands.js';

const EXPO_PORT = '8081';

// The emulator watches only dev/functions.
function reloadFunctionsOnChange(addCleanup) {
  const entryPath = path.join(PROJECT_ROOT, 'dev/functions/index.js');
  for (const directory of ['functions/src', 'functions/domain']) {
    const watcher = watch(path.join(PROJECT_ROOT, directory), { recursive: true }, () => {
      utimesSync(entryPath, new Date(), new Date());
    });
    watcher.on('error', (error) => console.warn(`Watching ${directory} failed: ${error.message}`));
    addCleanup(() => watcher.close());
  }
}

function printLogins({ urls, demoData }) {
  console.log('\nTest logins');
  for (const { description, email, password } of demoData.accounts) {
    console.log(`  ${description.padEnd(24)}${email.padEnd(26)}${password}`);
  }
  console.log(`\nDev console, with the 6-digit codes and customer forms: ${urls.consoleUrl}`);
}

await runCommand(async ({ addCleanup }) => {
  const { values: flags } = parseArgs({ options: { lan: { type: 'boolean' }, 'backend-only': { type: 'boolean' } } });
  const basePort = getBasePort();

  console.log('Starting the Firebase emulators and seeding the demo data…');
  const backend = await startDevBackend({ basePort, host: flags.lan ? '0.0.0.0' : LOOPBACK_HOST, addCleanup });
  reloadFunctionsOnChange(addCleanup);
  printLogins(backend);

  if (flags['backend-only']) {
    console.log('Ctrl-C stops everything.');
    return new Promise(() => {});
  }
  console.log(`Browser preview: http://localhost:${EXPO_PORT}\n`);
  return runExpo(['start', flags.lan ? '--lan' : '--localhost', '--port', EXPO_PORT, 'dev'], {
    env: { EXPO_PUBLIC_BASE_PORT: String(basePort) },
    addCleanup,
  });
});
