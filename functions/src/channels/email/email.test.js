import { composeMail } from '../../../../dev/fakes/mail/composeMail.js';
import { createFakeMailAccount, REFUSED_MAIL_PASSWORD } from '../../../../dev/fakes/mail/fakeMailAccounts.js';
import { addTestChannel } from '../../../../tests/support/addTestChannel.js';
import { setUpBackend } from '../../../../tests/support/setUpBackend.js';
import { storeFile } from '../../attachments/attachmentStore.js';
import { getChannelSecretRef } from '../../database/references.js';
import { createConnectionError } from '../../gateways/mail/createConnectionError.js';
import { runScheduledTasks } from '../../jobs/runScheduledTasks.js';
import { createMailSecret } from './mailSecrets.js';
import { pollMailbox } from './pollMailboxes.js';

const backend = setUpBackend();
const FIRST_MAIL = { messageId: '<first@example.org>', subject: 'Rechnung' };
const REPLY_EMAIL = { to: 'derya@example.org', cc: [], subject: 'Re: Rechnung', html: 'On its way' };

async function createFixture(channelFields) {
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

test('a polled mail gets a threaded reply with a signature', async () => {
  const { addToMailbox, sendReply, getSentMail } = await createFixture({ signature: 'Kumsal <Store>' });
  await addToMailbox(FIRST_MAIL);
  await runScheduledTasks(backend.services);

  const reply = await sendReply({
    email: { ...REPLY_EMAIL, cc: ['cem@example.org'], html: '<b onclick="x()">On its way</b>' },
  });

  expect(getSentMail()).toMatchObject({
    recipients: ['derya@example.org', 'cem@example.org'],
    subject: 'Re: Rechnung',
    text: 'On its way\n\n-- \nKumsal <Store>',
    html: '<div dir="auto"><b>On its way</b><br><br>-- <br>Kumsal &lt;Store&gt;</div>',
    headers: { 'message-id': reply.externalId, 'in-reply-to': FIRST_MAIL.messageId, references: FIRST_MAIL.messageId },
  });
});

describe('polling', () => {
  test('a poll is skipped while another holds the mailbox', async () => {
    const { context } = await createFixture();
    const { openInbox } = context.gateways.mail;
    let hasSecondPollRun;
    jest.spyOn(context.gateways.mail, 'openInbox').mockImplementationOnce(async (account) => {
      hasSecondPollRun = await pollMailbox(context);
      return openInbox(account);
    });

    await pollMailbox(context);

    expect(hasSecondPollRun).toBe(false);
  });

  test('a changed UIDVALIDITY neither loses nor repeats a mail', async () => {
    const { context, channel, addToMailbox, listDocuments } = await createFixture();
    await addToMailbox();
    await pollMailbox(context);
    await addToMailbox();
    backend.services.gateways.mail.controls.changeUidValidity(channel.externalAccountId);

    await pollMailbox(context);

    expect(await listDocuments('conversations')).toMatchObject([{ unread: 1 }, { unread: 1 }]);
  });

  test('mail from before the channel was connected is not imported', async () => {
    const { context, addToMailbox, listDocuments } = await createFixture();
    await addToMailbox({}, Date.now() - 60 * 60 * 1000);

    await pollMailbox(context);

    expect(await listDocuments('conversations')).toEqual([]);
  });

  test('a mail that failed to store is imported by the next poll', async () => {
    const { context, addToMailbox, listDocuments } = await createFixture();
    await addToMailbox();
    const getAll = context.firestore.getAll.bind(context.firestore);
    const spy = jest
      .spyOn(context.firestore, 'getAll')
      .mockImplementation((...refs) =>
        refs[0].parent.id === 'externalMessages' ? Promise.reject(new Error('Unavailable')) : getAll(...refs),
      );
    await expect(pollMailbox(context)).rejects.toThrow('Unavailable');
    spy.mockRestore();

    await pollMailbox(context);

    expect(await listDocuments('conversations')).toHaveLength(1);
  });

  async function pollUnreachableMailbox({ offlineMinutes }) {
    const { context, channel, readDocument } = await createFixture();
    const error = createConnectionError('imap.example.org', { code: 'ENOTFOUND' });
    jest.spyOn(context.gateways.mail, 'openInbox').mockRejectedValueOnce(error);
    await Promise.allSettled([pollMailbox({ ...context, getNow: () => Date.now() + offlineMinutes * 60000 })]);
    return readDocument(`channels/${channel.id}`);
  }

  test('a server that is unreachable for 5 minutes leaves the channel connected', async () => {
    expect(await pollUnreachableMailbox({ offlineMinutes: 5 })).toMatchObject({ status: 'connected' });
  });

  test('a server that is unreachable for 31 minutes puts the channel in error', async () => {
    expect(await pollUnreachableMailbox({ offlineMinutes: 31 })).toMatchObject({
      status: 'error',
      errorReason: 'mail-unreachable',
    });
  });

  test('a refused login puts the channel in error', async () => {
    const { context, channel, workspaceRef, readDocument } = await createFixture();
    const account = { ...createFakeMailAccount(channel.externalAccountId), password: REFUSED_MAIL_PASSWORD };
    await getChannelSecretRef(workspaceRef, channel.id).set(createMailSecret(context.secretCipher, account));

    await pollMailbox(context);

    expect(await readDocument(`channels/${channel.id}`)).toMatchObject({
      status: 'error',
      errorReason: 'channel-unauthorized',
    });
  });
});

describe('threads', () => {
  test('a mail with an unknown parent joins the thread of a known reference', async () => {
    const { receiveMessage } = await createFixture();
    const { conversationId } = await receiveMessage({ mail: FIRST_MAIL });

    const ids = await receiveMessage({
      mail: { inReplyTo: '<unknown@example.org>', references: FIRST_MAIL.messageId },
    });

    expect(ids.conversationId).toBe(conversationId);
  });

  test('two customers who answer the same newsletter stay apart', async () => {
    const { receiveMessage, listDocuments } = await createFixture();
    const mail = { subject: 'Re: Sale', inReplyTo: '<newsletter@shop.example>' };

    await receiveMessage({ mail });
    await receiveMessage({ mail, email: 'cem@example.org' });

    expect(await listDocuments('conversations')).toHaveLength(2);
  });

  test("a reply uses the customer's latest subject", async () => {
    const { receiveMessage, sendReply, getSentMail } = await createFixture();
    await receiveMessage({ mail: FIRST_MAIL });
    await receiveMessage({ mail: { subject: 'AW: Neue Bestellung', inReplyTo: FIRST_MAIL.messageId } });

    await sendReply();

    expect(getSentMail().subject).toBe('Re: Neue Bestellung');
  });

  test.each([
    ['List-Id', '<support.shop.example>', 'cem@example.org'],
    ['Auto-Submitted', 'auto-generated', 'cem@example.org'],
    ['Auto-Submitted', 'auto-replied', 'derya@example.org'],
  ])("after a colleague's mail with %s: %s, the recipient is %s", async (name, value, expectedAddress) => {
    const { receiveMessage, readConversation } = await createFixture();
    await receiveMessage({ mail: FIRST_MAIL });

    await receiveMessage({
      email: 'cem@example.org',
      mail: { inReplyTo: FIRST_MAIL.messageId, headers: { [name]: value } },
    });

    expect((await readConversation()).recipientAddress).toBe(expectedAddress);
  });

  test('a reply contains no internal note', async () => {
    const { receiveMessage, addNote, sendReply, getSentMail } = await createFixture();
    await receiveMessage();
    await addNote('discount limit 15%');

    await sendReply();

    expect(JSON.stringify(getSentMail())).not.toContain('discount');
  });

  test('a web form mail belongs to its Reply-To', async () => {
    const { receiveMessage, readConversation } = await createFixture();

    await receiveMessage({ email: 'form@shop.example', mail: { replyTo: 'Derya <Derya@example.org>' } });

    expect(await readConversation()).toMatchObject({ contactName: 'Derya', recipientAddress: 'derya@example.org' });
  });

  test('a mail joins the contact with its address', async () => {
    const { receiveMessage, readConversation, runOperationAs, agent } = await createFixture();
    const { contactId } = await runOperationAs(agent, 'createContact', {
      name: 'D. Koç',
      emails: ['derya@example.org'],
    });

    await receiveMessage();

    expect((await readConversation()).contactId).toBe(contactId);
  });

  test('a mail without a sender is kept', async () => {
    const { receiveMessage, listThread } = await createFixture();

    await receiveMessage({ mail: { from: undefined } });

    expect(await listThread()).toMatchObject([{ body: 'Where is my order?' }]);
  });

  test('the answer to a new email joins its conversation', async () => {
    const { runOperationAs, agent, channel, sendReply, receiveMessage } = await createFixture();
    const input = { requestId: 'r1', channelId: channel.id, to: 'derya@example.org', subject: 'Offer' };
    const { conversationId } = await runOperationAs(agent, 'startEmailConversation', input);
    const { externalId } = await sendReply();

    expect(await receiveMessage({ mail: { inReplyTo: externalId } })).toMatchObject({ conversationId });
  });
});

describe('files', () => {
  test('the HTML embeds an inline image', async () => {
    const { receiveMessage, runOperationAs, agent } = await createFixture();
    const attachments = [{ cid: 'logo@example.org', filename: 'logo.png', content: 'PNG' }];
    const ids = await receiveMessage({ mail: { html: '<img src="cid:logo@example.org">', attachments } });

    expect(await runOperationAs(agent, 'getEmailHtml', ids)).toMatchObject({
      html: '<img src="data:image/png;base64,UE5H" />',
      hasRemoteImages: false,
    });
  });

  test('a reply carries its attachment', async () => {
    const { receiveMessage, context, sendReply, getSentMail } = await createFixture();
    await receiveMessage();
    await storeFile(context, {
      id: 'invoice',
      bytes: Buffer.from('%PDF'),
      mime: 'application/pdf',
      name: 'Fatura ş.pdf',
    });

    await sendReply({ attachments: [{ id: 'invoice' }] });

    expect(getSentMail().attachments).toEqual([{ name: 'Fatura ş.pdf', mime: 'application/pdf', size: 4 }]);
  });
});

describe('failures', () => {
  async function receiveReport({ action, recipient }) {
    const fixture = await createFixture();
    await fixture.receiveMessage();
    const reply = await fixture.sendReply({ email: { ...REPLY_EMAIL, cc: ['cem@example.org'] } });
    const attachments = [
      { contentType: 'message/delivery-status', content: `Final-Recipient: rfc822; ${recipient}\nAction: ${action}\n` },
      { contentType: 'text/rfc822-headers', content: `Message-ID: ${reply.externalId}\n` },
    ];
    await fixture.receiveMessage({ email: 'mailer-daemon@mx.example', mail: { attachments } });
    return fixture;
  }

  test.each([
    ['failed', 'derya@example.org', 'failed'],
    ['delayed', 'derya@example.org', 'sent'],
    ['failed', 'cem@example.org', 'sent'],
  ])('a report of %s for %s leaves the reply %s', async (action, recipient, deliveryStatus) => {
    const { listThread } = await receiveReport({ action, recipient });

    expect(await listThread()).toMatchObject([{}, { deliveryStatus }, { email: { isDeliveryReport: true } }]);
  });

  test('a bounce does not become the recipient', async () => {
    const { readConversation } = await receiveReport({ action: 'failed', recipient: 'derya@example.org' });

    expect((await readConversation()).recipientAddress).toBe('derya@example.org');
  });

  test('a permanently refused recipient fails the reply', async () => {
    const { receiveMessage, sendReply } = await createFixture();
    await receiveMessage({ email: 'unknown@example.org' });

    expect(await sendReply()).toMatchObject({ deliveryStatus: 'failed', failureReason: 'mail-undeliverable' });
  });

  test('a temporarily refused recipient lets the outbox try again', async () => {
    const { receiveMessage, sendReply } = await createFixture();
    await receiveMessage({ email: 'busy@example.org' });

    await expect(sendReply()).rejects.toMatchObject({ details: { reason: 'provider-unavailable' } });
  });

  test('a line break in the subject adds no header', async () => {
    const { receiveMessage, sendReply, getSentMail } = await createFixture();
    await receiveMessage();

    await sendReply({ email: { ...REPLY_EMAIL, subject: 'Hi\r\nBcc: cem@example.org' } });

    expect(getSentMail()).toMatchObject({ recipients: ['derya@example.org'], subject: 'Hi Bcc: cem@example.org' });
  });
});
