import { SAMPLE_MEDIA } from '../../../../dev/seed/media/sampleMedia.js';
import { addTestChannel } from '../../../../tests/support/addTestChannel.js';
import { setUpBackend } from '../../../../tests/support/setUpBackend.js';
import { storeFile } from '../../attachments/attachmentStore.js';

const backend = setUpBackend();
const HOUR_MS = 60 * 60 * 1000;

async function createFixture(type, channelFields) {
  const fixture = await addTestChannel(await backend.createWorkspace(), { type, ...channelFields });
  const { channel, customer } = fixture;
  const accountId = channel.pageId ?? channel.externalAccountId;
  return {
    ...fixture,
    deliverItem: (item) => backend.fakeMeta.sendMessengerItem(channel, { ...customer, body: 'Merhaba', ...item }),
    injectFault: (fault) => backend.fakeMeta.injectFault(accountId, fault),
    listSendRequests: () => backend.fakeMeta.getAcceptedMessages(accountId).map(({ body }) => body),
  };
}

describe.each(['facebook', 'instagram'])('%s', (channelType) => {
  test('a customer message gets a reply that the customer reads', async () => {
    const { deliverItem, injectFault, sendReply, listSendRequests, listThread, customer } =
      await createFixture(channelType);
    await deliverItem({ body: 'Sipariş nerede? أين طلبي' });
    injectFault({ statuses: ['sent', 'delivered', 'read'], shouldReportBeforeResponse: true });

    await sendReply();

    expect(listSendRequests()).toMatchObject([
      { recipient: { id: customer.senderId }, message: { text: 'On its way' } },
    ]);
    expect(await listThread()).toMatchObject([
      { direction: 'in', body: 'Sipariş nerede? أين طلبي' },
      { direction: 'out', body: 'On its way', deliveryStatus: 'read' },
    ]);
  });

  test('an echo confirms a reply whose response was lost', async () => {
    const { deliverItem, injectFault, sendReply, listThread } = await createFixture(channelType);
    await deliverItem();
    injectFault({ statuses: ['sent'], shouldReportBeforeResponse: true, shouldDropResponse: true });

    await sendReply();

    expect(await listThread()).toMatchObject([{}, { deliveryStatus: 'sent' }]);
  });

  test('names the contact from the profile', async () => {
    const { deliverItem, readConversation } = await createFixture(channelType);

    await deliverItem();

    expect(await readConversation()).toMatchObject({ channelType, contactName: 'Derya Koç', status: 'unassigned' });
  });
});

describe('profiles', () => {
  test('a failed lookup stores the message under a fallback name', async () => {
    const { deliverItem, readConversation } = await createFixture('instagram');

    await deliverItem({ senderId: '90004821', name: null });

    expect(await readConversation()).toMatchObject({ contactName: 'Instagram 4821', unread: 1 });
  });

  test('a later lookup replaces the fallback name', async () => {
    const { deliverItem, listDocuments } = await createFixture('instagram');
    await deliverItem({ name: null });

    await deliverItem();

    expect(await listDocuments('contacts')).toMatchObject([{ name: 'Derya Koç' }]);
  });
});

