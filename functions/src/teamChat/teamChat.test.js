import { createAttachmentClient } from '../../../tests/support/createAttachmentClient.js';
import { createGroupFixture } from '../../../tests/support/createGroupFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

const NOT_MEMBER = { details: { reason: 'not-thread-member' } };

async function createGroup() {
  return createGroupFixture(await backend.createWorkspace());
}

async function createGroupWithFile() {
  const group = await createGroup();
  const file = await createAttachmentClient(backend, group.owner).uploadFile();
  await group.sendAs(group.owner, { attachments: [{ id: file.id }] });
  return { ...group, file };
}

test('a repeated request to create a group applies the edits made in between', async () => {
  const { owner, supervisor, runOperationAs, listDocuments } = await createGroup();

  await runOperationAs(owner, 'createTeamGroup', { requestId: 'one', name: 'Day shift', teammateIds: [supervisor.id] });

  expect(await listDocuments('teamThreads')).toMatchObject([
    { name: 'Day shift', memberIds: [owner.id, supervisor.id] },
  ]);
});

describe('direct threads', () => {
  test('two users who open each other at the same moment get one thread', async () => {
    const { agent, otherAgent, runOperationAs, listDocuments } = await backend.createWorkspace();

    const [first, second] = await Promise.all([
      runOperationAs(agent, 'openDirectThread', { userId: otherAgent.id }),
      runOperationAs(otherAgent, 'openDirectThread', { userId: agent.id }),
    ]);

    expect(second).toEqual(first);
    expect(await listDocuments('teamThreads')).toHaveLength(1);
  });

  test('a user outside the workspace is refused', async () => {
    const { agent, runOperationAs } = await backend.createWorkspace();

    await expect(runOperationAs(agent, 'openDirectThread', { userId: 'unknown' })).rejects.toMatchObject({
      details: { reason: 'teammate-unavailable' },
    });
  });
});

describe('messages', () => {
  test('a repeated request counts as one unread message', async () => {
    const { agent, owner, sendAs, readThread } = await createGroup();

    await Promise.all([sendAs(owner, { messageId: 'one' }), sendAs(owner, { messageId: 'one' })]);

    expect((await readThread()).memberStates).toMatchObject({
      [agent.id]: { unreadCount: 1 },
      [owner.id]: { unreadCount: 0 },
    });
  });

  test('reading an earlier message keeps a later one unread', async () => {
    const { agent, owner, sendAs, runInGroup, readThread } = await createGroup();
    await sendAs(owner, { messageId: 'first' });
    await sendAs(owner, { messageId: 'second' });

    await runInGroup(agent, 'markTeamThreadRead', { lastMessageId: 'first' });

    expect((await readThread()).memberStates[agent.id].unreadCount).toBeGreaterThan(0);
  });

  test.each([
    [' ', 'invalid-input'],
    ['x'.repeat(4097), 'text-too-long'],
  ])('an unacceptable body is refused (%#)', async (body, reason) => {
    const { owner, sendAs } = await createGroup();

    await expect(sendAs(owner, { body })).rejects.toMatchObject({ details: { reason } });
  });
});

describe('notifications', () => {
  test.each([
    [false, 'Hello', ['teamMessage']],
    [false, '@Ada Agent hello', ['mention']],
    [true, 'Hello', []],
    [true, '@Ada Agent hello', ['mention']],
  ])('with isMuted %s, %j notifies the other member of %j', async (isMuted, body, expectedKinds) => {
    const { agent, owner, sendAs, runInGroup, runPendingJobs, listPushes } = await createGroup();
    await runInGroup(agent, 'muteTeamThread', { isMuted });

    await sendAs(owner, { body, mentionedUserIds: [agent.id] });
    await runPendingJobs();

    expect(await listPushes()).toMatchObject(expectedKinds.map((kind) => ({ userId: agent.id, payload: { kind } })));
  });

  test('a mention of a user outside the thread does not notify them', async () => {
    const { admin, agent, owner, sendAs, runPendingJobs, listPushes } = await createGroup();

    await sendAs(owner, { body: '@Derin Admin', mentionedUserIds: [admin.id] });
    await runPendingJobs();

    expect(await listPushes()).toMatchObject([{ userId: agent.id }]);
  });
});

describe('membership', () => {
  test('an agent who does not own the group cannot change it', async () => {
    const { agent, runInGroup } = await createGroup();

    await expect(runInGroup(agent, 'updateTeamGroup', { name: 'Day shift' })).rejects.toMatchObject({
      details: { reason: 'insufficient-role' },
    });
  });

  test('an admin cannot join uninvited', async () => {
    const { admin, runInGroup } = await createGroup();

    await expect(runInGroup(admin, 'updateTeamGroup', { addedIds: [admin.id] })).rejects.toMatchObject(NOT_MEMBER);
  });

  test('a removed member cannot send', async () => {
    const { agent, sendAs, removeAgent } = await createGroup();

    await removeAgent();

    await expect(sendAs(agent)).rejects.toMatchObject(NOT_MEMBER);
  });

  test('another member succeeds an owner who leaves', async () => {
    const { agent, owner, runInGroup, readThread } = await createGroup();

    await runInGroup(owner, 'leaveTeamGroup');

    expect(await readThread()).toMatchObject({ ownerId: agent.id, memberIds: [agent.id] });
  });

  test('a deactivated user leaves their groups', async () => {
    const { admin, agent, owner, runOperationAs, runPendingJobs, readThread } = await createGroup();

    await runOperationAs(admin, 'deactivateUser', { userId: owner.id });
    await runPendingJobs();

    expect((await readThread()).memberIds).toEqual([agent.id]);
  });
});

describe('attachments', () => {
  test.each([
    ['agent', true],
    ['admin', false],
  ])('a download by the %s has ok %s', async (memberName, expected) => {
    const group = await createGroupWithFile();

    const response = await createAttachmentClient(backend, group[memberName]).downloadFile(group.file.url);

    expect(response.ok).toBe(expected);
  });

  test('a removed member gets no link to a file', async () => {
    const { agent, file, removeAgent, runOperationAs } = await createGroupWithFile();

    await removeAgent();

    await expect(runOperationAs(agent, 'createAttachmentLink', { attachmentId: file.id })).rejects.toMatchObject(
      NOT_MEMBER,
    );
  });

  test("a member's link opens a file without a token", async () => {
    const { agent, file, runOperationAs } = await createGroupWithFile();

    const { url } = await runOperationAs(agent, 'createAttachmentLink', { attachmentId: file.id });

    expect((await fetch(url)).status).toBe(200);
  });

  test('a link stops working when its member is removed', async () => {
    const { agent, file, removeAgent, runOperationAs } = await createGroupWithFile();
    const { url } = await runOperationAs(agent, 'createAttachmentLink', { attachmentId: file.id });

    await removeAgent();

    expect(await (await fetch(url)).json()).toMatchObject(NOT_MEMBER);
  });

  test("another user's upload cannot be attached", async () => {
    const { admin, owner, sendAs } = await createGroup();
    const { id } = await createAttachmentClient(backend, admin).uploadFile();

    await expect(sendAs(owner, { attachments: [{ id }] })).rejects.toMatchObject({ details: { field: 'attachments' } });
  });
});
