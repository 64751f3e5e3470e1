import { parseWhatsappEntry } from '../../functions/src/channels/whatsapp/parseWhatsappEntry.js';
import { storeChannelMessage } from '../../functions/src/inbound/storeChannelMessage.js';
import { dispatchOperation } from '../../functions/src/operations/dispatchOperation.js';
import { createCustomerMessageValue, createWhatsappWebhook } from '../servers/meta/whatsappPayloads.js';

// These run the production handlers without the Functions emulator.

export function createSessionCaller({ id, workspaceId, role, sessionVersion }) {
  return { uid: id, token: { workspaceId, role, sessionVersion, firebase: { sign_in_provider: 'custom' } } };
}

export function runOperationInProcess(services, member, operationName, input = {}) {
  return dispatchOperation(services, { auth: createSessionCaller(member), data: { operationName, input } });
}

/** Stores a customer's WhatsApp message and returns `{ conversationId, messageId }`. */
export function storeWhatsappMessage(services, { workspaceRef, channel }, message) {
  const webhook = createWhatsappWebhook(channel, [createCustomerMessageValue(message)]);
  const [event] = parseWhatsappEntry(webhook.entry[0], services.getNow());
  return storeChannelMessage({ ...services, workspaceRef, channelId: channel.id }, event);
}
