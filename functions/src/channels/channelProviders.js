import { sendEmailMessage } from './email/sendEmailMessage.js';
import { createMessengerProvider } from './messenger/createMessengerProvider.js';
import { whatsappProvider } from './whatsapp/whatsappProvider.js';

/**
 * The channel interface. A provider has:
 * - `sendMessage(context, { channel, conversation, message })`, which returns `{ externalId }` or throws a
 *   ProviderError;
 * - `downloadAttachment(context, { channelId, attachment })`, for an inbound attachment that is not stored yet. It
 *   returns `{ bytes, size, mime? }`, with `bytes` null for a file over the size limit, or throws a ProviderError;
 * - for a Meta channel, `webhookObject` and `parseWebhookEntry(entry, now)`, which returns the channel-neutral events
 *   that `applyChannelEvents` describes and never throws.
 */
const PROVIDERS_BY_CHANNEL_TYPE = {
  whatsapp: whatsappProvider,
  facebook: createMessengerProvider({ channelType: 'facebook', webhookObject: 'page' }),
  instagram: createMessengerProvider({ channelType: 'instagram', webhookObject: 'instagram' }),
  email: { sendMessage: sendEmailMessage },
  // The visitor's long poll reads the stored message, so there is nothing to transmit.
  livechat: { sendMessage: (context, { message }) => ({ externalId: message.id }) },
};

export function findChannelProvider(channelType) {
  return PROVIDERS_BY_CHANNEL_TYPE[channelType];
}

export function findWebhookProvider(webhookObject) {
  return Object.values(PROVIDERS_BY_CHANNEL_TYPE).find((provider) => provider.webhookObject === webhookObject);
}
