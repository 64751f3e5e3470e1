import MailComposer from 'nodemailer/lib/mail-composer';
import SMTPConnection from 'nodemailer/lib/smtp-connection';

import { ProviderError, RETRYABLE_FAILURE, UNKNOWN_OUTCOME } from '../ProviderError.js';
import { createConnectionError } from './createConnectionError.js';
import { MAIL_TIMEOUTS } from './mailTimeouts.js';
import { resolvePublicEndpoint } from './resolvePublicEndpoint.js';

const UNREACHABLE_RECIPIENT = { outcome: 'rejected', reason: 'mail-undeliverable' };

// The connection reports a socket failure as an event and a refusal through the callback.
function runCommand(connection, startCommand) {
  return new Promise((resolve, reject) => {
    connection.on('error', reject);
    startCommand((error, result) => (error ? reject(error) : resolve(result)));
  });
}

function classifySendError({ responseCode, command }) {
  if (command === 'CONN') {
    return UNKNOWN_OUTCOME;
  }
  if (responseCode < 500) {
    return RETRYABLE_FAILURE;
  }
  return command === 'RCPT TO' ? UNREACHABLE_RECIPIENT : { outcome: 'rejected', reason: 'provider-rejected' };
}

/** Every failure is a ProviderError. */
export function createSmtpClient({ resolveEndpoint = resolvePublicEndpoint } = {}) {
  async function openConnection({ smtpHost, smtpPort, username, password }) {
    const { address, port, servername, security } = await resolveEndpoint({ host: smtpHost, port: smtpPort });
    const connection = new SMTPConnection({
      ...MAIL_TIMEOUTS,
      host: address,
      port,
      servername,
      secure: security === 'tls',
      requireTLS: security === 'starttls',
    });
    try {
      await runCommand(connection, (callback) => connection.connect(callback));
      await runCommand(connection, (callback) => connection.login({ user: username, pass: password }, callback));
      return connection;
    } catch (error) {
      connection.close();
      throw createConnectionError(smtpHost, error);
    }
  }

  return {
    async verifyLogin(account) {
      (await openConnection(account)).quit();
    },

    /** `mail` has Nodemailer's message fields. Returns the `rejectedRecipients` of a mail that others accepted. */
    async sendMail(account, mail) {
      const mimeMessage = new MailComposer({ ...mail, disableFileAccess: true, disableUrlAccess: true }).compile();
      const bytes = await mimeMessage.build();
      const connection = await openConnection(account);
      try {
        const { rejected } = await runCommand(connection, (callback) =>
          connection.send(mimeMessage.getEnvelope(), bytes, callback),
        );
        connection.quit();
        return { rejectedRecipients: rejected };
      } catch (error) {
        connection.close();
        throw new ProviderError({
          ...classifySendError(error),
          message: `SMTP command ${error.command} failed with code ${error.responseCode ?? error.code}`,
        });
      }
    },
  };
}
