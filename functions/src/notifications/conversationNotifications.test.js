import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

function updateUser({ workspaceRef }, member, fields) {
  return workspaceRef.collection('users').doc(member.id).update(fields);
}

async function notifyAssignee(assigneeFields) {
  const workspace = await backend.createWorkspace();
  await updateUser(workspace, workspace.agent, assigneeFields);
  const conversation = await workspace.createConversation({
    name: 'Elif Şahin',
    assignee: workspace.agent,
    body: 'Is it ready?',
  });
  await workspace.runPendingJobs();
  return { ...workspace, conversation, pushes: await workspace.listPushes() };
}

test.each(['available', 'busy'])('a new message notifies its %s assignee only', async (availability) => {
  const { agent, conversation, pushes } = await notifyAssignee({ availability });

  expect(pushes).toMatchObject([
    {
      userId: agent.id,
      payload: { kind: 'newMessage', recordId: conversation.id, title: 'Elif Şahin', body: 'Is it ready?' },
    },
  ]);
});

test.each([
  ['is offline', { availability: 'offline' }],
  ['has muted new messages', { notificationPreferences: { mutedKinds: ['newMessage'] } }],
])('an assignee who %s is not notified', async (description, fields) => {
  expect((await notifyAssignee(fields)).pushes).toEqual([]);
});

test("a hidden preview is replaced by text in the recipient's language", async () => {
  const { pushes } = await notifyAssignee({ language: 'tr', notificationPreferences: { shouldHidePreviews: true } });

  expect(pushes).toMatchObject([{ payload: { body: 'Yeni mesaj' } }]);
});

test('a new conversation notifies the available users once, however many messages it has', async () => {
  const workspace = await backend.createWorkspace();
  await updateUser(workspace, workspace.otherAgent, { availability: 'busy' });
  await updateUser(workspace, workspace.admin, { availability: 'offline' });
  const { customer } = await workspace.createConversation();
  await workspace.receiveMessage({ ...customer, body: 'Hello?' });

  await workspace.runPendingJobs();

  const recipientIds = (await workspace.listPushes()).map(({ userId }) => userId);
  expect(recipientIds.sort()).toEqual([workspace.agent.id, workspace.supervisor.id].sort());
});

test('a redelivered message and concurrent runs of its job notify once', async () => {
  const { agent, createConversation, receiveMessage, runPendingJobs, listPushes } = await backend.createWorkspace();
  const { customer } = await createConversation({ assignee: agent, id: 'm1' });
  await receiveMessage({ ...customer, id: 'm1', body: 'Hello' });

  await Promise.all([runPendingJobs(), runPendingJobs()]);

  expect(await listPushes()).toHaveLength(1);
});

test('a supervisor who transfers a conversation to themselves is not notified', async () => {
  const { agent, supervisor, conversation, runOperationAs, runPendingJobs, listPushes } = await notifyAssignee({
    availability: 'busy',
  });

  await runOperationAs(supervisor, 'transferConversation', { conversationId: conversation.id, userId: supervisor.id });
  await runPendingJobs();

  expect(await listPushes()).toMatchObject([{ userId: agent.id }]);
});
