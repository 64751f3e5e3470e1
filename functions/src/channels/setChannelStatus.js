import { commitWithRetry, updateIfUnchanged } from '../database/commitWithRetry.js';
import { encodeWithUpdatedAt } from '../database/documents.js';
import { getChannelRef } from '../database/references.js';
import { addJob } from '../jobs/addJob.js';

/** Records what a provider reported, and notifies the admins once of each new `errorReason`. */
export async function setChannelStatus(workspaceRef, channelId, { status, errorReason }) {
  const { firestore } = workspaceRef;

  await commitWithRetry(firestore, async (batch) => {
    const snapshot = await getChannelRef(workspaceRef, channelId).get();
    const isDisconnectedByAdmin = snapshot.get('status') === 'disconnected' && !snapshot.get('errorReason');
    if (isDisconnectedByAdmin) {
      return;
    }
    updateIfUnchanged(batch, snapshot, encodeWithUpdatedAt({ status, errorReason }));
    if (errorReason && errorReason !== snapshot.get('errorReason')) {
      addJob(batch, { firestore, workspaceRef, getNow: Date.now }, 'channelFailed', { channelId });
    }
  });
}

/** Sets the status `error` when `error` says that the provider refused the channel's credentials. */
export async function recordRefusedToken(workspaceRef, channelId, error) {
  if (error.reason === 'channel-unauthorized') {
    await setChannelStatus(workspaceRef, channelId, { status: 'error', errorReason: error.reason });
  }
}
