import { createMailboxFixture } from '../../../../tests/support/createMailboxFixture.js';
import { setUpBackend } from '../../../../tests/support/setUpBackend.js';
import { storeFile } from '../../attachments/attachmentStore.js';
import { runScheduledTasks } from '../../jobs/runScheduledTasks.js';

const backend = setUpBackend();
const FIRST_MAIL = { messageId: '<first@example.org>', subject: 'Rechnung' };
const REPLY_EMAIL = { to: 'derya@example.org', cc: [], subject: 'Re: Rechnung', html: 'On its way' };

test('a polled mail gets a threaded reply with a signature', async () => {
  const { addToMailbox, sendReply, getSentMail } = await createMailboxFixture(backend, { signature: 'Kumsal <Store>' });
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

describe('threads', () => {
  test('a mail with an unknown parent joins the thread of a known reference', async () => {
    const { receiveMessage } = await createMailboxFixture(backend);
    const { conversationId } = await receiveMessage({ mail: FIRST_MAIL });

    const ids = await receiveMessage({
      mail: { inReplyTo: '<unknown@example.org>', references: FIRST_MAIL.messageId },
    });

    expect(ids.conversationId).toBe(conversationId);
  });

  test('two customers who answer the same newsletter stay apart', async () => {
    const { receiveMessage, listDocuments } = await createMailboxFixture(backend);
    const mail = { subject: 'Re: Sale', inReplyTo: '<newsletter@shop.example>' };

    await receiveMessage({ mail });
    await receiveMessage({ mail, email: 'cem@example.org' });

    expect(await listDocuments('conversations')).toHaveLength(2);
  });

  test("a reply uses the customer's latest subject", async () => {
    const { receiveMessage, sendReply, getSentMail } = await createMailboxFixture(backend);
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
    const { receiveMessage, readConversation } = await createMailboxFixture(backend);
    await receiveMessage({ mail: FIRST_MAIL });

    await receiveMessage({
      email: 'cem@example.org',
      mail: { inReplyTo: FIRST_MAIL.messageId, headers: { [name]: value } },
    });

    expect((await readConversation()).recipientAddress).toBe(expectedAddress);
  });

  test('a reply contains no internal note', async () => {
    const { receiveMessage, addNote, sendReply, getSentMail } = await createMailboxFixture(backend);
    await receiveMessage();
    await addNote('discount limit 15%');

    await sendReply();

    expect(JSON.stringify(getSentMail())).not.toContain('discount');
  });

  test('a web form mail belongs to its Reply-To', async () => {
    const { receiveMessage, readConversation } = await createMailboxFixture(backend);

    await receiveMessage({ email: 'form@shop.example', mail: { replyTo: 'Derya <Derya@example.org>' } });

    expect(await readConversation()).toMatchObject({ contactName: 'Derya', recipientAddress: 'derya@example.org' });
  });

  test('a mail joins the contact with its address', async () => {
    const { receiveMessage, readConversation, runOperationAs, agent } = await createMailboxFixture(backend);
    const { contactId } = await runOperationAs(agent, 'createContact', {
      name: 'D. Koç',
      emails: ['derya@example.org'],
    });

    await receiveMessage();

    expect((await readConversation()).contactId).toBe(contactId);
  });

  test('a mail without a sender is kept', async () => {
    const { receiveMessage, listThread } = await createMailboxFixture(backend);

    await receiveMessage({ mail: { from: undefined } });

    expect(await listThread()).toMatchObject([{ body: 'Where is my order?' }]);
  });

  test('the answer to a new email joins its conversation', async () => {
    const { runOperationAs, agent, channel, sendReply, receiveMessage } = await createMailboxFixture(backend);
    const input = { requestId: 'r1', channelId: channel.id, to: 'derya@example.org', subject: 'Offer' };
    const { conversationId } = await runOperationAs(agent, 'startEmailConversation', input);
    const { externalId } = await sendReply();

    expect(await receiveMessage({ mail: { inReplyTo: externalId } })).toMatchObject({ conversationId });
  });
});

describe('files', () => {
  test('the HTML embeds an inline image', async () => {
    const { receiveMessage, runOperationAs, agent } = await createMailboxFixture(backend);
    const attachments = [{ cid: 'logo@example.org', filename: 'logo.png', content: 'PNG' }];
    const ids = await receiveMessage({ mail: { html: '<img src="cid:logo@example.org">', attachments } });

    expect(await runOperationAs(agent, 'getEmailHtml', ids)).toMatchObject({
      html: '<img src="data:image/png;base64,UE5H" />',
      hasRemoteImages: false,
    });
  });

  test('a reply carries its attachment', async () => {
    const { receiveMessage, context, sendReply, getSentMail } = await createMailboxFixture(backend);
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
    const fixture = await createMailboxFixture(backend);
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
    const { receiveMessage, sendReply } = await createMailboxFixture(backend);
    await receiveMessage({ email: 'unknown@example.org' });

    expect(await sendReply()).toMatchObject({ deliveryStatus: 'failed', failureReason: 'mail-undeliverable' });
  });

  test('a temporarily refused recipient lets the outbox try again', async () => {
    const { receiveMessage, sendReply } = await createMailboxFixture(backend);
    await receiveMessage({ email: 'busy@example.org' });

    await expect(sendReply()).rejects.toMatchObject({ details: { reason: 'provider-unavailable' } });
  });

  test('a line break in the subject adds no header', async () => {
    const { receiveMessage, sendReply, getSentMail } = await createMailboxFixture(backend);
    await receiveMessage();

    await sendReply({ email: { ...REPLY_EMAIL, subject: 'Hi\r\nBcc: cem@example.org' } });

    expect(getSentMail()).toMatchObject({ recipients: ['derya@example.org'], subject: 'Hi Bcc: cem@example.org' });
  });
});
