import { randomBytes } from 'node:crypto';

import express from 'express';

import { DEV_SETTINGS } from '../../environment.js';
import { createOAuthEndpoints } from './createOAuthEndpoints.js';
import { createTemplateEndpoints } from './createTemplateEndpoints.js';
import { FAKE_REGISTRATION_PIN } from './fakeBusinesses.js';
import { requireAccessToken, sendGraphError } from './graphResponses.js';

/** The endpoints that connect and configure an account. A fault queued for the account's id refuses its next request. */
export function createSetupEndpoints({ appSecret, takeFault, deliverWebhook }) {
  const webhookFieldsByAccountId = new Map();
  const registeredNumberIds = new Set();

  function applyFault(request, response, next) {
    const { errorCode, httpStatus, message } = takeFault(request.params.accountId);
    return errorCode === undefined ? next() : sendGraphError(response, { code: errorCode, httpStatus, message });
  }
  const guards = [requireAccessToken, applyFault];
  const { router: templateRouter, ...templateControls } = createTemplateEndpoints({ guards, deliverWebhook });
  const router = express.Router();
  router.use(
    createOAuthEndpoints({ appSecret, isNumberRegistered: (id) => registeredNumberIds.has(id) }),
    templateRouter,
  );

  router
    .route('/:version/:accountId/subscribed_apps')
    .all(guards)
    .get(({ params }, response) => {
      const fields = webhookFieldsByAccountId.get(params.accountId);
      response.json({ data: fields ? [{ id: DEV_SETTINGS.metaAppId, subscribed_fields: fields }] : [] });
    })
    .post(({ params, body }, response) => {
      webhookFieldsByAccountId.set(params.accountId, body?.subscribed_fields ?? []);
      response.json({ success: true });
    })
    .delete(({ params }, response) => response.json({ success: webhookFieldsByAccountId.delete(params.accountId) }));

  router.post('/:version/:accountId/register', guards, ({ params, body }, response) => {
    if (body.pin !== FAKE_REGISTRATION_PIN) {
      sendGraphError(response, { code: 133005, message: 'Two-step verification PIN incorrect.' });
      return;
    }
    registeredNumberIds.add(params.accountId);
    response.json({ success: true });
  });

  router.post('/:version/:accountId/settings', guards, (request, response) => response.json({ success: true }));

  router.post('/:version/:accountId/message_qrdls', guards, ({ body }, response) => {
    const code = body.code ?? randomBytes(7).toString('hex').toUpperCase();
    response.json({ code, prefilled_message: body.prefilled_message, deep_link_url: `https://wa.me/message/${code}` });
  });

  return { router, ...templateControls, findWebhookFields: (accountId) => webhookFieldsByAccountId.get(accountId) };
}
