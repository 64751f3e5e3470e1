import { updateIfUnchanged } from '../database/commitWithRetry.js';
import { decodeSnapshot, encodeWithUpdatedAt } from '../database/documents.js';
import { getConversationKeyRef, getConversationRef } from '../database/references.js';

/**
 * Without a `conversationId`, `conversation` is null and `conversationRef` has a new id. Pass the result to
 * `saveConversation` within the same `commitWithRetry` attempt.
 */
export async function findConversationById({ workspaceRef }, conversationId) {
  if (!conversationId) {
    return { conversationRef: workspaceRef.collection('conversations').doc(), conversation: null, missingKeyRefs: [] };
  }
  const snapshot = await getConversationRef(workspaceRef, conversationId).get();
  return { conversationRef: snapshot.ref, snapshot, conversation: decodeSnapshot(snapshot), missingKeyRefs: [] };
}

/** Like `findConversationById`, for the conversation of the first known key. */
export async function findConversationByKeys({ firestore, workspaceRef, channelId }, conversationKeys) {
  const keySnapshots = await firestore.getAll(
    ...conversationKeys.map((key) => getConversationKeyRef(workspaceRef, channelId, key)),
  );
  const missingKeyRefs = keySnapshots.filter(({ exists }) => !exists).map(({ ref }) => ref);
  const conversationId = keySnapshots.find(({ exists }) => exists)?.get('conversationId');
  return { ...(await findConversationById({ workspaceRef }, conversationId)), missingKeyRefs };
}

/** Updates the conversation with `fields`, or creates it from them, and points the unknown keys at it. */
export function saveConversation(batch, { conversationRef, snapshot, conversation, missingKeyRefs }, fields) {
  if (conversation) {
    updateIfUnchanged(batch, snapshot, encodeWithUpdatedAt(fields));
  } else {
    batch.create(conversationRef, encodeWithUpdatedAt(fields));
  }
  missingKeyRefs.forEach((keyRef) => batch.create(keyRef, { conversationId: conversationRef.id }));
}
