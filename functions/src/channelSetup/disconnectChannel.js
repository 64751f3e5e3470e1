import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { getChannelAccessToken } from '../channels/getChannelAccessToken.js';
import { getRequiredChannel } from '../channels/requiredChannels.js';
import { encodeWithUpdatedAt } from '../database/documents.js';
import { getChannelAccountRef, getChannelRef, getChannelSecretRef } from '../database/references.js';
import { ProviderError } from '../gateways/ProviderError.js';
import { META_CONNECTORS } from './metaConnectors.js';
import { sendCallingSettings } from './sendCallingSettings.js';

async function unsubscribeUnlessShared({ firestore, gateways }, { channel, accessToken, accountRef }) {
  const { subscriptionField } = META_CONNECTORS[channel.type];
  const subscriptionId = channel[subscriptionField] ?? channel.externalAccountId;
  const accounts = await firestore.collection('channelAccounts').where(subscriptionField, '==', subscriptionId).get();
  if (accounts.docs.every(({ id }) => id === accountRef.id)) {
    await gateways.graphApi.sendRequest({
      method: 'DELETE',
      pathSegments: [subscriptionId, 'subscribed_apps'],
      accessToken,
    });
  }
}

// An expired token or an outage must not keep an admin from disconnecting. Webhooks of an unknown account are ignored.
async function releaseMetaAccount(context, channel, accountRef) {
  try {
    const accessToken = await getChannelAccessToken(context, channel.id);
    if (channel.voiceCalling) {
      await sendCallingSettings(context, { channel, accessToken, isEnabled: false });
    }
    await unsubscribeUnlessShared(context, { channel, accessToken, accountRef });
  } catch (error) {
    if (!(error instanceof ProviderError)) {
      throw error;
    }
    context.logger.warn(`Channel ${channel.id} was not released at Meta: ${error.message}`);
  }
}

/** Deletes the credentials and frees the account. The channel, its settings and its conversations stay. */
export const disconnectChannel = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ channelId: documentIdSchema }),

  async handleRequest({ channelId }, context) {
    const { firestore, workspaceRef } = context;
    const channel = await getRequiredChannel(context, channelId);
    const accountRef = getChannelAccountRef(firestore, channel.type, channel.externalAccountId);
    if (channel.type in META_CONNECTORS) {
      await releaseMetaAccount(context, channel, accountRef);
    }

    await firestore.runTransaction(async (transaction) => {
      // After an earlier disconnection, another workspace may have connected the account.
      if ((await transaction.get(accountRef)).get('workspaceId') === workspaceRef.id) {
        transaction.delete(accountRef);
      }
      transaction.delete(getChannelSecretRef(workspaceRef, channelId));
      transaction.update(
        getChannelRef(workspaceRef, channelId),
        encodeWithUpdatedAt({ status: 'disconnected', errorReason: null, voiceCalling: false }),
      );
    });
  },
};
