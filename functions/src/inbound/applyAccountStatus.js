import { listBusinessAccountChannels } from '../channels/listBusinessAccountChannels.js';
import { setChannelStatus } from '../channels/setChannelStatus.js';

export async function applyAccountStatus({ firestore }, { businessAccountId, channelStatus }) {
  const channels = await listBusinessAccountChannels(firestore, businessAccountId);
  await Promise.all(
    channels.map(({ workspaceRef, channelId }) => setChannelStatus(workspaceRef, channelId, channelStatus)),
  );
}
