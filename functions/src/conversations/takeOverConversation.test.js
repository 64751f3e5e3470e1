import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

test('assigns the conversation to the caller', async () => {
  const { agent, createConversation, runOperationAs, readDocument } = await backend.createWorkspace();
  const { id } = await createConversation();

  await runOperationAs(agent, 'takeOverConversation', { conversationId: id });

  expect(await readDocument(`conversations/${id}`)).toMatchObject({ status: 'assigned', assigneeId: agent.id });
});

test('rejects a conversation that has an assignee, and names the assignee', async () => {
  const { agent, otherAgent, createConversation, runOperationAs } = await backend.createWorkspace();
  const { id } = await createConversation({ assignee: otherAgent });

  const request = runOperationAs(agent, 'takeOverConversation', { conversationId: id });

  await expect(request).rejects.toMatchObject({ details: { reason: 'already-assigned', assigneeId: otherAgent.id } });
});

test('one of several concurrent requests succeeds', async () => {
  const { agent, otherAgent, supervisor, createConversation, runOperationAs } = await backend.createWorkspace();
  const { id } = await createConversation();

  const results = await Promise.allSettled(
    [agent, otherAgent, supervisor].map((member) =>
      runOperationAs(member, 'takeOverConversation', { conversationId: id }),
    ),
  );

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected', 'rejected']);
});

test('a repeated request records one event', async () => {
  const { agent, createConversation, runOperationAs, listMessages } = await backend.createWorkspace();
  const { id } = await createConversation({ assignee: agent });

  await runOperationAs(agent, 'takeOverConversation', { conversationId: id });

  const events = (await listMessages(id)).filter(({ type }) => type === 'event');
  expect(events).toMatchObject([{ sentById: agent.id, details: { eventName: 'takenOver' } }]);
});

test('rejects a closed conversation', async () => {
  const { agent, createConversation, runOperationAs } = await backend.createWorkspace();
  const { id } = await createConversation({ assignee: agent });
  await runOperationAs(agent, 'closeConversation', { conversationId: id });

  const request = runOperationAs(agent, 'takeOverConversation', { conversationId: id });

  await expect(request).rejects.toMatchObject({ details: { reason: 'conversation-closed' } });
});
