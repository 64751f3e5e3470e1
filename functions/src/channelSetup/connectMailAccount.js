import { mailAccountSchema } from '@dostika/domain/channelSettings';

import { createMailSecret } from '../channels/email/mailSecrets.js';
import { OperationError } from '../operations/OperationError.js';
import { getAvailableAccount, saveConnectedChannel } from './saveConnectedChannel.js';

/** Also replaces the settings of an address that is already connected. */
export const connectMailAccount = {
  minimumRole: 'admin',
  inputSchema: mailAccountSchema,

  async handleRequest(account, context) {
    const { password, ...mailSettings } = account;
    const channelFields = {
      type: 'email',
      externalAccountId: account.address,
      displayName: account.address,
      mailSettings,
    };
    await getAvailableAccount(context, channelFields);

    const { smtpFailure, imapFailure } = await context.gateways.mail.verifyAccount(account);
    if (smtpFailure || imapFailure) {
      throw new OperationError(
        'mail-test-failed',
        `The account has smtpFailure ${smtpFailure} and imapFailure ${imapFailure}`,
        {
          smtpFailure,
          imapFailure,
        },
      );
    }
    return saveConnectedChannel(context, { channelFields, secret: createMailSecret(context.secretCipher, account) });
  },
};
