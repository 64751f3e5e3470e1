import { CHANNEL_SETTING_SCHEMAS } from '@dostika/domain/channelSettings';
import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { getChannelOfType } from '../channels/requiredChannels.js';
import { createLookupId } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';
import { saveConnectedChannel } from './saveConnectedChannel.js';

const WIDGET_ID_LENGTH = 24;

/** `requestId` is the idempotency key. The widget's id also depends on the workspace, so no other can claim it. */
export const connectLiveChat = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ requestId: documentIdSchema, allowedOrigins: CHANNEL_SETTING_SCHEMAS.allowedOrigins }),

  handleRequest({ requestId, allowedOrigins }, context) {
    if (allowedOrigins.length === 0) {
      throw new OperationError('origin-required', 'allowedOrigins is empty');
    }
    const externalAccountId = createLookupId(context.workspaceRef.id, requestId).slice(0, WIDGET_ID_LENGTH);
    const [, displayName] = allowedOrigins[0].split('://');
    return saveConnectedChannel(context, {
      channelFields: { type: 'livechat', externalAccountId, displayName, allowedOrigins },
    });
  },
};

export const reconnectLiveChat = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ channelId: documentIdSchema }),

  async handleRequest({ channelId }, context) {
    const { type, externalAccountId } = await getChannelOfType(context, channelId, 'livechat');
    return saveConnectedChannel(context, { channelFields: { type, externalAccountId } });
  },
};
