import { createAiGateway } from '../../functions/src/gateways/createAiGateway.js';
import { createGraphApiClient } from '../../functions/src/gateways/createGraphApiClient.js';
import { createSystemMailer } from '../../functions/src/gateways/createSystemMailer.js';
import { DEV_SETTINGS, FAKE_AI_KEY, GRAPH_API_VERSION } from '../environment.js';
import { createFakePushGateway } from '../fakes/createFakePushGateway.js';
import { createDevMailGateway } from '../fakes/mail/createDevMailGateway.js';

// A development build, Expo Go or the browser preview.
const RETURN_URL_PATTERN = /^(dostika:|exp:|http:\/\/(localhost|[\d.]+):\d+\/?$)/;

/** Points the production clients at the local fake servers. */
export function createDevConfiguration(urls) {
  return {
    settings: {
      ...DEV_SETTINGS,
      functionsUrl: urls.functionsUrl,
      isAppReturnUrl: (url) => RETURN_URL_PATTERN.test(url),
      metaDialogUrl: `${urls.metaUrl}/${GRAPH_API_VERSION}/dialog/oauth`,
    },
    createGateways: (dependencies) => ({
      ai: createAiGateway({ baseUrl: `${urls.aiUrl}/v1`, model: 'fake-model', apiKey: FAKE_AI_KEY }),
      mail: createDevMailGateway(urls.smtpUrl),
      graphApi: createGraphApiClient({ baseUrl: `${urls.metaUrl}/${GRAPH_API_VERSION}` }),
      push: createFakePushGateway(dependencies),
      pushRelay: null,
      systemMailer: createSystemMailer({
        smtpUrl: `${urls.smtpUrl}?requireTLS=false`,
        from: 'Dostika <dostika@kumsal.example>',
      }),
    }),
  };
}
