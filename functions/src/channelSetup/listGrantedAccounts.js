import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { getDocument } from '../database/documents.js';
import { getChannelAccountRef } from '../database/references.js';
import { getGrantedAccounts } from './oauthRecords.js';

async function describeAccount({ firestore, workspaceRef }, { channelFields, needsPin = false }) {
  const { type, externalAccountId, displayName, accountLabel = null } = channelFields;
  const account = await getDocument(getChannelAccountRef(firestore, type, externalAccountId));
  const isInWorkspace = account?.workspaceId === workspaceRef.id;
  return {
    externalAccountId,
    displayName,
    accountLabel,
    needsPin,
    isInWorkspace,
    isInOtherWorkspace: account !== null && !isInWorkspace,
  };
}

export const listGrantedAccounts = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ grantId: documentIdSchema }),

  async handleRequest({ grantId }, context) {
    const accounts = await getGrantedAccounts(context, grantId);
    return { accounts: await Promise.all(accounts.map((account) => describeAccount(context, account))) };
  },
};
