import { createFakeMailAccount, REFUSED_MAIL_PASSWORD } from '../../../../dev/fakes/mail/fakeMailAccounts.js';
import { createMailboxFixture } from '../../../../tests/support/createMailboxFixture.js';
import { setUpBackend } from '../../../../tests/support/setUpBackend.js';
import { getChannelSecretRef } from '../../database/references.js';
import { createConnectionError } from '../../gateways/mail/createConnectionError.js';
import { createMailSecret } from './mailSecrets.js';
import { pollMailbox } from './pollMailboxes.js';

const backend = setUpBackend();

test('a poll is skipped while another holds the mailbox', async () => {
  const { context } = await createMailboxFixture(backend);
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
  const { context, channel, addToMailbox, listDocuments } = await createMailboxFixture(backend);
  await addToMailbox();
  await pollMailbox(context);
  await addToMailbox();
  backend.services.gateways.mail.controls.changeUidValidity(channel.externalAccountId);

  await pollMailbox(context);

  expect(await listDocuments('conversations')).toMatchObject([{ unread: 1 }, { unread: 1 }]);
});

test('another login with the same UIDVALIDITY does not skip its new mail', async () => {
  const { context, channel, workspaceRef, addToMailbox, listDocuments } = await createMailboxFixture(backend);
  await addToMailbox();
  await pollMailbox(context);
  const account = createFakeMailAccount(`other.${channel.externalAccountId}`);
  await getChannelSecretRef(workspaceRef, channel.id).set(createMailSecret(context.secretCipher, account));
  context.gateways.mail.controls.addMail(account.address, Buffer.from('From: cem@example.org\r\n\r\nHello'));

  await pollMailbox(context);

  expect(await listDocuments('conversations')).toHaveLength(2);
});

test('mail from before the channel was connected is not imported', async () => {
  const { context, addToMailbox, listDocuments } = await createMailboxFixture(backend);
  await addToMailbox({}, Date.now() - 60 * 60 * 1000);

  await pollMailbox(context);

  expect(await listDocuments('conversations')).toEqual([]);
});

test('a mail that failed to store is imported by the next poll', async () => {
  const { context, addToMailbox, listDocuments } = await createMailboxFixture(backend);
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

async function pollUnreachableMailbox({ pollMinutes }) {
  const { context, channel, readDocument } = await createMailboxFixture(backend);
  const error = createConnectionError('imap.example.org', { code: 'ENOTFOUND' });
  jest.spyOn(context.gateways.mail, 'openInbox').mockRejectedValue(error);
  for (const minutes of pollMinutes) {
    await Promise.allSettled([pollMailbox({ ...context, getNow: () => Date.now() + minutes * 60000 })]);
  }
  return readDocument(`channels/${channel.id}`);
}

test('a server that is unreachable for 5 minutes leaves the channel connected', async () => {
  expect(await pollUnreachableMailbox({ pollMinutes: [0, 5] })).toMatchObject({ status: 'connected' });
});

test('one failure after a day without polls leaves the channel connected', async () => {
  expect(await pollUnreachableMailbox({ pollMinutes: [24 * 60] })).toMatchObject({ status: 'connected' });
});

test('a server that is unreachable for 31 minutes puts the channel in error', async () => {
  expect(await pollUnreachableMailbox({ pollMinutes: [0, 15, 31] })).toMatchObject({
    status: 'error',
    errorReason: 'mail-unreachable',
  });
});

test('a refused login puts the channel in error', async () => {
  const { context, channel, workspaceRef, readDocument } = await createMailboxFixture(backend);
  const account = { ...createFakeMailAccount(channel.externalAccountId), password: REFUSED_MAIL_PASSWORD };
  await getChannelSecretRef(workspaceRef, channel.id).set(createMailSecret(context.secretCipher, account));

  await pollMailbox(context);

  expect(await readDocument(`channels/${channel.id}`)).toMatchObject({
    status: 'error',
    errorReason: 'channel-unauthorized',
  });
});

test('a mail whose attachment has no type is imported', async () => {
  const { context, channel, listThread } = await createMailboxFixture(backend);
  const lines = [
    'From: derya@example.org',
    'Content-Type: multipart/mixed; boundary=b',
    '',
    '--b',
    'Content-Type: ; name="order"',
    'Content-Disposition: attachment',
    '',
    'Order 12',
    '--b--',
  ];
  context.gateways.mail.controls.addMail(channel.externalAccountId, Buffer.from(lines.join('\r\n')));

  await pollMailbox(context);

  expect(await listThread()).toMatchObject([{ attachments: [{ name: 'order', mime: 'application/octet-stream' }] }]);
});
