import { incrementCounters } from './counters.js';

export const MESSAGE_PREFIX = 'messages:';
export const CLOSE_PREFIX = 'closes:';

// Each function returns conversation fields, which the caller must write in the same commit.
// `unansweredSinceAt` is the time of the message that opened the conversation, until its first reply or its closing.

export function countCustomerMessage(writer, workspaceRef, conversation, { at }) {
  incrementCounters(writer, workspaceRef, at, { [MESSAGE_PREFIX + conversation.channelType]: 1 });
  return conversation.status === 'closed' ? { unansweredSinceAt: at } : {};
}

/** `reply` is an outbound message that the provider has accepted. */
export function countFirstResponse(writer, workspaceRef, { unansweredSinceAt }, reply) {
  if (!unansweredSinceAt || reply.automaticKind || reply.at < unansweredSinceAt) {
    return {};
  }
  incrementCounters(writer, workspaceRef, reply.at, { responseCount: 1, responseMs: reply.at - unansweredSinceAt });
  return { unansweredSinceAt: null };
}

export function countClose(writer, workspaceRef, { closeTag, at }) {
  incrementCounters(writer, workspaceRef, at, { [CLOSE_PREFIX + (closeTag ?? '')]: 1 });
  return { unansweredSinceAt: null };
}
