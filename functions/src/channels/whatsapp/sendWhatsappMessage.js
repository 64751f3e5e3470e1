import { ProviderError, UNKNOWN_OUTCOME } from '../../gateways/ProviderError.js';
import { getChannelAccessToken } from '../getChannelAccessToken.js';

function createRecipientFields({ isGroup, recipientAddress }) {
  if (isGroup) {
    return { recipient_type: 'group', to: recipientAddress };
  }
  const isPhoneNumber = recipientAddress.startsWith('+');
  return { recipient_type: 'individual', [isPhoneNumber ? 'to' : 'recipient']: recipientAddress };
}

export async function sendWhatsappMessage(context, { channel, conversation, message }) {
  const response = await context.gateways.graphApi.sendRequest({
    method: 'POST',
    pathSegments: [channel.externalAccountId, 'messages'],
    accessToken: await getChannelAccessToken(context, channel.id),
    body: {
      messaging_product: 'whatsapp',
      ...createRecipientFields(conversation),
      type: 'text',
      text: { body: message.body, preview_url: true },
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
