import { ProviderError } from '../../../functions/src/gateways/ProviderError.js';
import { REFUSED_MAIL_PASSWORD } from './fakeMailAccounts.js';

function searchMails(mails, { uid: range, since }) {
  if (since) {
    return mails.filter(({ receivedAt }) => receivedAt >= since.getTime());
  }
  // In IMAP, the range `n:*` always includes the newest mail.
  return mails.filter((mail) => mail.uid >= parseInt(range, 10) || mail === mails.at(-1));
}

/** Keeps one inbox per address, in the memory of this process. */
export function createFakeImapClient() {
  const inboxesByAddress = new Map();

  function getInbox(address) {
    if (!inboxesByAddress.has(address)) {
      inboxesByAddress.set(address, { uidValidity: 1, uidNext: 100, mails: [] });
    }
    return inboxesByAddress.get(address);
  }

  return {
    async openInbox({ address, password }) {
      if (password === REFUSED_MAIL_PASSWORD) {
        throw new ProviderError({ outcome: 'rejected', reason: 'channel-unauthorized', message: 'Login refused' });
      }
      const { uidValidity, uidNext, mails } = getInbox(address);
      return {
        uidValidity: String(uidValidity),
        uidNext,
        listMails: async (search) =>
          searchMails(mails, search).map(({ uid, bytes, receivedAt }) => ({ uid, size: bytes.length, receivedAt })),
        readMail: async (uid, maxBytes) => mails.find((mail) => mail.uid === uid).bytes.subarray(0, maxBytes),
        closeInbox: async () => undefined,
      };
    },

    controls: {
      addMail(address, bytes, receivedAt = Date.now()) {
        const inbox = getInbox(address);
        inbox.mails.push({ uid: inbox.uidNext, bytes, receivedAt });
        inbox.uidNext += 1;
      },

      /** Renumbers the mails from 1, as a server does after a migration. */
      changeUidValidity(address) {
        const { uidValidity, mails } = getInbox(address);
        inboxesByAddress.set(address, {
          uidValidity: uidValidity + 1,
          uidNext: mails.length + 1,
          mails: mails.map((mail, index) => ({ ...mail, uid: index + 1 })),
        });
      },
    },
  };
}
