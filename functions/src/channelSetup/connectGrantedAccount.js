import { registrationPinSchema } from '@dostika/domain/channelSetup';
import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { OperationError } from '../operations/OperationError.js';
import { META_CONNECTORS } from './metaConnectors.js';
import { getGrantedAccounts, getGrantRef } from './oauthRecords.js';
import { throwSetupError } from './providerRequests.js';
import { getAvailableAccount, saveConnectedChannel } from './saveConnectedChannel.js';

/** The channel is stored only after Meta has accepted every step. After a refusal the grant can be used again. */
export const connectGrantedAccount = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({
    grantId: documentIdSchema,
    externalAccountId: documentIdSchema,
    pin: z.optional(registrationPinSchema),
  }),

  async handleRequest({ grantId, externalAccountId, pin }, context) {
    const accounts = await getGrantedAccounts(context, grantId);
    const account = accounts.find((candidate) => candidate.channelFields.externalAccountId === externalAccountId);
    if (!account) {
      throw new OperationError('not-found', `The grant has no externalAccountId ${externalAccountId}`);
    }
    const { channelFields, accessToken, tokenExpiresAt } = account;
    await getAvailableAccount(context, channelFields);
    await META_CONNECTORS[channelFields.type].subscribeAccount(context, account, pin).catch(throwSetupError);

    const secret = { encryptedAccessToken: context.secretCipher.encryptSecret(accessToken) };
    const result = await saveConnectedChannel(context, { channelFields, secret, tokenExpiresAt });
    await getGrantRef(context.firestore, grantId).delete();
    return result;
  },
};
