import { createMessage, getMessagesPath } from '@dostika/domain/messages';

import { runOperation } from '../operations/runOperation';
import { enqueueOperation, retryOutboxEntry } from '../outbox/outboxThunks';
import { selectUserId } from '../session/sessionSlice';

export function sendReply({ conversationId, body }) {
  return (dispatch, getState, { generateId }) => {
    const messageId = generateId();
    const sentById = selectUserId(getState());
    return dispatch(
      enqueueOperation({
        operationName: 'sendMessage',
        input: { messageId, conversationId, body },
        collectionPath: getMessagesPath(conversationId),
        document: createMessage({ id: messageId, conversationId, direction: 'out', body, sentById, at: Date.now() }),
      }),
    );
  };
}

/** Retries a failed message, which is either still in the outbox or stored on the server. */
export function retryMessage({ id, conversationId, attemptCount, isInOutbox }) {
  return isInOutbox
    ? retryOutboxEntry(id)
    : runOperation('retryMessage', { messageId: id, conversationId, attemptCount });
}
