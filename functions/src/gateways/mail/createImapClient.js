import { createConnectionError } from './createConnectionError.js';
import { MAIL_TIMEOUTS } from './mailTimeouts.js';
import { resolvePublicEndpoint } from './resolvePublicEndpoint.js';

const BY_UID = { uid: true };

function createInbox(client) {
  return {
    uidValidity: String(client.mailbox.uidValidity),
    uidNext: client.mailbox.uidNext,

    /** `search` is `{ uid: range }` or `{ since: Date }`. Returns each mail's `{ uid, size, receivedAt }`. */
    async listMails(search) {
      const fields = { uid: true, size: true, internalDate: true };
      const mails = client.mailbox.exists > 0 ? await client.fetchAll(search, fields, BY_UID) : [];
      return mails.map(({ uid, size, internalDate }) => ({ uid, size, receivedAt: new Date(internalDate).getTime() }));
    },

    /** Returns up to `maxBytes` of the mail's source, or null when it was deleted in the meantime. */
    async readMail(uid, maxBytes) {
      const mail = await client.fetchOne(String(uid), { source: { maxLength: maxBytes } }, BY_UID);
      return mail?.source ?? null;
    },

    closeInbox: () => client.logout().catch(() => client.close()),
  };
}

/** An endpoint's optional `tlsOptions` go to `tls.connect`, for example to trust a further certificate authority. */
export function createImapClient({ resolveEndpoint = resolvePublicEndpoint } = {}) {
  return {
    /** Opens the inbox read-only, so that no mail is marked as seen. A failure is a ProviderError. */
    async openInbox({ imapHost, imapPort, username, password }) {
      const { address, port, servername, security, tlsOptions } = await resolveEndpoint({
        host: imapHost,
        port: imapPort,
      });
      // Only polling and account setup need this large library, so the other functions start without it.
      const { ImapFlow } = await import('imapflow');
      const client = new ImapFlow({
        ...MAIL_TIMEOUTS,
        host: address,
        port,
        servername,
        secure: security === 'tls',
        doSTARTTLS: security === 'starttls',
        tls: tlsOptions,
        auth: { user: username, pass: password },
        disableAutoIdle: true,
        logger: false,
      });
      // Closing rejects the running command. Without a listener, the event would end the process.
      client.on('error', () => client.close());
      try {
        await client.connect();
        await client.mailboxOpen('INBOX', { readOnly: true });
        return createInbox(client);
      } catch (error) {
        client.close();
        throw createConnectionError(imapHost, error);
      }
    },
  };
}
