import { isAcceptedStatus } from './deliveryStatus.js';
import { summarizeMessage } from './messages.js';
import { createSlaFields } from './sla.js';

const REOPENED_FIELDS = { status: 'unassigned', assigneeId: null, closeTag: null };

// Each get…Update function returns the conversation fields that an event changes.

/** A conversation starts closed; a customer's message opens it. */
export function createConversation(fields) {
  return {
    contactId: null,
    contactName: '',
    isGroup: false,
    participantNames: [],
    status: 'closed',
    assigneeId: null,
    closeTag: null,
    unread: 0,
    lastMessage: null,
    lastMessageAt: null,
    lastInboundAt: null,
    lastInboundMessageId: null,
    lastReplyAt: null,
    answeredSlaStartedAt: null,
    ...createSlaFields(null),
    ...fields,
  };
}

export function getLastMessageUpdate(conversation, message) {
  if (conversation.lastMessageAt !== null && message.at < conversation.lastMessageAt) {
    return {};
  }
  return { lastMessage: summarizeMessage(message), lastMessageAt: message.at };
}

export function getInboundUpdate(conversation, message) {
  return {
    ...getLastMessageUpdate(conversation, message),
    ...(conversation.status === 'closed' && REOPENED_FIELDS),
    ...createSlaFields(Math.min(conversation.slaStartedAt ?? message.at, message.at)),
    lastInboundAt: Math.max(conversation.lastInboundAt ?? message.at, message.at),
    lastInboundMessageId: message.id,
    ...(message.body && { lastInboundTextId: message.id }),
    unread: conversation.unread + 1,
  };
}

/** A human reply stops the SLA age, unless the customer has written again since. */
export function getReplyUpdate(conversation, message) {
  const { slaStartedAt, lastInboundAt, lastReplyAt } = conversation;
  const isAnswer = slaStartedAt !== null && slaStartedAt <= message.at;
  return {
    ...getLastMessageUpdate(conversation, message),
    ...(isAnswer && createSlaFields(lastInboundAt > message.at ? lastInboundAt : null)),
    answeredSlaStartedAt: isAnswer ? slaStartedAt : null,
    lastReplyAt: Math.max(lastReplyAt ?? message.at, message.at),
  };
}

// The provider can accept a reply and report its failure later. The customer is then still waiting.
function getFailedReplyUpdate({ status, lastMessageAt, lastReplyAt, answeredSlaStartedAt }, message) {
  const wasAnswer = message.at === lastReplyAt && answeredSlaStartedAt !== null;
  const slaFields = wasAnswer ? createSlaFields(answeredSlaStartedAt) : {};
  if (status !== 'closed') {
    return slaFields;
  }
  return message.at < lastMessageAt ? {} : { ...REOPENED_FIELDS, ...slaFields };
}

export function getDeliveryUpdate(conversation, previousStatus, message) {
  // The customer still waits for a person, so the row keeps their message and its SLA age.
  if (message.automaticKind) {
    return {};
  }
  if (isAcceptedStatus(message.deliveryStatus) && !isAcceptedStatus(previousStatus)) {
    return getReplyUpdate(conversation, message);
  }
  return {
    ...getLastMessageUpdate(conversation, message),
    ...(message.deliveryStatus === 'failed' && getFailedReplyUpdate(conversation, message)),
  };
}

/** Provider timestamps have whole seconds. Within one second, messages keep their order of arrival. */
export function getThreadTime(conversation, providerTime) {
  const { lastMessageAt } = conversation;
  const isSameSecond = lastMessageAt !== null && lastMessageAt >= providerTime && lastMessageAt < providerTime + 1000;
  return isSameSecond ? lastMessageAt + 1 : providerTime;
}
