import { connectFakePbx } from '../../../dev/seed/connectFakePbx.js';
import { addTestChannel } from '../../../tests/support/addTestChannel.js';
import { createReplyFixture } from '../../../tests/support/createReplyFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();
// 13:00 on a Friday in Istanbul.
const FRIDAY_AFTERNOON = Date.parse('2027-10-29T10:00:00Z');

async function createSettingsFixture(conversationFields) {
  const fixture = await createReplyFixture(backend, conversationFields);
  const { admin, channel, runOperationAs } = fixture;
  await fixture.runPendingJobs();

  return {
    ...fixture,
    updateSettings: (settings) => runOperationAs(admin, 'updateChannelSettings', { channelId: channel.id, settings }),
    readChannel: () => fixture.readDocument(`channels/${channel.id}`),
    listRequestBodies: (edge) =>
      backend.fakeMeta
        .getRequests()
        .filter(({ path }) => path.endsWith(`${channel.externalAccountId}/${edge}`))
        .map(({ body }) => body),

    async listRepliesToNewCustomer() {
      jest.spyOn(backend.services, 'getNow').mockReturnValue(FRIDAY_AFTERNOON);
      await fixture.createConversation({ at: FRIDAY_AFTERNOON });
      await fixture.runPendingJobs();
      return fixture.getAcceptedMessages().map(({ body }) => body.text.body);
    },
  };
}

test.each([{ status: 'connected' }, { externalAccountId: '1' }, { timeZone: 'Mars/Base' }])(
  'refuses the settings %j',
  async (settings) => {
    const { updateSettings } = await createSettingsFixture();

    await expect(updateSettings(settings)).rejects.toMatchObject({ details: { reason: 'invalid-input' } });
  },
);

test.each([
  ['Welcome', {}],
  ['Away', { workingHours: [{ day: 5, open: '14:00', close: '18:00' }] }],
  ['Welcome', { workingHours: [{ day: 5, open: '14:00', close: '18:00' }], timeZone: 'Asia/Dubai' }],
  ['Away', { closedDates: ['2027-10-29'] }],
])('a new customer receives "%s" with the settings %j', async (expectedText, settings) => {
  const { updateSettings, listRepliesToNewCustomer } = await createSettingsFixture();

  await updateSettings({ greeting: 'Welcome', awayMessage: 'Away', ...settings });

  expect(await listRepliesToNewCustomer()).toEqual([expectedText]);
});

test('with aiEnabled, the AI endpoint is asked with the saved instructions', async () => {
  const { updateSettings, listRepliesToNewCustomer } = await createSettingsFixture();

  await updateSettings({ aiEnabled: true, aiInstructions: 'We sell towels.' });
  await listRepliesToNewCustomer();

  expect(JSON.stringify(backend.fakeAi.getRequests())).toContain('We sell towels.');
});

test('AI cannot be enabled without an endpoint', async () => {
  const { updateSettings } = await createSettingsFixture();
  jest.replaceProperty(backend.services.gateways, 'ai', null);

  await expect(updateSettings({ aiEnabled: true })).rejects.toMatchObject({ details: { reason: 'no-ai-endpoint' } });
});

test('voice calling routes the number’s calls to the PBX', async () => {
  const fixture = await createSettingsFixture();
  await connectFakePbx(fixture, []);

  await fixture.updateSettings({ voiceCalling: true });

  const sip = { status: 'ENABLED', servers: [{ hostname: 'pbx.kumsal.example', port: 5061 }] };
  expect(fixture.listRequestBodies('settings')).toMatchObject([{ calling: { status: 'ENABLED', sip } }]);
  expect(await fixture.readChannel()).toMatchObject({ voiceCalling: true });
});

test('voice calling stays off when Meta refuses it', async () => {
  const fixture = await createSettingsFixture();
  await connectFakePbx(fixture, []);
  fixture.injectFault({ errorCode: 138015 });

  await expect(fixture.updateSettings({ voiceCalling: true })).rejects.toMatchObject({
    details: { reason: 'meta-refused' },
  });

  expect(await fixture.readChannel()).toMatchObject({ voiceCalling: false });
});

test('groupPermissions admins refuses an agent’s reply in a group', async () => {
  const { updateSettings, sendReply } = await createSettingsFixture({ groupId: 'group' });

  await updateSettings({ groupPermissions: 'admins' });

  await expect(sendReply()).rejects.toMatchObject({ details: { reason: 'group-admins-only' } });
});

test('groupPermissions admins allows an agent’s reply to one customer', async () => {
  const { updateSettings, sendReply } = await createSettingsFixture();

  await updateSettings({ groupPermissions: 'admins' });

  expect(await sendReply()).toMatchObject({ document: { deliveryStatus: 'sent' } });
});

test('changing the prefilled message keeps the QR code’s URL', async () => {
  const { admin, channel, runOperationAs, readChannel } = await createSettingsFixture();
  await runOperationAs(admin, 'saveChannelQrCode', { channelId: channel.id, message: 'Hello' });
  const { url } = (await readChannel()).qrCode;

  await runOperationAs(admin, 'saveChannelQrCode', { channelId: channel.id, message: 'Merhaba' });

  expect((await readChannel()).qrCode).toMatchObject({ url, message: 'Merhaba' });
});

test("a greeting over Instagram's byte limit is refused", async () => {
  const { admin, channel, runOperationAs } = await addTestChannel(await backend.createWorkspace(), {
    type: 'instagram',
  });

  const request = runOperationAs(admin, 'updateChannelSettings', {
    channelId: channel.id,
    settings: { greeting: 'я'.repeat(600) },
  });

  await expect(request).rejects.toMatchObject({ details: { reason: 'text-too-long', limit: 500 } });
});
