import { getDocument } from '../../database/documents.js';
import { getChannelSecretRef } from '../../database/references.js';
import { ProviderError } from '../../gateways/ProviderError.js';

/** Returns the `channelSecrets` document of an email channel. `account` matches `mailAccountSchema`. */
export function createMailSecret(secretCipher, account) {
  return { encryptedMailAccount: secretCipher.encryptSecret(JSON.stringify(account)) };
}

export async function getMailAccount({ workspaceRef, secretCipher }, channelId) {
  const channelSecret = await getDocument(getChannelSecretRef(workspaceRef, channelId));
  if (!channelSecret?.encryptedMailAccount) {
    throw new ProviderError({
      outcome: 'rejected',
      reason: 'channel-unauthorized',
      message: `Channel ${channelId} has no mail account`,
    });
  }
  return JSON.parse(secretCipher.decryptSecret(channelSecret.encryptedMailAccount));
}
