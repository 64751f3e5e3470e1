import { getMessagesPath } from '@dostika/domain/messages';

import { evaluateQuery } from '../../services/queryEvaluation';
import { selectDocument, selectStoredCollection } from '../documents/documentSelectors';
import { documentsReceived } from '../documents/documentsSlice';
import { countDocuments, fetchQuery } from '../documents/documentThunks';
import { createThreadQuery } from '../messages/messageQueries';
import { selectSessionUser } from '../session/sessionSlice';
import { listOfflineQueries } from './offlineQueries';
import { createOwnConversationsQuery, selectOwnConversations } from './offlineThreads';

// This collection exists only on the phone. It is cached with the documents that it describes, and lost with them.
const CURSORS_PATH = 'syncCursors';
// A cursor cannot report deletions, so each query is also read whole at this interval.
const FULL_REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

function addLowerBound(definition, field, value) {
  return { ...definition, filters: [...definition.filters, [field, '>=', value]] };
}

// A later commit can share the newest document's millisecond, so the cursor passes it only after reading it twice.
function getNextCursorTime(cursorTime, [newestDocument]) {
  if (!newestDocument) {
    return cursorTime;
  }
  return newestDocument.updatedAt === cursorTime ? cursorTime + 1 : newestDocument.updatedAt;
}

// After the changes are fetched, more documents on the phone than on the server means that one was deleted.
function removeDeletedDocuments(definition) {
  return async (dispatch, getState) => {
    const storedCount = evaluateQuery(selectStoredCollection(getState(), definition.collectionPath), definition).length;
    if (storedCount > 0 && storedCount !== (await dispatch(countDocuments(definition)))) {
      await dispatch(fetchQuery(definition));
    }
  };
}

/**
 * Fetches what changed since the last call. A definition with `shouldDetectDeletions` costs one more read, and one with
 * `hasNoDeletions` is read whole only once.
 */
export function prefetchQuery(definition) {
  return async (dispatch, getState) => {
    const id = JSON.stringify(definition);
    const cursor = selectDocument(getState(), CURSORS_PATH, id);
    const isIncremental =
      cursor && (definition.hasNoDeletions || Date.now() - cursor.refreshedAt < FULL_REFRESH_INTERVAL_MS);

    const documents = await dispatch(
      fetchQuery(isIncremental ? addLowerBound(definition, 'updatedAt', cursor.updatedAt) : definition),
    );
    const nextCursor = {
      id,
      updatedAt: getNextCursorTime(cursor?.updatedAt ?? 0, documents),
      refreshedAt: isIncremental ? cursor.refreshedAt : Date.now(),
    };
    dispatch(documentsReceived({ collectionPath: CURSORS_PATH, documents: [nextCursor] }));
    if (isIncremental && definition.shouldDetectDeletions) {
      await dispatch(removeDeletedDocuments(definition));
    }
  };
}

export function prefetchLists() {
  return async (dispatch, getState) => {
    const user = selectSessionUser(getState());
    await Promise.all(listOfflineQueries(user).map((definition) => dispatch(prefetchQuery(definition))));
    // A conversation that was transferred to a teammate no longer matches any of the user's queries.
    await dispatch(removeDeletedDocuments(createOwnConversationsQuery(user.id)));
  };
}

/** Fetches the new messages of each of the user's open conversations whose last message is not on the phone. */
export function prefetchOwnThreads() {
  return async (dispatch, getState, { sessionServices }) => {
    await sessionServices.threadLoad;
    for (const { id, lastMessage } of selectOwnConversations(getState())) {
      const definition = createThreadQuery(getMessagesPath(id));
      const messagesById = selectStoredCollection(getState(), definition.collectionPath);
      if (lastMessage && !(lastMessage.id in messagesById)) {
        const newestAt = Math.max(0, ...Object.values(messagesById).map(({ at }) => at));
        await dispatch(fetchQuery(addLowerBound(definition, 'at', newestAt)));
      }
    }
  };
}
