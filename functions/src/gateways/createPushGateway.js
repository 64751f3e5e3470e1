import { encodeFields } from '@dostika/domain/documentCodec';

import { commitWithRetry, upsertIfUnchanged } from '../database/commitWithRetry.js';
import { getUserRef, getWorkspaceRef } from '../database/references.js';
import { createRelayEntry } from './createRelayEntry.js';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_DEVICE_COUNT = 10;

// Returns false when this event is already stored.
function storeNotification(userRef, payload, isRelayed) {
  const fields = encodeFields({
    incomingCall: null,
    ...payload,
    isRelayed,
    isRead: false,
    expiresAt: payload.at + RETENTION_MS,
  });

  return commitWithRetry(userRef.firestore, async (batch) => {
    const snapshot = await userRef.collection('notifications').doc(payload.recordId).get();
    if (snapshot.get('eventId') === payload.eventId) {
      return false;
    }
    upsertIfUnchanged(batch, snapshot, fields);
    return true;
  });
}

// A phone whose session was revoked can no longer delete its own registration. A password reset revokes sessions in
// Firebase Authentication alone, and leaves `sessionVersion` unchanged.
async function listCurrentDevices(auth, userRef) {
  const [account, user, devices] = await Promise.all([
    auth.getUser(userRef.id),
    userRef.get(),
    userRef.collection('devices').get(),
  ]);
  const revokedAt = new Date(account.tokensValidAfterTime ?? 0).getTime();
  return devices.docs
    .filter((device) => device.get('sessionVersion') === user.get('sessionVersion'))
    .filter((device) => device.updateTime.toMillis() >= revokedAt)
    .sort((first, second) => second.updateTime.toMillis() - first.updateTime.toMillis())
    .slice(0, MAX_DEVICE_COUNT);
}

/** The server's side of PushGateway. `pushRelay` is null when the deployment has none. */
export function createPushGateway({ auth, firestore, logger, pushRelay, bundleId }) {
  async function relayToDevice(deviceSnapshot, payload) {
    const entry = createRelayEntry(deviceSnapshot.data(), payload, bundleId);
    try {
      if (entry && (await pushRelay.postNotification(entry)).isTokenUnregistered) {
        await deviceSnapshot.ref.delete();
      }
    } catch (error) {
      logger.warn(`The push for event ${payload.eventId} to user ${payload.userId} failed: ${error.message}`);
    }
  }

  /**
   * Stores `payload` for the user's running app and relays it to their closed ones. Returns false for a repeated
   * `eventId`. `payload` is `{ workspaceId, eventId, kind, recordId, route, title, body, at }`; with `incomingCall` it
   * rings instead of alerting.
   */
  async function sendPush(userId, payload) {
    const userRef = getUserRef(getWorkspaceRef(firestore, payload.workspaceId), userId);
    const devices = pushRelay ? await listCurrentDevices(auth, userRef) : [];
    const isNewEvent = await storeNotification(userRef, payload, devices.length > 0);
    if (isNewEvent) {
      await Promise.all(devices.map((device) => relayToDevice(device, { ...payload, userId })));
    }
    return isNewEvent;
  }

  return { send: sendPush };
}
