import { callOperation } from '../../services/firebase/callOperation';
import { RequestError } from '../../services/RequestError';
import { selectIsOnline } from '../device/deviceSlice';
import { verifySession } from '../session/sessionEndThunks';

export function assertOnline(state) {
  if (!selectIsOnline(state)) {
    throw new RequestError('offline');
  }
}

/** Calls a server operation and returns its result. Rejects with a RequestError, at once when offline. */
export function runOperation(operationName, input) {
  return async (dispatch, getState, { firebaseClient }) => {
    assertOnline(getState());
    try {
      return await callOperation(firebaseClient, operationName, input);
    } catch (error) {
      if (error.reason === 'session-revoked') {
        await dispatch(verifySession());
      }
      throw error;
    }
  };
}
