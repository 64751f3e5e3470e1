import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { createEmulatorServices } from '../backend/createEmulatorServices.js';
import { findBusyPort, findFreeBasePort } from '../backend/ports.js';
import { startDevBackend } from '../backend/startDevBackend.js';
import { getBasePort, getUrls } from '../environment.js';
import { describeChanges, readDocumentVersions } from '../replay/documentChanges.js';
import { replayEmailFile } from '../replay/replayEmailFile.js';
import { replayWebhookFile } from '../replay/replayWebhookFile.js';
import { CommandError, runCommand } from './commands.js';

const REPLAYERS_BY_EXTENSION = { '.eml': replayEmailFile, '.json': replayWebhookFile };

function listReplayFiles(directory) {
  if (!existsSync(directory)) {
    throw new CommandError(`The directory ${directory} does not exist.`);
  }
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => path.extname(fileName) in REPLAYERS_BY_EXTENSION)
    .sort();
}

async function connectToBackend(addCleanup) {
  let basePort = getBasePort();
  if ((await findBusyPort(basePort)) !== basePort) {
    console.log('No dev backend is running; starting a temporary one.');
    basePort = await findFreeBasePort();
    await startDevBackend({ basePort, addCleanup });
  }
  const urls = getUrls(basePort);
  const environment = await (await fetch(`${urls.consoleUrl}/api/environment`)).json();
  return { urls, environment, firestore: createEmulatorServices({ basePort }).firestore };
}

await runCommand(async ({ addCleanup }) => {
  if (!process.argv[2]) {
    throw new CommandError('Usage: npm run replay -- <directory>');
  }
  const directory = path.resolve(process.env.INIT_CWD ?? '', process.argv[2]);
  const fileNames = listReplayFiles(directory);
  const backend = await connectToBackend(addCleanup);

  let failureCount = 0;
  let versions = await readDocumentVersions(backend.firestore);
  for (const fileName of fileNames) {
    const status = await REPLAYERS_BY_EXTENSION[path.extname(fileName)](backend, path.join(directory, fileName));
    const nextVersions = await readDocumentVersions(backend.firestore);
    const changes = describeChanges(versions, nextVersions);
    versions = nextVersions;

    console.log(`${status} ${fileName}\n    ${changes.join('\n    ') || 'no document changed'}`);
    if (status !== 200 || changes.some((change) => change.includes('unprocessedEvents/'))) {
      failureCount += 1;
    }
  }
  console.log(`\n${fileNames.length} files replayed, ${failureCount} refused or unprocessed`);
  return failureCount === 0 ? 0 : 1;
});
