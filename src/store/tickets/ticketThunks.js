import { createTicketActivity, getTicketActivityPath } from '@dostika/domain/tickets';

import { runOperation } from '../operations/runOperation';
import { enqueueOperation } from '../outbox/outboxThunks';
import { selectUserId } from '../session/sessionSlice';

export function createTicket(ticketId, fields) {
  return runOperation('createTicket', { ticketId, ...fields });
}

export function updateTicket(ticketId, changes) {
  return runOperation('updateTicket', { ticketId, changes });
}

export function addTicketComment(ticketId, body) {
  return (dispatch, getState, { generateId }) => {
    const commentId = generateId();
    const authorId = selectUserId(getState());
    return dispatch(
      enqueueOperation({
        operationName: 'addTicketComment',
        input: { ticketId, commentId, body },
        collectionPath: getTicketActivityPath(ticketId),
        document: createTicketActivity({ id: commentId, ticketId, authorId, body, at: Date.now() }),
      }),
    );
  };
}
