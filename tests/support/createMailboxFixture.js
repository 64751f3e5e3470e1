import { composeMail } from '../../dev/fakes/mail/composeMail.js';
import { addTestChannel } from './addTestChannel.js';

/** Creates a workspace with an email channel, and the calls that reach its fake mailbox. */
export async function createMailboxFixture(backend, channelFields) {
  const fixture = await addTestChannel(await backend.createWorkspace(), { type: 'email', ...channelFields });
  const address = fixture.channel.externalAccountId;
  return {
    ...fixture,
    getSentMail: () => backend.fakeSmtp.getMails().findLast(({ headers }) => headers.from.includes(address)),
    async addToMailbox(fields, receivedAt) {
      const bytes = await composeMail({ from: 'derya@example.org', to: address, text: 'Hello', ...fields });
      backend.services.gateways.mail.controls.addMail(address, bytes, receivedAt);
    },
  };
}
