import { OAUTH_RETURN_URL } from '@dostika/domain/channelSetup';
import { defineInt, defineJsonSecret, defineString } from 'firebase-functions/params';

import { createAiGateway } from './gateways/createAiGateway.js';
import { createGraphApiClient } from './gateways/createGraphApiClient.js';
import { createPushGateway } from './gateways/createPushGateway.js';
import { createPushRelayClient } from './gateways/createPushRelayClient.js';
import { createSystemMailer } from './gateways/createSystemMailer.js';
import { createMailGateway } from './gateways/mail/createMailGateway.js';

const DEFAULT_SETTINGS = {
  APPLICATION_ID: 'com.dostika.app',
  GRAPH_API_URL: 'https://graph.facebook.com/v27.0',
  META_DIALOG_URL: 'https://www.facebook.com/v27.0/dialog/oauth',
  META_CDN_DOMAINS: 'fbcdn.net,fbsbx.com,cdninstagram.com',
  META_MEDIA_ORIGINS: 'https://lookaside.fbsbx.com',
  REGION: 'us-central1',
};

// One JSON secret, because a declared secret must exist and several of the values are optional.
const secrets = defineJsonSecret('DOSTIKA_SECRETS');

export const RUNTIME_OPTIONS = {
  region: defineString('REGION', { default: DEFAULT_SETTINGS.REGION }),
  secrets: [secrets],
};

export const WARM_INSTANCE_COUNT = defineInt('WARM_INSTANCE_COUNT', { default: 0 });

export function loadConfiguration() {
  const values = { ...DEFAULT_SETTINGS, ...process.env, ...secrets.value() };

  return {
    settings: {
      encryptionKey: values.ENCRYPTION_KEY,
      functionsUrl: values.FUNCTIONS_URL ?? `https://${values.REGION}-${values.GCLOUD_PROJECT}.cloudfunctions.net`,
      isAppReturnUrl: (url) => url === OAUTH_RETURN_URL,
      metaAppId: values.META_APP_ID,
      metaAppSecret: values.META_APP_SECRET,
      metaDialogUrl: values.META_DIALOG_URL,
      metaVerifyToken: values.META_VERIFY_TOKEN,
      whatsappConfigId: values.WHATSAPP_CONFIG_ID,
    },
    createGateways(dependencies) {
      const pushRelay = values.PUSH_RELAY_URL
        ? createPushRelayClient({ url: values.PUSH_RELAY_URL, secret: values.PUSH_RELAY_SECRET })
        : null;
      return {
        ai: values.AI_BASE_URL
          ? createAiGateway({ baseUrl: values.AI_BASE_URL, model: values.AI_MODEL, apiKey: values.AI_API_KEY })
          : null,
        mail: createMailGateway(),
        graphApi: createGraphApiClient({
          baseUrl: values.GRAPH_API_URL,
          cdnDomains: values.META_CDN_DOMAINS.split(','),
          mediaOrigins: values.META_MEDIA_ORIGINS.split(','),
        }),
        push: createPushGateway({ ...dependencies, pushRelay, bundleId: values.APPLICATION_ID }),
        pushRelay,
        systemMailer:
          values.SMTP_URL && values.MAIL_FROM
            ? createSystemMailer({ smtpUrl: values.SMTP_URL, from: values.MAIL_FROM })
            : null,
      };
    },
  };
}
