import { getWorkspaceRef } from '../database/references.js';

/** Returns `{ workspaceRef, channelId }` for each connected number of a WhatsApp Business account. */
export async function listBusinessAccountChannels(firestore, businessAccountId) {
  const { docs } = await firestore
    .collection('channelAccounts')
    .where('businessAccountId', '==', businessAccountId)
    .get();
  return docs.map((account) => ({
    workspaceRef: getWorkspaceRef(firestore, account.get('workspaceId')),
    channelId: account.get('channelId'),
  }));
}
