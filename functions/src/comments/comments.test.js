import { randomUUID } from 'node:crypto';

import { addTestChannel } from '../../../tests/support/addTestChannel.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();
const DAY_MS = 24 * 60 * 60 * 1000;

async function createFixture({ type = 'facebook', action = 'flag' } = {}) {
  const fixture = await addTestChannel(await backend.createWorkspace(), {
    type,
    commentFilter: { keywords: ['indirim'], action },
  });
  const { channel, agent, runOperationAs, listDocuments } = fixture;
  const externalId = randomUUID();
  const readComment = async () => (await listDocuments('comments'))[0];
  const runOnComment = async (name, input) =>
    runOperationAs(agent, name, { commentId: (await readComment()).id, ...input });

  return {
    ...fixture,
    readComment,
    postComment: (fields) =>
      backend.fakeMeta.postComment(channel, { id: externalId, name: 'Derya', body: 'Price?', ...fields }),
    refuseNextRequest: (errorCode) => backend.fakeMeta.injectFault(externalId, { errorCode }),
    listCommentRequests: () => backend.fakeMeta.getRequests().filter(({ path }) => path.includes(externalId)),
    setStatus: (status) => runOnComment('moderateComment', { status }),
    sendCommentReply: (input) =>
      runOnComment('replyToComment', { replyId: 'r1', visibility: 'public', body: '€24', ...input }),
  };
}

describe.each([
  ['facebook', 'is_hidden', 'comments'],
  ['instagram', 'hide', 'replies'],
])('%s', (type, hiddenField, replyEdge) => {
  test('stores a comment with its post', async () => {
    const { postComment, runPendingJobs, readComment } = await createFixture({ type });

    await postComment();
    await runPendingJobs();

    expect(await readComment()).toMatchObject({
      status: 'new',
      authorName: 'Derya',
      body: 'Price?',
      post: { text: expect.stringContaining('indigo') },
    });
  });

  test('the filter hides a matching comment at Meta', async () => {
    const { postComment, runPendingJobs, readComment, listCommentRequests } = await createFixture({
      type,
      action: 'hide',
    });

    await postComment({ body: 'Büyük İNDİRİM' });
    await runPendingJobs();

    expect(listCommentRequests()).toMatchObject([{ body: { [hiddenField]: true } }]);
    expect(await readComment()).toMatchObject({ status: 'hidden', matchedKeyword: 'indirim' });
  });

  test('a public reply is posted under the comment, and does not return as a new one', async () => {
    const { postComment, sendCommentReply, listDocuments, listCommentRequests } = await createFixture({ type });
    await postComment();

    await sendCommentReply();

    expect(listCommentRequests()).toMatchObject([
      { path: expect.stringMatching(`/${replyEdge}$`), body: { message: '€24' } },
    ]);
    expect(await listDocuments('comments')).toMatchObject([{ status: 'done', replies: [{ isConfirmed: true }] }]);
  });
});

test('the filter flags without a request to Meta', async () => {
  const { postComment, runPendingJobs, readComment, listCommentRequests } = await createFixture();

  await postComment({ body: 'indirim' });
  await runPendingJobs();

  expect((await readComment()).status).toBe('flagged');
  expect(listCommentRequests()).toEqual([]);
});

test('the filter checks an edited comment again', async () => {
  const { postComment, readComment } = await createFixture();
  await postComment();

  await postComment({ verb: 'edited', body: 'indirim' });

  expect(await readComment()).toMatchObject({ status: 'flagged', body: 'indirim' });
});

test('a comment that Meta refuses to hide stays flagged', async () => {
  const { postComment, refuseNextRequest, runPendingJobs, readComment } = await createFixture({ action: 'hide' });
  refuseNextRequest(100);

  await postComment({ body: 'indirim' });
  await runPendingJobs();

  expect((await readComment()).status).toBe('flagged');
});

test('an expired token during a hide puts the channel in error', async () => {
  const { channel, postComment, refuseNextRequest, runPendingJobs, readDocument } = await createFixture({
    action: 'hide',
  });
  refuseNextRequest(190);

  await postComment({ body: 'indirim' });
  await runPendingJobs();

  expect(await readDocument(`channels/${channel.id}`)).toMatchObject({
    status: 'error',
    errorReason: 'channel-unauthorized',
  });
});

test('a redelivery does not hide a comment that a person unhid', async () => {
  const { postComment, runPendingJobs, setStatus, listCommentRequests } = await createFixture({ action: 'hide' });
  await postComment({ body: 'indirim' });
  await runPendingJobs();
  await setStatus('new');

  await postComment({ body: 'indirim' });
  await runPendingJobs();

  expect(listCommentRequests().map(({ body }) => body.is_hidden)).toEqual([true, false]);
});

test('a late delivery does not restore a deleted comment', async () => {
  const { postComment, readComment } = await createFixture();
  await postComment({ verb: 'remove' });

  await postComment();

  expect(await readComment()).toMatchObject({ status: 'deleted', body: '' });
});

test('a repeated reply request posts once', async () => {
  const { postComment, sendCommentReply, listCommentRequests } = await createFixture();
  await postComment();
  await sendCommentReply();

  await sendCommentReply();

  expect(listCommentRequests()).toHaveLength(1);
});

test('a throttled reply can be sent again', async () => {
  const { postComment, refuseNextRequest, sendCommentReply, readComment } = await createFixture();
  await postComment();
  refuseNextRequest(4);
  await expect(sendCommentReply()).rejects.toMatchObject({ details: { reason: 'provider-unavailable' } });

  await sendCommentReply();

  expect((await readComment()).replies).toMatchObject([{ isConfirmed: true }]);
});

test("a private reply begins the commenter's conversation", async () => {
  const { postComment, sendCommentReply, listThread, agent } = await createFixture();
  await postComment();

  await sendCommentReply({ visibility: 'private' });

  expect(await listThread()).toMatchObject([{ direction: 'out', body: '€24', sentById: agent.id }]);
});

test('refuses a second private reply', async () => {
  const { postComment, sendCommentReply } = await createFixture();
  await postComment();
  await sendCommentReply({ visibility: 'private' });

  await expect(sendCommentReply({ visibility: 'private', replyId: 'r2' })).rejects.toMatchObject({
    details: { reason: 'private-reply-used' },
  });
});

test('refuses a private reply after 7 days', async () => {
  const { postComment, sendCommentReply } = await createFixture();
  await postComment({ at: Date.now() - 8 * DAY_MS });

  await expect(sendCommentReply({ visibility: 'private' })).rejects.toMatchObject({
    details: { reason: 'private-reply-expired' },
  });
});
