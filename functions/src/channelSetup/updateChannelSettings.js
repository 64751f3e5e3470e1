import { getChannelPolicy } from '@dostika/domain/channelPolicies';
import { channelSettingsSchema } from '@dostika/domain/channelSetup';
import { findMessageViolation } from '@dostika/domain/messageLimits';
import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { getChannelOfType, getRequiredChannel } from '../channels/requiredChannels.js';
import { assertNoViolation } from '../conversations/writtenContent.js';
import { encodeWithUpdatedAt } from '../database/documents.js';
import { getChannelRef } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';
import { callWithChannelToken } from './providerRequests.js';
import { sendCallingSettings } from './sendCallingSettings.js';

async function changeVoiceCalling(context, channelId, isEnabled) {
  const channel = await getChannelOfType(context, channelId, 'whatsapp');
  await callWithChannelToken(context, channel, (accessToken) =>
    sendCallingSettings(context, { channel, accessToken, isEnabled }),
  );
}

// Instagram limits a message in bytes, so a text within the schema's character limit can still be unsendable.
function assertAutomaticTextsSendable(channel, settings) {
  for (const field of ['greeting', 'awayMessage']) {
    const message = { body: settings[field] ?? '', attachments: [] };
    assertNoViolation(findMessageViolation(getChannelPolicy(channel.type), message), `Setting ${field}`);
  }
}

export const updateChannelSettings = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ channelId: documentIdSchema, settings: channelSettingsSchema }),

  async handleRequest({ channelId, settings }, context) {
    const channel = await getRequiredChannel(context, channelId);
    assertAutomaticTextsSendable(channel, settings);
    if (settings.aiEnabled && !context.gateways.ai) {
      throw new OperationError('no-ai-endpoint', 'aiEnabled is true, but the deployment has no AI endpoint');
    }
    if ('voiceCalling' in settings && settings.voiceCalling !== channel.voiceCalling) {
      await changeVoiceCalling(context, channelId, settings.voiceCalling);
    }
    await getChannelRef(context.workspaceRef, channelId).update(encodeWithUpdatedAt(settings));
  },
};
