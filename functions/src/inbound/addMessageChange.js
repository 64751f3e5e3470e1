import { encodeFields } from '@dostika/domain/documentCodec';
import { getMessageChangeUpdate } from '@dostika/domain/messageChanges';
import { summarizeMessage } from '@dostika/domain/messages';

import { updateIfUnchanged } from '../database/commitWithRetry.js';
import { decodeSnapshot } from '../database/documents.js';
import { addJob } from '../jobs/addJob.js';
import { saveConversation } from './conversationLookup.js';

// Each author has one reaction per message. A customer's ids can change, so only a group distinguishes by id.
function getAuthorKey({ direction, groupId, customer }) {
  if (direction === 'out') {
    return 'business';
  }
  return groupId ? customer.externalIds[0] : 'customer';
}

/** Applies a reaction, edit or deletion to the message in `targetSnapshot`, and returns that message's id. */
export function addMessageChange(context, batch, { lookup, targetSnapshot, event }) {
  const message = decodeSnapshot(targetSnapshot);
  const { change, content, at } = event;
  const update = getMessageChangeUpdate(message, { kind: change.kind, authorKey: getAuthorKey(event), content, at });
  if (update) {
    updateIfUnchanged(batch, targetSnapshot, encodeFields(update));
    addJob(batch, context, 'messageChanged', { conversationId: message.conversationId, messageId: message.id });
    if (change.kind === 'deletion' && message.attachments.length > 0) {
      addJob(batch, context, 'attachmentsRemoved', { attachmentIds: message.attachments.map(({ id }) => id) });
    }
    if (lookup.conversation.lastMessage?.id === message.id) {
      saveConversation(batch, lookup, { lastMessage: summarizeMessage({ ...message, ...update }) });
    }
  }
  return message.id;
}
