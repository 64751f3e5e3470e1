import { createEmulatorServices } from '../../dev/backend/createEmulatorServices.js';
import { DEV_SETTINGS } from '../../dev/environment.js';
import { createFakeAiServer } from '../../dev/servers/createFakeAiServer.js';
import { createFakeMetaServer } from '../../dev/servers/meta/createFakeMetaServer.js';
import { startFakeSmtpServer } from '../../dev/servers/startFakeSmtpServer.js';
import { startHttpServer } from '../../dev/servers/startHttpServer.js';
import { createFunctionsApp } from './createFunctionsApp.js';

/** Runs the handlers and their fake providers in this process. `serviceOptions` go to `createEmulatorServices`. */
export async function startInProcessBackend(serviceOptions) {
  const functionsServer = await startHttpServer(createFunctionsApp(() => services));
  const fakeMeta = createFakeMetaServer({
    appSecret: DEV_SETTINGS.metaAppSecret,
    webhookUrl: `${functionsServer.url}/receiveMetaWebhook`,
    defaultStatuses: [],
  });
  const metaServer = await startHttpServer(fakeMeta.app);
  const fakeSmtp = await startFakeSmtpServer();
  const fakeAi = createFakeAiServer();
  const aiServer = await startHttpServer(fakeAi.app);
  const urls = {
    aiUrl: aiServer.url,
    metaUrl: metaServer.url,
    functionsUrl: functionsServer.url,
    smtpUrl: fakeSmtp.url,
  };
  const services = createEmulatorServices({ ...serviceOptions, urls });

  async function stopBackend() {
    await Promise.all([functionsServer, metaServer, aiServer, fakeSmtp].map((server) => server.stopServer()));
    await services.firestore.terminate();
  }
  return { ...urls, services, fakeAi, fakeMeta, fakeSmtp, stopBackend };
}
