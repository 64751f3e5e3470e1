import { readStoredSession, writeStoredSession } from '../../services/storage/storedSession';
import { eraseUserRecords } from '../../services/storage/userStorage';
import { loadCachedLists, loadCachedThreads } from '../cache/cacheThunks';
import { loadDrafts } from '../drafts/draftThunks';
import { openOutbox } from '../outbox/outboxThunks';
import { sessionStarted } from './sessionSlice';

function openSession(session) {
  return async (dispatch) => {
    await Promise.all([
      dispatch(openOutbox(session.userId)),
      dispatch(loadDrafts(session.userId)),
      dispatch(loadCachedLists()),
    ]);
    dispatch(sessionStarted(session));
    dispatch(loadCachedThreads());
  };
}

export function restoreSession() {
  return async (dispatch, getState, { keyValueStorage }) => {
    const session = await readStoredSession(keyValueStorage);
    if (session) {
      await dispatch(openSession(session));
    }
  };
}

export function startSession(session) {
  return async (dispatch, getState, { keyValueStorage, documentCache }) => {
    // The app may have been killed while the previous session was ending.
    await documentCache.eraseCache();
    await eraseUserRecords(keyValueStorage, { exceptUserId: session.userId });
    await writeStoredSession(keyValueStorage, session);
    await dispatch(openSession(session));
  };
}
