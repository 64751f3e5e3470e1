import { randomUUID } from 'node:crypto';

import { findChannelProvider } from '../../functions/src/channels/channelProviders.js';
import { storeEmail } from '../../functions/src/channels/email/storeEmail.js';
import { storeVisitorMessage } from '../../functions/src/channels/livechat/storeVisitorMessage.js';
import { storeMessengerMessage } from '../../functions/src/channels/messenger/storeMessengerMessage.js';
import { storeComment } from '../../functions/src/comments/storeComment.js';
import { composeMail } from '../fakes/mail/composeMail.js';
import {
  createCommentWebhook,
  createMessagingItem,
  createMessengerWebhook,
} from '../servers/meta/messengerPayloads.js';
import { storeWhatsappMessage } from './inProcessCalls.js';

// These run the production handlers in process. `context` holds the services and `workspaceRef`.

function parseWebhook({ getNow }, channel, webhook) {
  return findChannelProvider(channel.type).parseWebhookEntry(webhook.entry[0], getNow())[0];
}

/** Stores a customer's message on any channel, and returns `{ conversationId, messageId }`. */
export async function receiveCustomerMessage(workspaceContext, channel, message) {
  const context = { ...workspaceContext, channelId: channel.id };
  const { name, senderId, email = null, body, mail, at = context.getNow() } = message;

  switch (channel.type) {
    case 'whatsapp':
      return storeWhatsappMessage(context, { workspaceRef: context.workspaceRef, channel }, message);
    case 'livechat':
      return storeVisitorMessage(context, { id: senderId, name, email }, { clientId: randomUUID(), body });
    case 'email': {
      const bytes = await composeMail({
        from: { name, address: email },
        to: channel.externalAccountId,
        text: body,
        ...mail,
      });
      return storeEmail(context, channel, { bytes, receivedAt: at });
    }
    default: {
      const webhook = createMessengerWebhook(channel, {
        messaging: [createMessagingItem(channel, { ...message, at })],
      });
      return storeMessengerMessage(context, parseWebhook(context, channel, webhook));
    }
  }
}

/** Stores a comment and returns its id. */
export function receiveComment(context, channel, comment) {
  return storeComment(
    { ...context, channelId: channel.id },
    parseWebhook(context, channel, createCommentWebhook(channel, comment)),
  );
}
