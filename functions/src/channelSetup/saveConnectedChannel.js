import { MAX_CHANNEL_COUNT } from '@dostika/domain/administrationSchemas';
import { DEFAULT_CHANNEL_SETTINGS } from '@dostika/domain/channelSettings';
import { encodeFields } from '@dostika/domain/documentCodec';

import { commitWithRetry, updateIfUnchanged, upsertIfUnchanged } from '../database/commitWithRetry.js';
import { encodeWithUpdatedAt, getDocument } from '../database/documents.js';
import { createLookupId, getChannelAccountRef, getChannelRef, getChannelSecretRef } from '../database/references.js';
import { addJob } from '../jobs/addJob.js';
import { OperationError } from '../operations/OperationError.js';

const NEW_CHANNEL_FIELDS = {
  ...DEFAULT_CHANNEL_SETTINGS,
  businessAccountId: null,
  voiceCalling: false,
  groupPermissions: 'all',
};

/** Returns the snapshot of the account's lookup document, and throws when another workspace has the account. */
export async function getAvailableAccount({ firestore, workspaceRef }, { type, externalAccountId }) {
  const snapshot = await getChannelAccountRef(firestore, type, externalAccountId).get();
  if (snapshot.exists && snapshot.get('workspaceId') !== workspaceRef.id) {
    throw new OperationError('account-in-use', `Another workspace has ${type} externalAccountId ${externalAccountId}`);
  }
  return snapshot;
}

// An account that was connected before gets its channel back, with its settings and conversations.
async function addChannelWrite(batch, workspaceRef, channelFields) {
  const { type, externalAccountId, displayName, ...accountFields } = channelFields;
  const connectedFields = { ...accountFields, status: 'connected', errorReason: null };
  const channels = await workspaceRef.collection('channels').select('type', 'externalAccountId').get();
  const earlierChannel = channels.docs.find(
    (channel) => channel.get('type') === type && channel.get('externalAccountId') === externalAccountId,
  );
  if (earlierChannel) {
    updateIfUnchanged(batch, earlierChannel, encodeWithUpdatedAt(connectedFields));
    return earlierChannel.id;
  }
  if (channels.size >= MAX_CHANNEL_COUNT) {
    throw new OperationError('too-many-channels', `Workspace ${workspaceRef.id} has ${channels.size} channels`, {
      limit: MAX_CHANNEL_COUNT,
    });
  }
  const { timeZone } = await getDocument(workspaceRef);
  const channelRef = getChannelRef(workspaceRef, createLookupId(type, externalAccountId));
  batch.create(
    channelRef,
    encodeWithUpdatedAt({ ...NEW_CHANNEL_FIELDS, timeZone, ...channelFields, ...connectedFields }),
  );
  return channelRef.id;
}

/** Stores the channel, its encrypted `secret` and its lookup document in one commit. Returns `{ channelId }`. */
export function saveConnectedChannel(context, { channelFields, secret, tokenExpiresAt = null }) {
  const { firestore, workspaceRef } = context;
  const { type, businessAccountId = null, pageId = null } = channelFields;

  return commitWithRetry(firestore, async (batch) => {
    const accountSnapshot = await getAvailableAccount(context, channelFields);
    const channelId = await addChannelWrite(batch, workspaceRef, channelFields);
    const account = encodeFields({
      workspaceId: workspaceRef.id,
      channelId,
      businessAccountId,
      pageId,
      tokenExpiresAt,
    });
    upsertIfUnchanged(batch, accountSnapshot, account);
    if (secret) {
      batch.set(getChannelSecretRef(workspaceRef, channelId), secret);
    }
    if (type === 'whatsapp') {
      addJob(batch, context, 'templatesOutdated', { channelId });
    }
    return { channelId };
  });
}
