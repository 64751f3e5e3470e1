import { clearAuthentication, subscribeToUserId } from '../../services/firebase/authentication';
import { callOperation } from '../../services/firebase/callOperation';
import { reportError, reportUnlessRetryable } from '../../services/reportError';
import { RequestError } from '../../services/RequestError';
import { removeStoredSession } from '../../services/storage/storedSession';
import { eraseUserRecords } from '../../services/storage/userStorage';
import { selectIsInCall } from '../calls/callsSlice';
import { selectIsOnline } from '../device/deviceSlice';
import { selectUserId, sessionEnded } from './sessionSlice';

// Unsent entries and drafts stay on the phone until the user signs out or another user signs in.
function endSession(endReason) {
  return async (dispatch, getState, services) => {
    const { firebaseClient, keyValueStorage, documentCache, systemNotifications, sessionServices } = services;
    if (selectUserId(getState()) === null) {
      return;
    }
    sessionServices.outbox.setOnline(false);
    dispatch(sessionEnded({ endReason }));
    await Promise.all([
      removeStoredSession(keyValueStorage),
      clearAuthentication(firebaseClient),
      documentCache.eraseCache(),
      services.attachmentFiles.removeDownloadedFiles(),
      systemNotifications.removeAllNotifications(),
    ]);
  };
}

export function signOut() {
  return async (dispatch, getState, { keyValueStorage, attachmentFiles, pushGateway }) => {
    if (selectIsInCall(getState())) {
      throw new RequestError('call-in-progress');
    }
    // Offline, the registration stays until the phone's next sign-in claims the device.
    if (selectIsOnline(getState())) {
      await pushGateway.unregister().catch(reportUnlessRetryable);
    }
    await dispatch(endSession(null));
    await eraseUserRecords(keyValueStorage);
    await attachmentFiles.removeImportedFiles({ exceptIds: [] });
  };
}

function endSessionIfInvalid() {
  return async (dispatch, getState, { firebaseClient }) => {
    const { session } = getState();
    try {
      const { state, reason } = await callOperation(firebaseClient, 'getSignInState');
      if (state !== 'signed-in' && getState().session === session) {
        await dispatch(endSession(state === 'deactivated' ? state : (reason ?? 'session-revoked')));
      }
    } catch (error) {
      // After a network failure, the next denied request verifies again.
      reportUnlessRetryable(error);
    }
  };
}

/**
 * Asks the server why access was denied, and ends the session when it is no longer valid. Never rejects.
 * A revocation denies every listener at once, so concurrent calls share a request.
 */
export function verifySession() {
  return async (dispatch, getState, { sessionServices }) => {
    // The response to a request that has already started may predate this denial.
    await sessionServices.pendingVerification;
    if (selectUserId(getState()) === null) {
      return;
    }
    sessionServices.pendingVerification ??= dispatch(endSessionIfInvalid()).finally(() => {
      sessionServices.pendingVerification = null;
    });
    await sessionServices.pendingVerification;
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
