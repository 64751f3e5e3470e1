import { OAUTH_RETURN_URL } from '@dostika/domain/channelSetup';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

function getReturnUrl() {
  return makeRedirectUri({ native: OAUTH_RETURN_URL });
}

export function createOAuthBrowser() {
  return {
    getReturnUrl,

    /** Opens the provider's dialog. Returns the parameters of the redirect to the app, or null when there was none. */
    async requestConsent({ authorizationUrl, clientId, state }) {
      // The server exchanges the code with the app secret, so the phone has no use for a PKCE verifier.
      const request = new AuthRequest({ clientId, state, redirectUri: getReturnUrl(), usePKCE: false });
      const { params } = await request.promptAsync({}, { url: authorizationUrl });
      return params?.state === state ? params : null;
    },
  };
}
