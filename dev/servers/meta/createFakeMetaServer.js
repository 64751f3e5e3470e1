import express from 'express';

import { createMediaEndpoints } from './createMediaEndpoints.js';
import { createMessengerEndpoints } from './createMessengerEndpoints.js';
import { createSetupEndpoints } from './createSetupEndpoints.js';
import { createWhatsappMessagesHandler } from './createWhatsappMessagesHandler.js';
import { requireAccessToken, sendGraphError } from './graphResponses.js';
import { deliverWebhook } from './webhookDelivery.js';
import { createCustomerMessageValue, createWhatsappWebhook } from './whatsappPayloads.js';

/** Speaks the Graph API and posts signed webhooks. An accepted message reports `defaultStatuses` in turn. */
export function createFakeMetaServer({ appSecret, webhookUrl, defaultStatuses = ['sent', 'delivered', 'read'] }) {
  const requests = [];
  const acceptedMessages = [];
  const faultsByAccountId = new Map();
  const { router: mediaRouter, addMedia, findMedia } = createMediaEndpoints();

  const dependencies = {
    defaultStatuses,
    deliverWebhook: (payload) => deliverWebhook({ webhookUrl, appSecret }, payload),
    takeFault: (accountId) => faultsByAccountId.get(accountId)?.shift() ?? {},
    recordAcceptedMessage: (message) => acceptedMessages.push(message),
  };

  const { router: setupRouter, ...setupControls } = createSetupEndpoints({ ...dependencies, appSecret });

  const messenger = createMessengerEndpoints(dependencies, findMedia);

  const app = express();
  app.use(express.json({ limit: '1mb' }));
  app.use((request, response, next) => {
    requests.push({ method: request.method, path: request.path, body: request.body ?? null });
    next();
  });
  app.use(setupRouter);
  app.use(messenger.router);
  app.post('/:version/:accountId/messages', requireAccessToken, createWhatsappMessagesHandler(dependencies));
  app.use(mediaRouter);
  app.use((request, response) => {
    sendGraphError(response, { code: 100, message: `Unsupported ${request.method} request` });
  });

  return {
    ...setupControls,
    app,
    ...messenger.controls,
    addMedia,
    findMedia,
    deliverWebhook: dependencies.deliverWebhook,
    getRequests: () => requests,
    getAcceptedMessages: (accountId) => acceptedMessages.filter((message) => message.accountId === accountId),

    sendCustomerMessage: (channel, message) =>
      dependencies.deliverWebhook(createWhatsappWebhook(channel, [createCustomerMessageValue(message)])),

    /**
     * Queues a fault for the account's next send:
     * - `errorCode`, `errorSubcode` and `httpStatus` refuse it.
     * - `statuses` lists the status webhooks, with repeats and in any order; `statusErrorCode` explains `failed`.
     * - `shouldReportBeforeResponse` delivers them before the response.
     * - `shouldDropResponse` accepts the message and closes the connection.
     */
    injectFault(accountId, fault) {
      faultsByAccountId.set(accountId, [...(faultsByAccountId.get(accountId) ?? []), fault]);
    },
  };
}
