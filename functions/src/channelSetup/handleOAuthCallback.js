import { ProviderError } from '../gateways/ProviderError.js';
import { translateText } from '../i18n/translateText.js';
import { getMetaApp } from './getMetaApp.js';
import { META_CONNECTORS } from './metaConnectors.js';
import { consumeState, createGrant } from './oauthRecords.js';
import { CHANNEL_SETUP_TEXTS } from './texts.js';

async function exchangeCode(services, code) {
  const { appId, appSecret, redirectUri } = getMetaApp(services);
  const { access_token: accessToken } = await services.gateways.graphApi.sendRequest({
    method: 'GET',
    pathSegments: ['oauth', 'access_token'],
    query: { client_id: appId, client_secret: appSecret, redirect_uri: redirectUri, code },
    requiredField: 'access_token',
  });
  return accessToken;
}

// Returns `{ grantId }`, or `{ error }` with a reason that the app translates.
async function resolveCallback(services, authorization, code) {
  if (typeof code !== 'string') {
    return { error: 'oauth-denied' };
  }
  if (authorization.expiresAt <= services.getNow()) {
    return { error: 'oauth-expired' };
  }
  try {
    const accounts = await META_CONNECTORS[authorization.type].listAccounts(
      services,
      await exchangeCode(services, code),
    );
    return accounts.length > 0
      ? { grantId: await createGrant(services, authorization, accounts) }
      : { error: `no-${authorization.type}-account` };
  } catch (error) {
    if (!(error instanceof ProviderError)) {
      throw error;
    }
    services.logger.warn(`OAuth for workspace ${authorization.workspaceId} failed: ${error.message}`);
    return { error: error.outcome === 'rejected' ? 'oauth-expired' : 'provider-unavailable' };
  }
}

/** Meta's `redirect_uri`. A code lasts 30 seconds, so it is exchanged here, and no token reaches the phone. */
export async function handleOAuthCallback(services, request, response) {
  if (request.method !== 'GET') {
    response.set('Allow', 'GET').sendStatus(405);
    return;
  }
  const { state, code } = request.query;
  const authorization = typeof state === 'string' ? await consumeState(services, state) : null;
  response.set('Cache-Control', 'no-store');
  if (!authorization) {
    const language = request.acceptsLanguages(...Object.keys(CHANNEL_SETUP_TEXTS));
    response
      .status(400)
      .type('text/plain')
      .send(translateText(CHANNEL_SETUP_TEXTS, language, 'unknownState'));
    return;
  }
  const result = await resolveCallback(services, authorization, code);
  response.redirect(`${authorization.returnUrl}?${new URLSearchParams({ state, ...result })}`);
}
