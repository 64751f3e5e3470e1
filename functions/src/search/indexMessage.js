import { getDocument } from '../database/documents.js';
import { getMessageRef } from '../database/references.js';
import { deleteSearchEntry, setSearchEntry } from './searchIndex.js';

/** Indexes the current text of a message, in one write. A reply that the provider throttled no longer exists. */
export async function indexMessage({ firestore, workspaceRef }, { conversationId, messageId }) {
  const messageRef = getMessageRef(workspaceRef, conversationId, messageId);
  const message = await getDocument(messageRef);
  if (!message || message.type === 'event') {
    return;
  }
  const batch = firestore.batch();
  const writeEntry = message.type === 'deleted' ? deleteSearchEntry : setSearchEntry;
  writeEntry(batch, workspaceRef, messageRef, message);
  await batch.commit();
}
