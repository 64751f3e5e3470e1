import { writeOwnedDocument } from '../../services/firebase/writeOwnedDocument';
import { getNotificationsPath } from '../../services/notificationQueries';
import { documentsReceived } from '../documents/documentsSlice';
import { getWorkspace } from '../documents/documentThunks';
import { selectUserId } from '../session/sessionSlice';

/** A read marker is not typed text, so it skips the outbox. Firestore holds it while the app runs offline. */
export function markNotificationRead(notification) {
  return async (dispatch, getState, { firebaseClient, systemNotifications }) => {
    const collectionPath = getNotificationsPath(selectUserId(getState()));
    dispatch(documentsReceived({ collectionPath, documents: [{ ...notification, isRead: true }] }));
    await Promise.all([
      systemNotifications.removeNotification(notification.id),
      writeOwnedDocument(
        getWorkspace(getState(), firebaseClient),
        { collectionPath, id: notification.id },
        { isRead: true },
      ),
    ]);
  };
}

/** A token can change at any time, so this runs at every launch. */
export function registerDevice() {
  return async (dispatch, getState, { pushGateway, systemNotifications }) => {
    const pushToken = await systemNotifications.getPushToken();
    if (pushToken) {
      await pushGateway.register({ pushToken });
    }
  };
}
