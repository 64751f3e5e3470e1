import { randomUUID } from 'node:crypto';

import { storeFile } from '../../functions/src/attachments/attachmentStore.js';
import { sendAutoReply } from '../../functions/src/autoReplies/sendAutoReply.js';
import { runOperationInProcess } from './inProcessCalls.js';
import { SAMPLE_MEDIA } from './media/sampleMedia.js';
import { receiveCustomerMessage } from './receiveCustomerMessage.js';

const META_CHANNEL_TYPES = ['whatsapp', 'facebook', 'instagram'];

async function storeSampleFile(context, { mediaId, name }) {
  const { id } = await storeFile(context, { ...SAMPLE_MEDIA[mediaId](), id: randomUUID(), name });
  return { id };
}

/**
 * Replays a conversation's steps through the production handlers, each at its own time, and returns its id.
 * A reply can also have a sample `file`, the `quotedExternalId` of a customer's step, and the customer's `reaction`.
 */
export async function seedConversation(
  { services, fakeMeta, workspaceRef, channel, membersById },
  { customer, steps },
) {
  const messageIdsByExternalId = new Map();
  let inbound;

  for (const { minutesAgo, memberId, operationName, input, reply, fault, ...step } of steps) {
    const at = Date.now() - minutesAgo * 60000;
    const pastServices = { ...services, getNow: () => at };
    const receiveMessage = (message) =>
      receiveCustomerMessage({ ...pastServices, workspaceRef }, channel, { ...customer, ...message, at });
    const runOperation = (name, fields) =>
      runOperationInProcess(pastServices, membersById[memberId], name, {
        conversationId: inbound.conversationId,
        ...fields,
      });

    if (!memberId) {
      const hasOpenedConversation = !inbound;
      inbound = await receiveMessage(step);
      if (channel.type === 'livechat') {
        await sendAutoReply({ ...pastServices, workspaceRef }, { ...inbound, direction: 'in', hasOpenedConversation });
      }
      messageIdsByExternalId.set(step.id, inbound.messageId);
    } else if (reply) {
      if (META_CHANNEL_TYPES.includes(channel.type)) {
        fakeMeta.injectFault(channel.externalAccountId, {
          statuses: ['read'],
          shouldReportBeforeResponse: true,
          ...fault,
        });
      }
      await runOperation('markConversationRead', { lastInboundMessageId: inbound.messageId });
      const { document } = await runOperation('sendMessage', {
        messageId: randomUUID(),
        body: reply,
        attachments: step.file ? [await storeSampleFile({ ...services, workspaceRef }, step.file)] : [],
        quotedMessageId: step.quotedExternalId && messageIdsByExternalId.get(step.quotedExternalId),
      });
      if (step.reaction) {
        const reaction = { message_id: document.externalId, emoji: step.reaction };
        await receiveMessage({ content: { type: 'reaction', reaction } });
      }
    } else {
      await runOperation(operationName, input);
    }
  }
  return inbound.conversationId;
}
