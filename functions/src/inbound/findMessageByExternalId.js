import { getDocument } from '../database/documents.js';
import { getExternalMessageRef, getMessageRef } from '../database/references.js';

/** Returns the message's snapshot, or null when `externalId` is unknown or belongs to another conversation. */
export async function findMessageByExternalId({ workspaceRef, channelId }, conversationId, externalId) {
  const lookup = await getDocument(getExternalMessageRef(workspaceRef, channelId, externalId));
  if (lookup?.conversationId !== conversationId) {
    return null;
  }
  const snapshot = await getMessageRef(workspaceRef, conversationId, lookup.messageId).get();
  return snapshot.exists ? snapshot : null;
}
