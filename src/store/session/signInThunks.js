import {
  authenticateWithPassword,
  authenticateWithToken,
  sendResetEmail,
} from '../../services/firebase/authentication';
import { runOperation } from '../operations/runOperation';
import { startSession } from './sessionThunks';

/** Returns `{ state, enrolmentUri? }`. */
export function fetchSignInState() {
  return runOperation('getSignInState');
}

export function signInWithPassword(credentials) {
  return async (dispatch, getState, { firebaseClient }) => {
    await authenticateWithPassword(firebaseClient, credentials);
    return dispatch(fetchSignInState());
  };
}

// With new `recoveryCodes`, the session starts only after `confirmRecoveryCodes`.
function verifySecondFactor(operationName, code) {
  return async (dispatch, getState, { firebaseClient }) => {
    const { customToken, recoveryCodes } = await dispatch(runOperation(operationName, { code }));
    const session = await authenticateWithToken(firebaseClient, customToken);
    if (!recoveryCodes) {
      await dispatch(startSession(session));
    }
    return { session, recoveryCodes };
  };
}

export function verifyTotpCode(code) {
  return verifySecondFactor('verifyTotpCode', code);
}

export function verifyRecoveryCode(code) {
  return verifySecondFactor('verifyRecoveryCode', code);
}

export function confirmRecoveryCodes(session) {
  return async (dispatch) => {
    await dispatch(runOperation('confirmRecoveryCodes'));
    await dispatch(startSession(session));
  };
}

export function requestPasswordReset({ email, language }) {
  return (dispatch, getState, { firebaseClient }) => sendResetEmail(firebaseClient, { email, language });
}
