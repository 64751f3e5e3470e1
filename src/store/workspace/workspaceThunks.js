import { documentsReceived } from '../documents/documentsSlice';
import { runOperation } from '../operations/runOperation';
import { enqueueOwnerWrite } from '../outbox/outboxThunks';
import { selectUserId } from '../session/sessionSlice';

/** `fields` may hold `availability`, `language` and `notificationPreferences`. */
export function updateCurrentUser(fields) {
  return (dispatch, getState) =>
    dispatch(enqueueOwnerWrite({ collectionPath: 'users', id: selectUserId(getState()), fields }));
}

/** The result is stored as a document, so that it is cached like one. */
export function fetchCapabilities() {
  return async (dispatch) => {
    const capabilities = await dispatch(runOperation('getDeploymentCapabilities'));
    dispatch(documentsReceived({ collectionPath: 'deployment', documents: [{ ...capabilities, id: 'capabilities' }] }));
  };
}
