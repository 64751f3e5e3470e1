import { qrMessageSchema } from '@dostika/domain/channelSetup';
import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { getChannelOfType } from '../channels/requiredChannels.js';
import { encodeWithUpdatedAt } from '../database/documents.js';
import { getChannelRef } from '../database/references.js';
import { callWithChannelToken } from './providerRequests.js';

/** A number keeps one code, so that a printed copy follows a change of its message. */
export const saveChannelQrCode = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ channelId: documentIdSchema, message: qrMessageSchema }),

  async handleRequest({ channelId, message }, context) {
    const channel = await getChannelOfType(context, channelId, 'whatsapp');
    const { code, deep_link_url: url } = await callWithChannelToken(context, channel, (accessToken) =>
      context.gateways.graphApi.sendRequest({
        method: 'POST',
        pathSegments: [channel.externalAccountId, 'message_qrdls'],
        accessToken,
        body: { prefilled_message: message, code: channel.qrCode?.code },
        requiredField: 'deep_link_url',
      }),
    );
    await getChannelRef(context.workspaceRef, channelId).update(
      encodeWithUpdatedAt({ qrCode: { code, url, message } }),
    );
  },
};
