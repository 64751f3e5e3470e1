import { DEV_SETTINGS } from '../../../dev/environment.js';
import { postWebhook } from '../../../dev/servers/meta/webhookDelivery.js';
import { createCustomerMessageValue, createWhatsappWebhook } from '../../../dev/servers/meta/whatsappPayloads.js';
import { createWaId } from '../../../tests/support/createTestWorkspace.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();
const CUSTOMER = { name: 'Elif Şahin', waId: '905551112233' };

function postPayload(payload, appSecret = DEV_SETTINGS.metaAppSecret) {
  return postWebhook({ webhookUrl: `${backend.functionsUrl}/receiveMetaWebhook`, appSecret }, payload);
}

function createPayload(channel, ...messages) {
  return createWhatsappWebhook(
    channel,
    messages.map((message) => createCustomerMessageValue({ ...CUSTOMER, ...message })),
  );
}

function requestHandshake(verifyToken) {
  const query = new URLSearchParams({
    'hub.mode': 'subscribe',
    'hub.verify_token': verifyToken,
    'hub.challenge': '<b>42',
  });
  return fetch(`${backend.functionsUrl}/receiveMetaWebhook?${query}`);
}

async function readOnlyThread({ listDocuments, listMessages }) {
  const conversations = await listDocuments('conversations');
  expect(conversations).toHaveLength(1);
  return { conversation: conversations[0], messages: await listMessages(conversations[0].id) };
}

test('answers the handshake with the challenge as plain text', async () => {
  const response = await requestHandshake(DEV_SETTINGS.metaVerifyToken);

  expect([response.headers.get('Content-Type'), await response.text()]).toEqual(['text/plain; charset=utf-8', '<b>42']);
});

test('refuses a handshake with a wrong token', async () => {
  expect((await requestHandshake('wrong')).status).toBe(403);
});

test('a wrong signature gets 401 and stores nothing', async () => {
  const { channel, listDocuments } = await backend.createWorkspace();

  const status = await postPayload(createPayload(channel, { body: 'Hello' }), 'wrong secret');

  expect(status).toBe(401);
  expect(await listDocuments('conversations')).toEqual([]);
});

test('stores Turkish and Arabic text in a new unassigned conversation', async () => {
  const workspace = await backend.createWorkspace();
  const body = 'Siparişim nerede? أين طلبي؟ 📦';

  await postPayload(createPayload(workspace.channel, { body }));

  expect(await readOnlyThread(workspace)).toMatchObject({
    conversation: {
      status: 'unassigned',
      assigneeId: null,
      unread: 1,
      contactName: 'Elif Şahin',
      lastMessage: { body },
    },
    messages: [{ direction: 'in', type: 'text', body }],
  });
});

test('three concurrent deliveries of one message store it once', async () => {
  const workspace = await backend.createWorkspace();
  const payload = createPayload(workspace.channel, { body: 'Hello' });

  await Promise.all([payload, payload, payload].map((copy) => postPayload(copy)));

  expect(await readOnlyThread(workspace)).toMatchObject({ conversation: { unread: 1 }, messages: [{ body: 'Hello' }] });
});

test("a new customer's concurrent messages share one contact and conversation", async () => {
  const workspace = await backend.createWorkspace();
  const payloads = Array.from({ length: 10 }, (_, index) =>
    createPayload(workspace.channel, { body: `Part ${index}` }),
  );

  await Promise.all(payloads.map((payload) => postPayload(payload)));

  expect((await readOnlyThread(workspace)).conversation.unread).toBe(10);
  expect(await workspace.listDocuments('contacts')).toHaveLength(1);
});

test('messages of one batch and one second keep their order', async () => {
  const workspace = await backend.createWorkspace();
  const bodies = ['1', '2', '3', '4', '5'];
  const at = Date.now() - 5000;

  await postPayload(createPayload(workspace.channel, ...bodies.map((body) => ({ body, at }))));

  expect((await readOnlyThread(workspace)).messages.map(({ body }) => body)).toEqual(bodies);
});

test('a delayed message does not replace the newer one in the Inbox row', async () => {
  const workspace = await backend.createWorkspace();

  await postPayload(createPayload(workspace.channel, { body: 'Newer' }, { body: 'Older', at: Date.now() - 60000 }));

  expect((await readOnlyThread(workspace)).conversation).toMatchObject({ unread: 2, lastMessage: { body: 'Newer' } });
});

test('malformed items at every level do not stop the rest of the batch', async () => {
  const workspace = await backend.createWorkspace();
  const payload = createPayload(workspace.channel, { body: 'Intact' });
  payload.entry[0].changes[0].value.messages.unshift(null, { type: 'text' });
  payload.entry[0].changes.unshift(null, { field: 'messages', value: { messages: 'none' } }, { field: 'future_field' });
  payload.entry.unshift(null, { changes: 7 });

  const status = await postPayload(payload);

  expect(status).toBe(200);
  expect((await readOnlyThread(workspace)).messages).toMatchObject([{ body: 'Intact' }]);
});

test.each([
  ['malformed content', { type: 'text', text: null }],
  ['content too large for a document', { type: 'text', text: { body: 'x'.repeat(2000000) } }],
])('%s leaves a placeholder and an unprocessed event', async (description, content) => {
  const workspace = await backend.createWorkspace();
  const waId = createWaId();

  await postPayload(createPayload(workspace.channel, { waId, content }));

  const unprocessedEvents = await backend.services.firestore.collection('unprocessedEvents').get();
  expect((await readOnlyThread(workspace)).messages).toMatchObject([{ type: 'unsupported' }]);
  expect(unprocessedEvents.docs.filter((event) => event.get('payloadJson').includes(waId))).toHaveLength(1);
});

test('an unknown account gets 200', async () => {
  expect(await postPayload(createPayload({ externalAccountId: '404' }, { body: 'Hello' }))).toBe(200);
});

test('a Firestore error gets 500', async () => {
  const { channel } = await backend.createWorkspace();
  jest.spyOn(backend.services.firestore, 'getAll').mockRejectedValue(new Error('Firestore is unavailable'));

  expect(await postPayload(createPayload(channel, { body: 'Hello' }))).toBe(500);
});

test('redelivery after a Firestore error stores the message', async () => {
  const workspace = await backend.createWorkspace();
  jest.spyOn(backend.services.firestore, 'getAll').mockRejectedValueOnce(new Error('Firestore is unavailable'));

  await backend.fakeMeta.deliverWebhook(createPayload(workspace.channel, { body: 'Hello' }));

  expect((await readOnlyThread(workspace)).messages).toMatchObject([{ body: 'Hello' }]);
});

test('removing the app from the business account disconnects the channel', async () => {
  const { channel, readDocument } = await backend.createWorkspace();

  await postPayload(createWhatsappWebhook(channel, [{ event: 'PARTNER_REMOVED' }], 'account_update'));

  expect(await readDocument(`channels/${channel.id}`)).toMatchObject({ status: 'disconnected' });
});
