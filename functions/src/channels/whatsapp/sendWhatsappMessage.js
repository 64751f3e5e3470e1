import { ProviderError, UNKNOWN_OUTCOME } from '../../gateways/ProviderError.js';
import { getChannelAccessToken } from '../getChannelAccessToken.js';
import { createContentPayload } from './createContentPayload.js';

function createRecipientFields({ isGroup, recipientAddress }) {
  if (isGroup) {
    return { recipient_type: 'group', to: recipientAddress };
  }
  const isPhoneNumber = recipientAddress.startsWith('+');
  return { recipient_type: 'individual', [isPhoneNumber ? 'to' : 'recipient']: recipientAddress };
}

export async function sendWhatsappMessage(context, { channel, conversation, message }) {
  const accessToken = await getChannelAccessToken(context, channel.id);
  const contentPayload = await createContentPayload(context, { channel, accessToken, message });
  const response = await context.gateways.graphApi.sendRequest({
    method: 'POST',
    pathSegments: [channel.externalAccountId, 'messages'],
    accessToken,
    body: {
      messaging_product: 'whatsapp',
      ...createRecipientFields(conversation),
      ...contentPayload,
      // Status webhooks return this value, and can arrive before this response does.
      biz_opaque_callback_data: message.id,
    },
  });
  const externalId = response?.messages?.[0]?.id;
  if (!externalId) {
    throw new ProviderError({ ...UNKNOWN_OUTCOME, message: `The response for message ${message.id} has no id` });
  }
  return { externalId };
}
