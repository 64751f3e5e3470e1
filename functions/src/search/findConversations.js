import { createExcerpt } from '@dostika/domain/searchHighlights';
import { getMessageSearchText } from '@dostika/domain/searchRanking';

import { decodeSnapshot, getDocument } from '../database/documents.js';
import { MAX_IN_FILTER_LENGTH } from '../database/queryLimits.js';
import { getConversationRef } from '../database/references.js';

// The rules keep agents from listing every conversation, so a result holds only what its row shows.
function summarizeConversation({ id, contactId, contactName, isGroup, channelType, lastMessage, lastMessageAt }) {
  return { id, contactId, contactName, isGroup, channelType, lastMessage, lastMessageAt };
}

/** Returns the conversations of `messages`, which are newest first, each with its newest as `matchedMessage`. */
export function findConversationsOfMessages(workspaceRef, { messages, terms, limit }) {
  const conversationIds = [...new Set(messages.map(({ conversationId }) => conversationId))].slice(0, limit);
  return Promise.all(
    conversationIds.map(async (conversationId) => {
      const message = messages.find((candidate) => candidate.conversationId === conversationId);
      return {
        ...summarizeConversation(await getDocument(getConversationRef(workspaceRef, conversationId))),
        matchedMessage: {
          id: message.id,
          at: message.at,
          excerpt: createExcerpt(getMessageSearchText(message), terms),
        },
      };
    }),
  );
}

export async function findConversationsOfContacts(workspaceRef, { contacts, limit }) {
  if (contacts.length === 0) {
    return [];
  }
  const contactIds = contacts.slice(0, MAX_IN_FILTER_LENGTH).map(({ id }) => id);
  const conversations = await workspaceRef
    .collection('conversations')
    .where('contactId', 'in', contactIds)
    .orderBy('lastMessageAt', 'desc')
    .limit(limit)
    .get();
  return conversations.docs.map(decodeSnapshot).map(summarizeConversation);
}
