import { runScheduledTasks } from '../../functions/src/jobs/runScheduledTasks.js';
import { createDevConsole } from '../console/createDevConsole.js';
import { DEV_SETTINGS, getPorts, getUrls, LOOPBACK_HOST } from '../environment.js';
import { CommandError } from '../scripts/commands.js';
import { DEMO_WORKSPACE_ID } from '../seed/seedDemoData.js';
import { createFakeAiServer } from '../servers/createFakeAiServer.js';
import { createFakeMetaServer } from '../servers/meta/createFakeMetaServer.js';
import { startFakePbxServer } from '../servers/pbx/startFakePbxServer.js';
import { startFakeSmtpServer } from '../servers/startFakeSmtpServer.js';
import { startHttpServer } from '../servers/startHttpServer.js';
import { createEmulatorServices } from './createEmulatorServices.js';
import { findBusyPort } from './ports.js';
import { seedWithoutTriggers } from './seedWithoutTriggers.js';
import { startEmulators } from './startEmulators.js';

const SCHEDULE_INTERVAL_MS = 15000;
const HTTP_FUNCTION_NAMES = [
  'runOperation',
  'receiveMetaWebhook',
  'receivePbxEvent',
  'serveAttachments',
  'serveLiveChat',
];

// Any request starts a function's process; OPTIONS has no effect and logs nothing.
function warmUpFunctions(functionsUrl) {
  return Promise.all(HTTP_FUNCTION_NAMES.map((name) => fetch(`${functionsUrl}/${name}`, { method: 'OPTIONS' })));
}

/** Starts the emulators, fake servers and dev console. Each registers its shutdown with `addCleanup`. */
export async function startDevBackend({ basePort, host = LOOPBACK_HOST, shouldSeed = true, addCleanup }) {
  const busyPort = await findBusyPort(basePort);
  if (busyPort) {
    throw new CommandError(`Port ${busyPort} is in use. Stop its process, or set DOSTIKA_BASE_PORT to another port.`);
  }
  const ports = getPorts(basePort);
  const urls = getUrls(basePort);
  await startEmulators({ basePort, host, addCleanup });

  const services = createEmulatorServices({ basePort });
  const fakeMeta = createFakeMetaServer({
    appSecret: DEV_SETTINGS.metaAppSecret,
    webhookUrl: `${urls.functionsUrl}/receiveMetaWebhook`,
  });
  const metaServer = await startHttpServer(fakeMeta.app, { port: ports.meta, host });
  addCleanup(metaServer.stopServer);

  const pbxServer = await startFakePbxServer({
    port: ports.pbx,
    host,
    functionsUrl: urls.functionsUrl,
    workspaceId: DEMO_WORKSPACE_ID,
  });
  addCleanup(pbxServer.stopServer);

  const fakeSmtp = await startFakeSmtpServer({ port: ports.smtp });
  addCleanup(fakeSmtp.stopServer);

  const fakeAi = createFakeAiServer();
  const aiServer = await startHttpServer(fakeAi.app, { port: ports.ai });
  addCleanup(aiServer.stopServer);

  const backend = {
    basePort,
    urls,
    services,
    schedule: { isPaused: false },
    fakeAi,
    fakeMeta,
    fakeSmtp,
    fakePbx: pbxServer.fakePbx,
  };
  const demoData = shouldSeed ? await seedWithoutTriggers(backend) : { workspaceId: null, accounts: [], channels: [] };
  await warmUpFunctions(urls.functionsUrl);
  const consoleApp = createDevConsole({ ...backend, demoData });
  const consoleServer = await startHttpServer(consoleApp, { port: ports.console });
  addCleanup(consoleServer.stopServer);

  // The emulator never fires scheduled functions.
  const scheduleTimer = setInterval(() => {
    if (!backend.schedule.isPaused) {
      runScheduledTasks(services);
    }
  }, SCHEDULE_INTERVAL_MS);
  addCleanup(() => clearInterval(scheduleTimer));

  return { ...backend, demoData };
}
