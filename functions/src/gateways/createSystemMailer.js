import { createTransport } from 'nodemailer';

const TIMEOUT_MS = 10000;

/** Sends the deployment's own mail. `smtpUrl` is a Nodemailer URL; without `?requireTLS=false` it needs TLS. */
export function createSystemMailer({ smtpUrl, from }) {
  return {
    // An invalid `smtpUrl` fails only the send. An error at creation would stop every function.
    async sendMail({ to, subject, text }) {
      const transport = createTransport({
        url: smtpUrl,
        requireTLS: new URL(smtpUrl).searchParams.get('requireTLS') !== 'false',
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      await transport.sendMail({ from, to, subject, text, headers: { 'Auto-Submitted': 'auto-generated' } });
    },
  };
}
