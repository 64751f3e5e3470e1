import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './src/createFunctions.js';
import { createGraphApiClient } from './src/gateways/createGraphApiClient.js';

const encryptionKey = defineSecret('ENCRYPTION_KEY');
const metaAppSecret = defineSecret('META_APP_SECRET');
const metaVerifyToken = defineSecret('META_VERIFY_TOKEN');
const graphApiUrl = defineString('GRAPH_API_URL', { default: 'https://graph.facebook.com/v27.0' });
const region = defineString('REGION', { default: 'us-central1' });

export const { runOperation, receiveMetaWebhook, runScheduledJobs } = createFunctions({
  runtimeOptions: { region, secrets: [encryptionKey, metaAppSecret, metaVerifyToken] },
  loadConfiguration: () => ({
    settings: {
      encryptionKey: encryptionKey.value(),
      metaAppSecret: metaAppSecret.value(),
      metaVerifyToken: metaVerifyToken.value(),
    },
    gateways: {
      graphApi: createGraphApiClient({ baseUrl: graphApiUrl.value() }),
    },
  }),
});
