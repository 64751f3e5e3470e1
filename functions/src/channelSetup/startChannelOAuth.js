import { OAUTH_CHANNEL_TYPES } from '@dostika/domain/channelSetup';
import { createRequiredTextSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { OperationError } from '../operations/OperationError.js';
import { getMetaApp } from './getMetaApp.js';
import { META_CONNECTORS } from './metaConnectors.js';
import { createState } from './oauthRecords.js';

export const startChannelOAuth = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ type: z.enum(OAUTH_CHANNEL_TYPES), returnUrl: createRequiredTextSchema(200) }),

  async handleRequest({ type, returnUrl }, context) {
    const { settings } = context;
    if (!settings.isAppReturnUrl(returnUrl)) {
      throw new OperationError('invalid-input', `returnUrl ${returnUrl} does not open the app`, { field: 'returnUrl' });
    }
    const { appId, redirectUri } = getMetaApp(context);
    const dialogParameters = META_CONNECTORS[type].getDialogParameters(settings);
    const state = await createState(context, { type, returnUrl });
    const query = new URLSearchParams({
      client_id: appId,
      redirect_uri: redirectUri,
      response_type: 'code',
      state,
      ...dialogParameters,
    });
    return { authorizationUrl: `${settings.metaDialogUrl}?${query}`, clientId: appId, state };
  },
};
