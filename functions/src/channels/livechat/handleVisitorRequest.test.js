import { addTestChannel } from '../../../../tests/support/addTestChannel.js';
import { setUpBackend } from '../../../../tests/support/setUpBackend.js';
import { MAX_FILE_BYTES } from './widget/limits.js';

const backend = setUpBackend();
const SHOP_ORIGIN = 'https://shop.example';

async function createFixture() {
  const fixture = await addTestChannel(await backend.createWorkspace(), {
    type: 'livechat',
    allowedOrigins: [SHOP_ORIGIN],
  });

  async function postRequest(path, body, headers) {
    const isFile = Buffer.isBuffer(body);
    const response = await fetch(`${backend.functionsUrl}/serveLiveChat/${fixture.channel.externalAccountId}/${path}`, {
      method: 'POST',
      headers: {
        Origin: SHOP_ORIGIN,
        'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
        ...headers,
      },
      body: isFile ? body : JSON.stringify(body),
    });
    return { status: response.status, ...(response.ok && (await response.json())) };
  }

  /** Returns a `postRequest` with the token of a new visitor who has written once. */
  async function startChat(profile = {}) {
    const { token } = await postRequest('sessions', profile);
    const postAsVisitor = (path, body = {}) => postRequest(path, body, { Authorization: `Bearer ${token}` });
    await postAsVisitor('messages', { clientId: 'c1', body: 'Hello' });
    return postAsVisitor;
  }
  return { ...fixture, postRequest, startChat };
}

test('a waiting poll returns with the reply', async () => {
  const { startChat, sendReply } = await createFixture();
  const postAsVisitor = await startChat();
  const { version } = await postAsVisitor('updates');
  const poll = postAsVisitor('updates', { version });

  await sendReply();

  expect((await poll).messages).toMatchObject([
    { isOwn: true, body: 'Hello' },
    { isOwn: false, body: 'On its way', authorName: 'Ada' },
  ]);
});

test('a visitor sees no internal note or event', async () => {
  const { startChat, addNote } = await createFixture();
  const postAsVisitor = await startChat();

  await addNote('discount limit 15%');

  expect((await postAsVisitor('updates')).messages).toMatchObject([{ body: 'Hello' }]);
});

test("another visitor's email address reveals none of their messages", async () => {
  const { startChat, sendReply } = await createFixture();
  await startChat({ email: 'derya@example.org' });
  await sendReply();

  const postAsSecondVisitor = await startChat({ email: 'derya@example.org' });

  expect((await postAsSecondVisitor('updates')).messages).toMatchObject([{ isOwn: true }]);
});

test('a typed email address matches no contact', async () => {
  const { startChat, runOperationAs, agent, readConversation } = await createFixture();
  await runOperationAs(agent, 'createContact', { name: 'Derya Koç', emails: ['derya@example.org'] });

  await startChat({ email: 'derya@example.org' });

  expect(await readConversation()).toMatchObject({
    contactName: expect.stringMatching(/^Visitor \d+$/),
    visitorEmail: 'derya@example.org',
  });
});

test('a repeated message is stored once', async () => {
  const { startChat, listThread } = await createFixture();
  const postAsVisitor = await startChat();

  await postAsVisitor('messages', { clientId: 'c1', body: 'Hello' });

  expect(await listThread()).toHaveLength(1);
});

test('refuses an origin that is not allowed', async () => {
  const { postRequest } = await createFixture();

  expect(await postRequest('sessions', {}, { Origin: 'https://other.example' })).toEqual({ status: 403 });
});

test("refuses another channel's token", async () => {
  const [{ postRequest }, otherFixture] = await Promise.all([createFixture(), createFixture()]);
  const { token } = await otherFixture.postRequest('sessions', {});

  expect(await postRequest('updates', {}, { Authorization: `Bearer ${token}` })).toEqual({ status: 401 });
});

test("limits a visitor's messages per minute", async () => {
  jest.spyOn(backend.services, 'getNow').mockReturnValue(Date.now());
  const postAsVisitor = await (await createFixture()).startChat();
  const statuses = [];

  for (let messageNumber = 2; messageNumber <= 21; messageNumber += 1) {
    statuses.push((await postAsVisitor('messages', { clientId: `c${messageNumber}`, body: 'Hello' })).status);
  }

  expect(statuses.slice(-2)).toEqual([200, 429]);
});

test('refuses a file over the size limit', async () => {
  const postAsVisitor = await (await createFixture()).startChat();

  expect(await postAsVisitor('files?clientId=c2&name=a.bin&mime=', Buffer.alloc(MAX_FILE_BYTES + 1))).toEqual({
    status: 400,
  });
});
