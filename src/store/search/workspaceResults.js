import { getMessagesPath } from '@dostika/domain/messages';
import { createExcerpt, hasMatch } from '@dostika/domain/searchHighlights';
import { filterMatches, getMessageSearchText } from '@dostika/domain/searchRanking';

import { mergeMatches } from './searchResults';

const RECORD_GROUPS = ['contacts', 'companies', 'tickets'];
const MAX_CACHED_MATCH_COUNT = 8;

export function selectLoadedCollections(state) {
  return state.documents.collections;
}

/** The time that a conversation's row shows and sorts by. */
export function getMatchTime({ matchedMessage, lastMessageAt }) {
  return matchedMessage?.at ?? lastMessageAt;
}

function sortByMatchTime(conversations) {
  return conversations.sort((first, second) => getMatchTime(second) - getMatchTime(first));
}

function addMatchedMessage(conversation, message, terms) {
  const excerpt = createExcerpt(getMessageSearchText(message), terms);
  return { ...conversation, matchedMessage: { id: message.id, at: message.at, excerpt } };
}

function findThreadMatches(collections, terms) {
  return Object.values(collections.conversations ?? {}).flatMap((conversation) => {
    const messages = Object.values(collections[getMessagesPath(conversation.id)] ?? {});
    const [newestMatch] = filterMatches('messages', messages, terms).sort((first, second) => second.at - first.at);
    return newestMatch ? [addMatchedMessage(conversation, newestMatch, terms)] : [];
  });
}

function findInboxRowMatches(collections, terms, limit) {
  return sortByMatchTime(filterMatches('conversations', Object.values(collections.conversations ?? {}), terms))
    .slice(0, limit)
    .map((conversation) => {
      const { lastMessage, lastMessageAt } = conversation;
      return lastMessage && hasMatch(lastMessage.body, terms)
        ? addMatchedMessage(conversation, { ...lastMessage, at: lastMessageAt }, terms)
        : conversation;
    });
}

/**
 * Returns `{ contacts, companies, tickets, conversations }` from the loaded `collections` and, once it has arrived,
 * the `serverResult` of searchWorkspace. With `isCacheOnly`, no server result will follow, so it returns every cached
 * match and also searches the cached threads.
 */
export function buildWorkspaceResults({ collections, terms, serverResult, isCacheOnly = false }) {
  const cachedLimit = isCacheOnly ? Infinity : MAX_CACHED_MATCH_COUNT;

  function listRecords(collectionName) {
    const records = serverResult?.[collectionName] ?? [];
    return mergeMatches({
      collectionName,
      cachedRecordsById: collections[collectionName] ?? {},
      serverResult: serverResult && { records, hasMore: serverResult.hasMore },
      terms,
    }).slice(0, Math.max(cachedLimit, records.length));
  }

  // Of two matches of one conversation, the later is the more specific.
  const conversationMatches = [
    ...findInboxRowMatches(collections, terms, cachedLimit),
    ...(isCacheOnly ? findThreadMatches(collections, terms) : []),
    ...(serverResult?.conversations ?? []),
  ];
  return {
    ...Object.fromEntries(RECORD_GROUPS.map((collectionName) => [collectionName, listRecords(collectionName)])),
    conversations: sortByMatchTime([...new Map(conversationMatches.map((match) => [match.id, match])).values()]),
  };
}
