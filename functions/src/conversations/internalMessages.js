import { encodeFields } from '@dostika/domain/documentCodec';
import { createMessage } from '@dostika/domain/messages';

import { addJob } from '../jobs/addJob.js';

// `writer` is a batch or a transaction. An internal message never changes the Inbox row or reaches a provider.
function addInternalMessage(writer, conversationRef, fields) {
  const message = createMessage({ conversationId: conversationRef.id, direction: 'internal', ...fields });
  const messageRef = conversationRef.collection('messages').doc();
  writer.create(messageRef, encodeFields(message));
  return messageRef.id;
}

export function addInternalNote(writer, context, conversationRef, fields) {
  const messageId = addInternalMessage(writer, conversationRef, fields);
  addJob(writer, context, 'messageStored', { conversationId: conversationRef.id, messageId, direction: 'internal' });
}

export function addAssignmentEvent(writer, conversationRef, { eventName, actorId, at, ...details }) {
  addInternalMessage(writer, conversationRef, {
    type: 'event',
    sentById: actorId,
    details: { eventName, ...details },
    at,
  });
}
