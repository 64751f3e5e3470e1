import { createFakeMailAccount, REFUSED_MAIL_PASSWORD } from '../../../dev/fakes/mail/fakeMailAccounts.js';
import { FAKE_REGISTRATION_PIN } from '../../../dev/servers/meta/fakeBusinesses.js';
import { createOAuthFixture } from '../../../tests/support/createOAuthFixture.js';
import { createReplyFixture } from '../../../tests/support/createReplyFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { failExpiredChannels } from './failExpiredChannels.js';

const backend = setUpBackend();

test('a refused token notifies only the admins, once', async () => {
  const { admin, injectFault, sendReply, runPendingJobs, listPushes } = await createReplyFixture(backend);

  for (const messageId of ['first', 'second']) {
    injectFault({ errorCode: 190 });
    await sendReply({ messageId });
  }
  await runPendingJobs();

  expect((await listPushes()).filter(({ payload }) => payload.kind === 'channelError')).toMatchObject([
    { userId: admin.id },
  ]);
});

test.each([
  [131042, 'payment'],
  [131048, 'restricted'],
])('sends that fail with code %i notify the admins once, with the cause', async (errorCode, expectedWord) => {
  const { admin, injectFault, sendReply, runPendingJobs, listPushes } = await createReplyFixture(backend);

  for (const messageId of ['first', 'second']) {
    injectFault({ errorCode });
    await sendReply({ messageId });
  }
  // Both jobs must see the same date.
  jest.spyOn(backend.services, 'getNow').mockReturnValue(Date.now());
  await runPendingJobs();

  expect((await listPushes()).filter(({ payload }) => payload.kind === 'channelError')).toMatchObject([
    { userId: admin.id, payload: { body: expect.stringContaining(expectedWord) } },
  ]);
});

test('the schedule sets the status error when a token reaches its expiry', async () => {
  const { connectAccount, readDocument } = await createOAuthFixture(backend);
  const { id } = await connectAccount();

  await failExpiredChannels({ ...backend.services, getNow: () => Date.now() + 61 * 24 * 3600000 });

  expect(await readDocument(`channels/${id}`)).toMatchObject({ status: 'error', errorReason: 'channel-unauthorized' });
});

test('disconnecting deletes the token and the subscription', async () => {
  const { connectAccount, runAsAdmin, readDocument } = await createOAuthFixture(backend);
  const { id: channelId, businessAccountId } = await connectAccount();

  await runAsAdmin('disconnectChannel', { channelId });

  expect(await readDocument(`channelSecrets/${channelId}`)).toBeNull();
  expect(backend.fakeMeta.findWebhookFields(businessAccountId)).toBeUndefined();
});

test('disconnecting keeps the subscription that another number needs', async () => {
  const { connectAccount, runAsAdmin, business } = await createOAuthFixture(backend);
  const { id: channelId } = await connectAccount();
  await connectAccount({ externalAccountId: business.numbers[1].id, pin: FAKE_REGISTRATION_PIN });

  await runAsAdmin('disconnectChannel', { channelId });

  expect(backend.fakeMeta.findWebhookFields(business.businessAccountId)).toBeDefined();
});

test('a channel whose token Meta refuses can be disconnected', async () => {
  const { channel, runAsAdmin, readDocument } = await createOAuthFixture(backend);
  backend.fakeMeta.injectFault(channel.businessAccountId, { errorCode: 190 });

  await runAsAdmin('disconnectChannel', { channelId: channel.id });

  expect(await readDocument(`channels/${channel.id}`)).toMatchObject({ status: 'disconnected' });
});

test('a reconnected number continues its conversations with its settings', async () => {
  const { connectAccount, runAsAdmin, listDocuments } = await createOAuthFixture(backend);
  const channel = await connectAccount();
  const message = { waId: '905321112233', name: 'Ece', body: 'Merhaba' };
  await runAsAdmin('updateChannelSettings', { channelId: channel.id, settings: { displayName: 'Sales' } });
  await backend.fakeMeta.sendCustomerMessage(channel, message);
  await runAsAdmin('disconnectChannel', { channelId: channel.id });

  const reconnectedChannel = await connectAccount();
  await backend.fakeMeta.sendCustomerMessage(channel, message);

  expect(reconnectedChannel).toMatchObject({ id: channel.id, status: 'connected', displayName: 'Sales' });
  expect(await listDocuments('conversations')).toMatchObject([{ unread: 2 }]);
});

test('a repeated disconnection does not take the account from its next workspace', async () => {
  const first = await createOAuthFixture(backend);
  const second = await createOAuthFixture(backend, first.businessId);
  const channel = await first.connectAccount();
  await first.runAsAdmin('disconnectChannel', { channelId: channel.id });
  await second.connectAccount();

  await first.runAsAdmin('disconnectChannel', { channelId: channel.id });
  await backend.fakeMeta.sendCustomerMessage(channel, { waId: '905321112233', name: 'Ece', body: 'Merhaba' });

  expect(await second.listDocuments('conversations')).toHaveLength(1);
});

test('a mail account is stored without a readable password', async () => {
  const { runAsAdmin, readDocument } = await createOAuthFixture(backend);
  const account = createFakeMailAccount('sales@shop.example');

  const { channelId } = await runAsAdmin('connectMailAccount', account);

  const documents = [await readDocument(`channels/${channelId}`), await readDocument(`channelSecrets/${channelId}`)];
  expect(documents).toMatchObject([{ status: 'connected' }, { encryptedMailAccount: expect.any(String) }]);
  expect(JSON.stringify(documents)).not.toContain(account.password);
});

test('a mail account that fails its test is not stored', async () => {
  const { runAsAdmin, listDocuments } = await createOAuthFixture(backend);

  const request = runAsAdmin('connectMailAccount', {
    ...createFakeMailAccount('help@shop.example'),
    password: REFUSED_MAIL_PASSWORD,
  });

  await expect(request).rejects.toMatchObject({ details: { smtpFailure: 'channel-unauthorized' } });
  expect(await listDocuments('channels')).toMatchObject([{ type: 'whatsapp' }]);
});

test('a repeated request creates one live chat channel', async () => {
  const { runAsAdmin } = await createOAuthFixture(backend);
  const input = { requestId: 'request', allowedOrigins: ['shop.example'] };

  expect(await runAsAdmin('connectLiveChat', input)).toEqual(await runAsAdmin('connectLiveChat', input));
});

test('a reconnected live chat keeps the id in its embed code', async () => {
  const { runAsAdmin, readDocument } = await createOAuthFixture(backend);
  const { channelId } = await runAsAdmin('connectLiveChat', { requestId: 'request', allowedOrigins: ['shop.example'] });
  const { externalAccountId } = await readDocument(`channels/${channelId}`);
  await runAsAdmin('disconnectChannel', { channelId });

  await runAsAdmin('reconnectLiveChat', { channelId });

  expect(await readDocument(`channels/${channelId}`)).toMatchObject({ status: 'connected', externalAccountId });
});
