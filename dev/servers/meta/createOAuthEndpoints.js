import { randomUUID } from 'node:crypto';

import express from 'express';

import { getFakeBusiness } from './fakeBusinesses.js';
import { FAKE_ACCESS_TOKEN, requireAccessToken, sendGraphError } from './graphResponses.js';
import { renderConsentPage } from './renderConsentPage.js';

const CODE_VALIDITY_MS = 30000;
const TOKEN_VALIDITY_SECONDS = 60 * 24 * 60 * 60;

// A granted token ends in the id of its business.
function getTokenBusiness(token) {
  return getFakeBusiness(token.split('.').at(-1));
}

/** The consent dialog, the code exchange, and the endpoints that list what a token was granted. */
export function createOAuthEndpoints({ appSecret, isNumberRegistered }) {
  const grantsByCode = new Map();
  const router = express.Router();

  router.get('/:version/dialog/oauth', (request, response) => response.send(renderConsentPage()));

  router.post('/:version/dialog/oauth', express.urlencoded(), (request, response) => {
    const { redirect_uri: redirectUri, state } = request.query;
    const { decision, businessId } = request.body;
    const code = randomUUID();
    grantsByCode.set(code, {
      businessId,
      redirectUri,
      expiresAt: decision === 'allow' ? Date.now() + CODE_VALIDITY_MS : 0,
    });

    const url = new URL(redirectUri);
    // A phone on the local network reaches the functions at the same address as this server.
    url.hostname = request.hostname;
    url.search = new URLSearchParams(
      decision === 'deny' ? { error: 'access_denied', error_reason: 'user_denied', state } : { code, state },
    );
    response.redirect(url.href);
  });

  router.get('/:version/oauth/access_token', ({ query }, response) => {
    const grant = grantsByCode.get(query.code);
    grantsByCode.delete(query.code);
    if (query.client_secret !== appSecret) {
      sendGraphError(response, { code: 1, message: 'Error validating client secret.' });
    } else if (query.grant_type === 'fb_exchange_token') {
      response.json({ access_token: query.fb_exchange_token, token_type: 'bearer' });
    } else if (grant?.expiresAt > Date.now() && grant.redirectUri === query.redirect_uri) {
      response.json({ access_token: `${FAKE_ACCESS_TOKEN}.${grant.businessId}`, token_type: 'bearer' });
    } else {
      sendGraphError(response, { code: 100, message: 'This authorization code has expired.' });
    }
  });

  router.get('/:version/debug_token', ({ query }, response) => {
    const { businessAccountId } = getTokenBusiness(query.input_token);
    response.json({
      data: {
        is_valid: true,
        expires_at: Math.floor(Date.now() / 1000) + TOKEN_VALIDITY_SECONDS,
        granular_scopes: [{ scope: 'whatsapp_business_management', target_ids: [businessAccountId] }],
      },
    });
  });

  router.get('/:version/:accountId/phone_numbers', requireAccessToken, (request, response) => {
    const { name, numbers } = getTokenBusiness(request.get('Authorization'));
    response.json({
      data: numbers.map(({ id, phone, isRegistered }) => ({
        id,
        display_phone_number: phone,
        verified_name: name,
        platform_type: isRegistered || isNumberRegistered(id) ? 'CLOUD_API' : 'NOT_APPLICABLE',
      })),
    });
  });

  router.get('/:version/me/accounts', requireAccessToken, (request, response) => {
    const { name, pageId, instagramAccount } = getTokenBusiness(request.get('Authorization'));
    response.json({
      data: [{ id: pageId, name, access_token: FAKE_ACCESS_TOKEN, instagram_business_account: instagramAccount }],
    });
  });

  return router;
}
