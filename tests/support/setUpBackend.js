import { randomUUID } from 'node:crypto';

import express from 'express';

import { createEmulatorServices } from '../../dev/backend/createEmulatorServices.js';
import { DEV_SETTINGS, getBasePort } from '../../dev/environment.js';
import { createFakeAiServer } from '../../dev/servers/createFakeAiServer.js';
import { createFakeMetaServer } from '../../dev/servers/meta/createFakeMetaServer.js';
import { startFakeSmtpServer } from '../../dev/servers/startFakeSmtpServer.js';
import { startHttpServer } from '../../dev/servers/startHttpServer.js';
import { handleAttachmentRequest } from '../../functions/src/attachments/handleAttachmentRequest.js';
import { handlePbxEvent } from '../../functions/src/calls/handlePbxEvent.js';
import { handleVisitorRequest } from '../../functions/src/channels/livechat/handleVisitorRequest.js';
import { handleOAuthCallback } from '../../functions/src/channelSetup/handleOAuthCallback.js';
import { handleMetaWebhook } from '../../functions/src/inbound/handleMetaWebhook.js';
import { handleHelpCenterRequest } from '../../functions/src/knowledgeBase/handleHelpCenterRequest.js';
import { createTestWorkspace } from './createTestWorkspace.js';

// Cloud Functions provides `rawBody`.
function keepRawBody(request, response, body) {
  request.rawBody = body;
}

function createFunctionsApp(backend) {
  return express()
    .use(express.json({ limit: '32mb', verify: keepRawBody }))
    .use('/serveHelpCenter', (request, response) => handleHelpCenterRequest(backend.services, request, response))
    .use('/receivePbxEvent', (request, response) => handlePbxEvent(backend.services, request, response))
    .use(express.raw({ limit: '32mb', verify: keepRawBody }))
    .use('/completeChannelOAuth', (request, response) => handleOAuthCallback(backend.services, request, response))
    .use('/serveAttachments', (request, response) => handleAttachmentRequest(backend.services, request, response))
    .use('/serveLiveChat', (request, response) => handleVisitorRequest(backend.services, request, response))
    .use('/receiveMetaWebhook', (request, response) => handleMetaWebhook(backend.services, request, response));
}

/**
 * Runs the handlers in this process, against the emulators and a fake Meta server of the test file's own.
 * The file also has its own Firebase project, in which no trigger fires.
 */
export function setUpBackend() {
  const servers = [];
  const backend = {
    createWorkspace: (workspaceFields) => createTestWorkspace(backend.services, workspaceFields),
  };

  beforeAll(async () => {
    const functionsServer = await startHttpServer(createFunctionsApp(backend));
    backend.functionsUrl = functionsServer.url;
    backend.fakeMeta = createFakeMetaServer({
      appSecret: DEV_SETTINGS.metaAppSecret,
      webhookUrl: `${functionsServer.url}/receiveMetaWebhook`,
      defaultStatuses: [],
    });
    const metaServer = await startHttpServer(backend.fakeMeta.app);
    backend.metaUrl = metaServer.url;
    backend.fakeSmtp = await startFakeSmtpServer();
    backend.fakeAi = createFakeAiServer();
    const aiServer = await startHttpServer(backend.fakeAi.app);
    servers.push(functionsServer, metaServer, aiServer, backend.fakeSmtp);
    backend.services = createEmulatorServices({
      basePort: getBasePort(),
      projectId: `demo-${randomUUID().slice(0, 18)}`,
      urls: {
        aiUrl: aiServer.url,
        metaUrl: metaServer.url,
        functionsUrl: functionsServer.url,
        smtpUrl: backend.fakeSmtp.url,
      },
      logger: { info: jest.fn(), warn: jest.fn(), error: jest.fn() },
    });
  });

  afterEach(() => jest.restoreAllMocks());

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stopServer()));
    await backend.services.firestore.terminate();
  });

  return backend;
}
