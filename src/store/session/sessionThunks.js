import { eraseUserRecords } from '../../services/storage/userStorage';
import { loadDrafts } from '../drafts/draftThunks';
import { openOutbox } from '../outbox/outboxThunks';
import { sessionStarted } from './sessionSlice';
import { readStoredSession, writeStoredSession } from './storedSession';

function openSession(session) {
  return async (dispatch) => {
    await Promise.all([dispatch(openOutbox(session.userId)), dispatch(loadDrafts(session.userId))]);
    dispatch(sessionStarted(session));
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
  return async (dispatch, getState, { keyValueStorage }) => {
    await eraseUserRecords(keyValueStorage, { exceptUserId: session.userId });
    await writeStoredSession(keyValueStorage, session);
    await dispatch(openSession(session));
  };
}
