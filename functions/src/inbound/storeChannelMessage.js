import { commitWithRetry } from '../database/commitWithRetry.js';
import { getDocument } from '../database/documents.js';
import { getExternalMessageRef } from '../database/references.js';
import { addChannelMessage } from './addChannelMessage.js';
import { addMessageChange } from './addMessageChange.js';
import { findConversationById, findConversationByKeys } from './conversationLookup.js';
import { findMessageByExternalId } from './findMessageByExternalId.js';
import { isBeforeNumberChange } from './numberChanges.js';

// An edit or deletion can arrive before its original. It is stored in the original's stead, which then is a duplicate.
async function reserveOriginalId({ workspaceRef, channelId }, batch, change, messageIds) {
  const originalRef = getExternalMessageRef(workspaceRef, channelId, change.targetExternalId);
  if (!(await originalRef.get()).exists) {
    batch.create(originalRef, messageIds);
  }
}

async function findEventConversation(context, { conversationId, groupId, customer, at }) {
  if (conversationId !== undefined) {
    return findConversationById(context, conversationId);
  }
  const lookup = await findConversationByKeys(context, groupId ? [groupId] : customer.externalIds);
  return isBeforeNumberChange(lookup.conversation, { at, customer }) ? { ...lookup, missingKeyRefs: [] } : lookup;
}

/** Stores a `message` event once, in one atomic commit, and returns `{ conversationId, messageId }`. */
export function storeChannelMessage(context, event) {
  const { externalId, change } = event;
  const externalMessageRef = getExternalMessageRef(context.workspaceRef, context.channelId, externalId);

  return commitWithRetry(context.firestore, async (batch) => {
    const [storedIds, lookup] = await Promise.all([
      getDocument(externalMessageRef),
      findEventConversation(context, event),
    ]);
    if (storedIds) {
      return storedIds;
    }

    const conversationId = lookup.conversationRef.id;
    const targetSnapshot = change && (await findMessageByExternalId(context, conversationId, change.targetExternalId));
    const messageId = targetSnapshot
      ? addMessageChange(context, batch, { lookup, targetSnapshot, event })
      : await addChannelMessage(context, batch, { lookup, event });

    const messageIds = { conversationId, messageId };
    batch.create(externalMessageRef, messageIds);
    if (change && !targetSnapshot && change.kind !== 'reaction' && change.targetExternalId !== externalId) {
      await reserveOriginalId(context, batch, change, messageIds);
    }
    return messageIds;
  });
}
