import { clearAuthentication, subscribeToUserId } from '../../services/firebase/authentication';
import { callOperation } from '../../services/firebase/callOperation';
import { reportError, reportUnlessRetryable } from '../../services/reportError';
import { eraseUserRecords } from '../../services/storage/userStorage';
import { selectUserId, sessionEnded } from './sessionSlice';
import { removeStoredSession } from './storedSession';

// Unsent entries and drafts stay on the phone until the user signs out or another user signs in.
function endSession(endReason) {
  return async (dispatch, getState, { firebaseClient, keyValueStorage, sessionServices }) => {
    if (selectUserId(getState()) === null) {
      return;
    }
    sessionServices.outbox.setOnline(false);
    dispatch(sessionEnded({ endReason }));
    await Promise.all([removeStoredSession(keyValueStorage), clearAuthentication(firebaseClient)]);
  };
}

export function signOut() {
  return async (dispatch, getState, { keyValueStorage }) => {
    await dispatch(endSession(null));
    await eraseUserRecords(keyValueStorage);
  };
}

/** Asks the server why access was denied, and ends the session when it is no longer valid. Never rejects. */
export function verifySession() {
  return async (dispatch, getState, { firebaseClient }) => {
    const { session } = getState();
    try {
      const { state } = await callOperation(firebaseClient, 'getSignInState');
      if (state !== 'signed-in' && getState().session === session) {
        await dispatch(endSession(state === 'deactivated' ? state : 'session-revoked'));
      }
    } catch (error) {
      // After a network failure, the next denied request verifies again.
      reportUnlessRetryable(error);
    }
  };
}

/** Ends the session when Firebase drops the user, as it does after a password change. Returns the unsubscriber. */
export function watchAuthentication() {
  return (dispatch, getState, { firebaseClient }) =>
    subscribeToUserId(firebaseClient, (userId) => {
      if (userId !== selectUserId(getState())) {
        dispatch(endSession('session-revoked')).catch(reportError);
      }
    });
}
