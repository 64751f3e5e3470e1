import { FieldValue } from 'firebase-admin/firestore';

import { createPushGateway } from '../../functions/src/gateways/createPushGateway.js';

// Each function runs in its own process, so the record is kept in Firestore.
const RECORD_COLLECTION = 'recordedPushes';

/** Records each send, and emits it to the running app as a deployment without a relay does. */
export function createFakePushGateway({ firestore, logger }) {
  const gateway = createPushGateway({ firestore, logger, pushRelay: null });

  async function sendPush(userId, payload) {
    const isNewEvent = await gateway.send(userId, payload);
    if (isNewEvent) {
      await firestore.collection(RECORD_COLLECTION).add({ userId, payload, sentAt: FieldValue.serverTimestamp() });
    }
    return isNewEvent;
  }

  return { send: sendPush };
}

/** Without `workspaceId`, lists the pushes of every workspace. */
export async function listRecordedPushes(firestore, workspaceId) {
  const query = firestore.collection(RECORD_COLLECTION).orderBy('sentAt');
  const records = await (workspaceId ? query.where('payload.workspaceId', '==', workspaceId) : query).get();
  return records.docs.map((record) => ({ userId: record.get('userId'), payload: record.get('payload') }));
}
