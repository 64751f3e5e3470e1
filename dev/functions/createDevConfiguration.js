import { createGraphApiClient } from '../../functions/src/gateways/createGraphApiClient.js';
import { createSystemMailer } from '../../functions/src/gateways/createSystemMailer.js';
import { DEV_SETTINGS, GRAPH_API_VERSION } from '../environment.js';
import { createFakePushGateway } from '../fakes/createFakePushGateway.js';

/** Points the production clients at the local fake servers. */
export function createDevConfiguration(urls) {
  return {
    settings: { ...DEV_SETTINGS, functionsUrl: urls.functionsUrl },
    createGateways: (dependencies) => ({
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
