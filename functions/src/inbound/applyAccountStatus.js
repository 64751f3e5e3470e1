import { setChannelStatus } from '../channels/setChannelStatus.js';
import { getWorkspaceRef } from '../database/references.js';

export async function applyAccountStatus({ firestore }, { businessAccountId, channelStatus }) {
  const accounts = await firestore
    .collection('channelAccounts')
    .where('businessAccountId', '==', businessAccountId)
    .get();
  await Promise.all(
    accounts.docs.map((account) =>
      setChannelStatus(getWorkspaceRef(firestore, account.get('workspaceId')), account.get('channelId'), channelStatus),
    ),
  );
}
