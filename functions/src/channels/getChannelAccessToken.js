import { getDocument } from '../database/documents.js';
import { getChannelSecretRef } from '../database/references.js';
import { ProviderError } from '../gateways/ProviderError.js';

export async function getChannelAccessToken({ workspaceRef, secretCipher }, channelId) {
  const channelSecret = await getDocument(getChannelSecretRef(workspaceRef, channelId));
  if (!channelSecret) {
    throw new ProviderError({
      outcome: 'rejected',
      reason: 'channel-unauthorized',
      message: `Channel ${channelId} has no access token`,
    });
  }
  return secretCipher.decryptSecret(channelSecret.encryptedAccessToken);
}
