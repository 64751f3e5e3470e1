import { createGraphApiClient } from '../../functions/src/gateways/createGraphApiClient.js';
import { DEV_SETTINGS, GRAPH_API_VERSION } from '../environment.js';

/** Returns the production gateways, pointed at the local fake servers. */
export function createDevConfiguration({ metaUrl }) {
  return {
    settings: DEV_SETTINGS,
    gateways: {
      graphApi: createGraphApiClient({ baseUrl: `${metaUrl}/${GRAPH_API_VERSION}` }),
    },
  };
}
