import { createMailGateway } from '../../../functions/src/gateways/mail/createMailGateway.js';
import { createSmtpClient } from '../../../functions/src/gateways/mail/createSmtpClient.js';
import { createFakeImapClient } from './createFakeImapClient.js';

/** Whatever hosts an account names, mail goes to the local SMTP server without TLS and comes from a fake mailbox. */
export function createDevMailGateway(smtpUrl) {
  const { hostname: address, port } = new URL(smtpUrl);
  const smtpClient = createSmtpClient({ resolveEndpoint: () => ({ address, port: Number(port), security: 'none' }) });
  const imapClient = createFakeImapClient();
  return { ...createMailGateway({ smtpClient, imapClient }), controls: imapClient.controls };
}
