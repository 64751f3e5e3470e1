import { decodeSnapshot } from '../database/documents.js';
import { recordDeliveryStatus } from './recordDeliveryStatus.js';

const BATCH_SIZE = 200;

/** The claim's holder stopped before or after calling the provider, so only the user can decide to resend. */
export function failExpiredSend(context, { conversationId, id: messageId }) {
  const report = { deliveryStatus: 'failed', failureReason: 'outcome-unknown' };
  return recordDeliveryStatus(context, { conversationId, messageId }, report);
}

export async function failExpiredSends(services) {
  const expiredMessages = await services.firestore
    .collectionGroup('messages')
    .where('leaseExpiresAt', '<=', new Date(services.getNow()))
    .limit(BATCH_SIZE)
    .get();

  await Promise.all(
    expiredMessages.docs.map((snapshot) => {
      const conversationRef = snapshot.ref.parent.parent;
      return failExpiredSend({ ...services, workspaceRef: conversationRef.parent.parent }, decodeSnapshot(snapshot));
    }),
  );
}
