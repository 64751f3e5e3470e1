import { OperationError } from '../operations/OperationError.js';

/** Returns the deployment's Meta app. Meta requires the same `redirectUri` in the dialog and in the code exchange. */
export function getMetaApp({ settings }) {
  if (!settings.metaAppId) {
    throw new OperationError('meta-app-missing', 'The function setting metaAppId is missing');
  }
  return {
    appId: settings.metaAppId,
    appSecret: settings.metaAppSecret,
    redirectUri: `${settings.functionsUrl}/completeChannelOAuth`,
  };
}
