import { encodeFields } from '@dostika/domain/documentCodec';
import { createMessage } from '@dostika/domain/messages';

/** `writer` is a batch or a transaction. An internal message never changes the Inbox row or reaches a provider. */
export function addInternalMessage(writer, conversationRef, fields) {
  const message = createMessage({ conversationId: conversationRef.id, direction: 'internal', ...fields });
  writer.create(conversationRef.collection('messages').doc(), encodeFields(message));
}

export function addAssignmentEvent(writer, conversationRef, { eventName, actorId, at, ...details }) {
  addInternalMessage(writer, conversationRef, {
    type: 'event',
    sentById: actorId,
    details: { eventName, ...details },
    at,
  });
}
