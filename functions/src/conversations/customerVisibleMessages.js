import { decodeSnapshot } from '../database/documents.js';
import { getConversationRef } from '../database/references.js';

/** The newest messages that passed between the customer and the business. It cannot return an internal note. */
export function createCustomerVisibleQuery(workspaceRef, conversationId, limit) {
  return getConversationRef(workspaceRef, conversationId)
    .collection('messages')
    .where('direction', 'in', ['in', 'out'])
    .orderBy('at', 'desc')
    .limit(limit);
}

/** Returns them newest first. */
export async function listCustomerVisibleMessages(workspaceRef, conversationId, limit) {
  return (await createCustomerVisibleQuery(workspaceRef, conversationId, limit).get()).docs.map(decodeSnapshot);
}
