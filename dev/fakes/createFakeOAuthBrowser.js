import { OAUTH_RETURN_URL } from '@dostika/domain/channelSetup';

import { answerConsentPage } from './answerConsentPage.js';

/** Answers the fake consent page as `controls.setAnswer` says. Without an answer, the user closes the browser. */
export function createFakeOAuthBrowser() {
  let answer = null;

  return {
    getReturnUrl: () => OAUTH_RETURN_URL,

    async requestConsent({ authorizationUrl }) {
      return answer && Object.fromEntries(new URL(await answerConsentPage(authorizationUrl, answer)).searchParams);
    },

    controls: {
      setAnswer(nextAnswer) {
        answer = nextAnswer;
      },
    },
  };
}
