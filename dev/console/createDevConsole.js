import { fileURLToPath } from 'node:url';

import express from 'express';

import { DEV_SETTINGS, PROJECT_ID } from '../environment.js';
import { listRecordedPushes } from '../fakes/createFakePushGateway.js';
import { generateTotpCode } from '../seed/generateTotpCode.js';
import { createCallRoutes } from './createCallRoutes.js';
import { createChannelRoutes } from './createChannelRoutes.js';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('public', import.meta.url));

export function createDevConsole({ urls, services, demoData, fakeAi, fakeSmtp, fakeMeta, fakePbx }) {
  const { authUrl, firestoreUrl, functionsUrl } = urls;
  const app = express();
  app.use(express.static(PUBLIC_DIRECTORY));
  app.use(createChannelRoutes({ urls, services, demoData, fakeMeta, fakeAi }));
  app.use(express.json());
  app.use(createCallRoutes(fakePbx));

  app.get('/api/environment', (request, response) => {
    const { metaAppSecret } = DEV_SETTINGS;
    response.json({ projectId: PROJECT_ID, authUrl, firestoreUrl, functionsUrl, metaAppSecret, ...demoData });
  });

  app.get('/api/logins', (request, response) => {
    response.json(
      demoData.accounts.map((account) => ({
        ...account,
        totpCode: account.totpSecret && generateTotpCode(account.totpSecret),
      })),
    );
  });

  app.get('/api/provider-requests', (request, response) => response.json(fakeMeta.getRequests()));

  app.get('/api/sent-mails', (request, response) => response.json(fakeSmtp.getMails()));

  app.get('/api/pushes', async (request, response) => response.json(await listRecordedPushes(services.firestore)));

  app.get('/api/accepted-messages/:accountId', (request, response) => {
    response.json(fakeMeta.getAcceptedMessages(request.params.accountId));
  });

  app.post('/api/whatsapp-messages', async (request, response) => {
    const { externalAccountId, ...message } = request.body;
    if (!message.waId && !message.userId) {
      response.status(400).json({ error: 'Either waId or userId is required' });
      return;
    }
    await fakeMeta.sendCustomerMessage({ externalAccountId }, message);
    response.json({});
  });

  app.post('/api/template-reviews', async (request, response) => {
    const reviewedCount = await fakeMeta.reviewTemplates({ event: 'APPROVED', ...request.body });
    response.status(reviewedCount > 0 ? 200 : 404).json({ reviewedCount });
  });

  app.post('/api/meta-faults', (request, response) => {
    fakeMeta.injectFault(request.body.externalAccountId, request.body.fault);
    response.json({});
  });

  return app;
}
