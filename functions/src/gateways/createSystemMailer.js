import { createTransport } from 'nodemailer';

const TIMEOUT_MS = 10000;

/** Sends the deployment's own mail. `smtpUrl` is a Nodemailer URL; without `?requireTLS=false` it needs TLS. */
export function createSystemMailer({ smtpUrl, from }) {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: new URL(smtpUrl).searchParams.get('requireTLS') !== 'false',
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from, to, subject, text, headers: { 'Auto-Submitted': 'auto-generated' } });
    },
  };
}
