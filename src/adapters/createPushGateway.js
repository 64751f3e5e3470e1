import { Platform } from 'react-native';

import { callOperation } from '../services/firebase/callOperation';
import { subscribeToQuery } from '../services/firebase/firestoreReads';
import { writeOwnedDocument } from '../services/firebase/writeOwnedDocument';
import { createNotificationsQuery } from '../services/notificationQueries';
import { readStoredSession } from '../services/storage/storedSession';

const DEVICE_ID_KEY = 'deviceId';
const RESUBSCRIBE_DELAY_MS = 15000;

/** The phone's side of PushGateway, for the signed-in user. */
export function createPushGateway({ firebaseClient, keyValueStorage, generateId }) {
  let deviceIdPromise;

  async function loadDeviceId() {
    const deviceId = (await keyValueStorage.getItem(DEVICE_ID_KEY)) ?? generateId();
    await keyValueStorage.setItem(DEVICE_ID_KEY, deviceId);
    return deviceId;
  }

  async function loadIdentity() {
    deviceIdPromise ??= loadDeviceId();
    const [session, deviceId] = await Promise.all([readStoredSession(keyValueStorage), deviceIdPromise]);
    const workspace = { firestore: firebaseClient.firestore, workspaceId: session?.workspaceId };
    return {
      ...session,
      workspace,
      deviceId,
      deviceKey: { collectionPath: `users/${session?.userId}/devices`, id: deviceId },
    };
  }

  /** `token` is `{ pushToken }` or, on iOS, `{ voipToken }`. */
  async function registerToken(token) {
    const { workspace, deviceKey, deviceId, sessionVersion } = await loadIdentity();
    await writeOwnedDocument(workspace, deviceKey, { ...token, deviceId, sessionVersion, platform: Platform.OS });
    await callOperation(firebaseClient, 'claimDevice', { deviceId });
  }

  async function unregisterDevice() {
    const { workspace, deviceKey } = await loadIdentity();
    await writeOwnedDocument(workspace, deviceKey, null);
  }

  /** Calls `handler(payload)` for each push that is sent from now on. Returns the function that stops it. */
  function subscribeToPushes(handler) {
    const seenEventIds = new Set();
    let hasInitialResult = false;
    let isStopped = false;
    let unsubscribe;

    function handleResult({ documents, isFromServer }) {
      const newPayloads = documents.filter(({ eventId }) => !seenEventIds.has(eventId));
      newPayloads.forEach(({ eventId }) => seenEventIds.add(eventId));
      if (hasInitialResult) {
        newPayloads.reverse().forEach((payload) => handler(payload));
      }
      hasInitialResult ||= isFromServer;
    }

    async function startListener() {
      const { workspace, userId } = await loadIdentity();
      if (userId && !isStopped) {
        unsubscribe = subscribeToQuery(workspace, createNotificationsQuery(userId), {
          onResult: handleResult,
          onError: () => setTimeout(startListener, RESUBSCRIBE_DELAY_MS),
        });
      }
    }

    startListener();
    return () => {
      isStopped = true;
      unsubscribe?.();
    };
  }

  return { register: registerToken, unregister: unregisterDevice, onReceive: subscribeToPushes };
}
