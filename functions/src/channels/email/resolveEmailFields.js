import { isAcceptedStatus } from '@dostika/domain/deliveryStatus';
import { getReplySubject } from '@dostika/domain/emails';

import { listCustomerVisibleMessages } from '../../conversations/customerVisibleMessages.js';
import { OperationError } from '../../operations/OperationError.js';
import { sanitizeOutboundHtml } from './sanitizeEmailHtml.js';

const MAX_REFERENCE_COUNT = 20;
const RECENT_MESSAGE_COUNT = 10;

/** Keeps the thread's first id and its latest ones, as mail clients do. */
export function limitReferences(messageIds) {
  const distinctIds = [...new Set(messageIds)];
  return distinctIds.filter((id, index) => index === 0 || index > distinctIds.length - MAX_REFERENCE_COUNT);
}

/** Returns `{ email }` for an outbound message of an email conversation, and no field on another channel. */
export async function resolveEmailFields({ workspaceRef }, conversation, emailInput) {
  if (conversation.channelType !== 'email') {
    return {};
  }
  const recipient = emailInput?.to ?? conversation.recipientAddress;
  if (!recipient) {
    throw new OperationError('recipient-unreachable', `Conversation ${conversation.id} has no recipientAddress`);
  }
  const messages = await listCustomerVisibleMessages(workspaceRef, conversation.id, RECENT_MESSAGE_COUNT);
  const parent = messages.find(
    ({ email, deliveryStatus }) => !email?.isDeliveryReport && isAcceptedStatus(deliveryStatus),
  );

  return {
    email: {
      subject: emailInput?.subject ?? (parent ? getReplySubject(conversation.subject) : conversation.subject),
      to: [recipient],
      cc: emailInput?.cc ?? [],
      html: sanitizeOutboundHtml(emailInput?.html ?? ''),
      references: parent ? limitReferences([...parent.email.references, parent.externalId]) : [],
    },
  };
}
