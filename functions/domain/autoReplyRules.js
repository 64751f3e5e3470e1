import { isWithinStandardWindow } from './channelPolicies.js';
import { getLocalTime, isWithinWorkingHours } from './workingHours.js';

const MAX_CONSECUTIVE_AI_REPLIES = 5;
const UNANSWERED_TYPES = ['event', 'reaction', 'deleted', 'storyMention', 'callsAllowed', 'callsDeclined'];

/** Returns the AI's state in the customer's current wait. A human reply or a close ends that wait. */
export function getAiRun({ aiRun, slaStartedAt }) {
  return aiRun?.slaStartedAt === slaStartedAt ? aiRun : { slaStartedAt, replyCount: 0, isHandedOff: false };
}

// A reply from the provider's own app neither assigns nor opens the conversation.
function isPersonAnswering({ closedAt = 0, lastReplyAt }, now) {
  return lastReplyAt > closedAt && isWithinStandardWindow(lastReplyAt, now);
}

function canAiReply({ channel, conversation, message }, now) {
  const { replyCount, isHandedOff } = getAiRun(conversation);
  return (
    channel.aiEnabled &&
    conversation.status === 'unassigned' &&
    conversation.isAwaitingReply &&
    !isPersonAnswering(conversation, now) &&
    conversation.lastInboundTextId === message.id &&
    replyCount < MAX_CONSECUTIVE_AI_REPLIES &&
    !isHandedOff
  );
}

function isAnswerable({ channel, conversation, message }, now) {
  return (
    channel.status !== 'disconnected' &&
    conversation.status !== 'closed' &&
    !conversation.isGroup &&
    !message.isAutoReplySuppressed &&
    !UNANSWERED_TYPES.includes(message.type) &&
    isWithinStandardWindow(message.at, now)
  );
}

/**
 * Lists the kinds of automatic reply that an inbound message may get, in order of precedence.
 * `inbound` is `{ channel, conversation, message, hasOpenedConversation }`.
 */
export function listAutoReplyKinds(inbound, now) {
  const { channel, conversation, hasOpenedConversation } = inbound;
  if (!isAnswerable(inbound, now)) {
    return [];
  }
  const isAway = Boolean(channel.awayMessage) && !isWithinWorkingHours(channel, now);
  // A "thank you" that reopens a conversation soon after a reply starts nothing new.
  const isNewConversation = hasOpenedConversation && !isWithinStandardWindow(conversation.lastReplyAt, now);

  return [
    isAway && conversation.lastAwayDate !== getLocalTime(channel.timeZone, now).date && 'away',
    canAiReply(inbound, now) && 'ai',
    !isAway && isNewConversation && channel.greeting && 'greeting',
  ].filter(Boolean);
}
