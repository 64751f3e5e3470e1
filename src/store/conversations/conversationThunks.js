import { getMessagesPath } from '@dostika/domain/messages';

import { conversationReleased, conversationRetained } from '../inbox/inboxSlice';
import { runOperation } from '../operations/runOperation';
import { waitUntilQueueEmpty } from '../outbox/outboxThunks';

export function takeOverConversation(conversationId) {
  return async (dispatch) => {
    dispatch(conversationRetained(conversationId));
    try {
      await dispatch(runOperation('takeOverConversation', { conversationId }));
      dispatch(conversationReleased(conversationId));
    } catch (error) {
      if (error.reason !== 'already-assigned') {
        dispatch(conversationReleased(conversationId));
      }
      throw error;
    }
  };
}

// Once the conversation has moved, the server would refuse the replies that are still queued.
function runAfterQueuedReplies(operationName, input) {
  return async (dispatch) => {
    await dispatch(waitUntilQueueEmpty(getMessagesPath(input.conversationId)));
    return dispatch(runOperation(operationName, input));
  };
}

/** `input` is `{ conversationId, userId or teamId, note }`. Returns `{ assigneeId }`. */
export function transferConversation(input) {
  return runAfterQueuedReplies('transferConversation', input);
}

export function closeConversation(conversation, tag) {
  return runAfterQueuedReplies('closeConversation', {
    conversationId: conversation.id,
    tag,
    lastSeenMessageId: conversation.lastInboundMessageId,
    isFailureSeen: conversation.lastMessage?.deliveryStatus === 'failed',
  });
}

export function releaseConversation(conversationId) {
  return runAfterQueuedReplies('releaseConversation', { conversationId });
}

export function reopenConversation(conversationId) {
  return runOperation('reopenConversation', { conversationId });
}

/** `recipient` is `{ channelId, contactId?, phone? }`. Returns `{ conversationId }`. */
export function startConversation(recipient) {
  return runOperation('startConversation', recipient);
}

export function markConversationRead({ conversationId, lastInboundMessageId }) {
  return runOperation('markConversationRead', { conversationId, lastInboundMessageId });
}

export function fetchOpenConversationCounts(userIds) {
  return runOperation('getOpenConversationCounts', { userIds });
}
