import { setChannelStatus } from '../channels/setChannelStatus.js';
import { getWorkspaceRef } from '../database/references.js';

const EXPIRED_ACCOUNT_LIMIT = 50;

/** Reports an expired token when it expires, rather than when an agent's reply fails. */
export async function failExpiredChannels({ firestore, getNow }) {
  const accounts = await firestore
    .collection('channelAccounts')
    .where('tokenExpiresAt', '<=', new Date(getNow()))
    .limit(EXPIRED_ACCOUNT_LIMIT)
    .get();

  for (const account of accounts.docs) {
    const { workspaceId, channelId } = account.data();
    await setChannelStatus(getWorkspaceRef(firestore, workspaceId), channelId, {
      status: 'error',
      errorReason: 'channel-unauthorized',
    });
    await account.ref.update({ tokenExpiresAt: null }, { lastUpdateTime: account.updateTime });
  }
}
