import { ProviderError } from '../ProviderError.js';
import { createImapClient } from './createImapClient.js';
import { createSmtpClient } from './createSmtpClient.js';

async function findFailureReason(attempt) {
  try {
    await attempt;
    return null;
  } catch (error) {
    if (error instanceof ProviderError) {
      return error.reason;
    }
    throw error;
  }
}

/** Reaches a business's own mail servers. `account` matches `mailAccountSchema`. */
export function createMailGateway({ smtpClient = createSmtpClient(), imapClient = createImapClient() } = {}) {
  return {
    sendMail: smtpClient.sendMail,
    openInbox: imapClient.openInbox,

    /**
     * Logs in to both servers and sends nothing. Returns `{ smtpFailure, imapFailure }`. Each is null, or the reason
     * `mail-host-not-public`, `mail-tls-failed`, `channel-unauthorized` or `provider-unavailable`.
     */
    async verifyAccount(account) {
      const [smtpFailure, imapFailure] = await Promise.all([
        findFailureReason(smtpClient.verifyLogin(account)),
        findFailureReason(imapClient.openInbox(account).then((inbox) => inbox.closeInbox())),
      ]);
      return { smtpFailure, imapFailure };
    },
  };
}