describe('inbound events', () => {
  test('a redelivered message is stored once', async () => {
    const { deliverItem, listThread } = await createFixture('facebook');

    await Promise.all([1, 2, 3].map(() => deliverItem({ id: 'm1' })));

    expect(await listThread()).toHaveLength(1);
  });

  test.each([
    ['reaction', { reaction: { mid: 'm1', action: 'react', emoji: '👍' } }, { reactions: [{ emoji: '👍' }] }],
    ['edit', { message_edit: { mid: 'm1', text: 'Selam', num_edit: 1 } }, { body: 'Selam' }],
    ['deletion', { message: { mid: 'm1', is_deleted: true } }, { type: 'deleted', body: '' }],
  ])('a %s changes its message', async (kind, event, expectedFields) => {
    const { deliverItem, listThread } = await createFixture('instagram');
    await deliverItem({ id: 'm1' });

    await deliverItem({ event });

    expect(await listThread()).toMatchObject([expectedFields]);
  });

  test('an echo from another app answers the customer', async () => {
    const { deliverItem, readConversation } = await createFixture('facebook');
    await deliverItem();

    await deliverItem({ body: 'Hello from the Page', message: { is_echo: true } });

    expect(await readConversation()).toMatchObject({ slaStartedAt: null, lastMessage: { direction: 'out' } });
  });

  test('a read event also covers the earlier replies', async () => {
    const { deliverItem, sendReply, listThread } = await createFixture('instagram');
    await deliverItem();
    await sendReply();
    const { externalId } = await sendReply();
    await sendReply();

    await deliverItem({ event: { read: { mid: externalId } } });

    expect((await listThread()).slice(1).map(({ deliveryStatus }) => deliveryStatus)).toEqual(['read', 'read', 'sent']);
  });

  test('a story mention keeps its link and copies no media', async () => {
    const { deliverItem, listThread } = await createFixture('instagram');
    const url = 'https://instagram.example/story';

    await deliverItem({ message: { attachments: [{ type: 'story_mention', payload: { url } }] } });

    expect(await listThread()).toMatchObject([
      { type: 'storyMention', attachments: [], details: { links: [{ url }] } },
    ]);
  });

  test('a malformed message leaves a placeholder', async () => {
    const { deliverItem, listThread } = await createFixture('facebook');

    await deliverItem({ message: { attachments: 'not a list' } });

    expect(await listThread()).toMatchObject([{ type: 'unsupported' }]);
  });
});

describe('files', () => {
  async function receiveImage(url) {
    const { deliverItem, runPendingJobs, listThread } = await createFixture('facebook');
    await deliverItem({ message: { attachments: [{ type: 'image', payload: { url } }] } });
    await runPendingJobs();
    return (await listThread())[0].attachments[0];
  }

  test("copies a customer's image", async () => {
    expect(await receiveImage(`${backend.metaUrl}/cdn/sample-image/a.png`)).toMatchObject({
      status: 'ready',
      mime: 'image/png',
    });
  });

  test("downloads from no origin but Meta's", async () => {
    expect(await receiveImage(`${backend.functionsUrl}/a.png`)).toMatchObject({ status: 'failed' });
  });

  test('sends a file as a link that Meta can download', async () => {
    const { deliverItem, sendReply, listSendRequests, context } = await createFixture('instagram');
    await deliverItem();
    const file = await storeFile(context, { ...SAMPLE_MEDIA['sample-document'](), id: 'price-list' });

    await sendReply({ body: '', attachments: [{ id: file.id }] });

    const response = await fetch(listSendRequests()[0].message.attachment.payload.url);
    expect((await response.arrayBuffer()).byteLength).toBe(file.size);
  });
});

describe('replies', () => {
  test.each([
    [2, undefined],
    [60, 'HUMAN_AGENT'],
  ])('a human reply after %i hours has the tag %s', async (hours, expectedTag) => {
    const { deliverItem, sendReply, listSendRequests } = await createFixture('facebook');
    await deliverItem({ at: Date.now() - hours * HOUR_MS });

    await sendReply();

    expect(listSendRequests().map(({ tag }) => tag)).toEqual([expectedTag]);
  });

  test('refuses a reply after 7 days', async () => {
    const { deliverItem, sendReply } = await createFixture('instagram');
    await deliverItem({ at: Date.now() - 169 * HOUR_MS });

    await expect(sendReply()).rejects.toMatchObject({ details: { reason: 'reply-window-closed' } });
  });

  test('limits an Instagram reply by its bytes', async () => {
    const { deliverItem, sendReply } = await createFixture('instagram');
    await deliverItem();

    await expect(sendReply({ body: 'ж'.repeat(501) })).rejects.toMatchObject({
      details: { reason: 'text-too-long', limit: 500 },
    });
  });

  test('sends an Instagram reply through the linked Page', async () => {
    const { deliverItem, sendReply } = await createFixture('instagram', { pageId: '4455' });
    await deliverItem();

    await sendReply();

    expect(backend.fakeMeta.getAcceptedMessages('4455')).toHaveLength(1);
  });

  test('a customer who blocked the Page is not reported as an expired channel', async () => {
    const { deliverItem, injectFault, sendReply } = await createFixture('facebook');
    await deliverItem();
    injectFault({ errorCode: 200, errorSubcode: 1545041 });

    expect(await sendReply()).toMatchObject({ deliveryStatus: 'failed', failureReason: 'recipient-unreachable' });
  });
});
