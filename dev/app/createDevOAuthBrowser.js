import { createOAuthBrowser } from '../../src/adapters/createOAuthBrowser';
import { LOOPBACK_HOST } from '../environment';

/** The functions name the fake consent page by its loopback address. A phone reaches it at `host`. */
export function createDevOAuthBrowser(host = LOOPBACK_HOST) {
  const oauthBrowser = createOAuthBrowser();
  return {
    ...oauthBrowser,
    requestConsent: (request) =>
      oauthBrowser.requestConsent({
        ...request,
        authorizationUrl: request.authorizationUrl.replace(LOOPBACK_HOST, host),
      }),
  };
}
