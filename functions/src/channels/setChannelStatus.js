import { encodeWithUpdatedAt } from '../database/documents.js';
import { getChannelRef } from '../database/references.js';

export async function setChannelStatus(workspaceRef, channelId, { status, errorReason }) {
  await getChannelRef(workspaceRef, channelId).update(encodeWithUpdatedAt({ status, errorReason }));
}
