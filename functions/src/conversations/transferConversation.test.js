import { createMember, createTeam } from '../../../dev/seed/factories.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

test('the assignee transfers to a teammate', async () => {
  const { agent, otherAgent, createConversation, runOperationAs, readDocument } = await backend.createWorkspace();
  const { id } = await createConversation({ assignee: agent });

  await runOperationAs(agent, 'transferConversation', { conversationId: id, userId: otherAgent.id });

  expect(await readDocument(`conversations/${id}`)).toMatchObject({ status: 'assigned', assigneeId: otherAgent.id });
});

test('the note becomes an internal message', async () => {
  const { agent, otherAgent, createConversation, runOperationAs, listMessages } = await backend.createWorkspace();
  const { id } = await createConversation({ assignee: agent });

  await runOperationAs(agent, 'transferConversation', { conversationId: id, userId: otherAgent.id, note: 'Urgent' });

  expect((await listMessages(id)).at(-1)).toMatchObject({ direction: 'internal', body: 'Urgent', sentById: agent.id });
});

test("an agent cannot transfer a teammate's conversation", async () => {
  const { agent, otherAgent, createConversation, runOperationAs } = await backend.createWorkspace();
  const { id } = await createConversation({ assignee: otherAgent });

  const request = runOperationAs(agent, 'transferConversation', { conversationId: id, userId: agent.id });

  await expect(request).rejects.toMatchObject({ details: { reason: 'not-assignee' } });
});

test("a supervisor transfers an agent's conversation", async () => {
  const { agent, otherAgent, supervisor, createConversation, runOperationAs } = await backend.createWorkspace();
  const { id } = await createConversation({ assignee: agent });

  const result = await runOperationAs(supervisor, 'transferConversation', {
    conversationId: id,
    userId: otherAgent.id,
  });

  expect(result).toEqual({ assigneeId: otherAgent.id });
});

test('rejects a deactivated recipient', async () => {
  const { agent, workspaceRef, createConversation, runOperationAs } = await backend.createWorkspace();
  const formerAgent = await createMember(backend.services, workspaceRef, { status: 'deactivated' });
  const { id } = await createConversation({ assignee: agent });

  const request = runOperationAs(agent, 'transferConversation', { conversationId: id, userId: formerAgent.id });

  await expect(request).rejects.toMatchObject({ details: { reason: 'assignee-deactivated' } });
});

test('a team transfer goes to the available member with the fewest open conversations', async () => {
  const { agent, otherAgent, supervisor, workspaceRef, createConversation, runOperationAs } =
    await backend.createWorkspace();
  const busyAgent = await createMember(backend.services, workspaceRef, { availability: 'busy' });
  const team = await createTeam(workspaceRef, { name: 'Sales', members: [busyAgent, otherAgent, supervisor] });
  await createConversation({ assignee: otherAgent });
  const { id } = await createConversation({ assignee: agent });

  const result = await runOperationAs(agent, 'transferConversation', { conversationId: id, teamId: team.id });

  expect(result).toEqual({ assigneeId: supervisor.id });
});

test('rejects a team with no other available member', async () => {
  const { agent, workspaceRef, createConversation, runOperationAs } = await backend.createWorkspace();
  const offlineAgent = await createMember(backend.services, workspaceRef, { availability: 'offline' });
  const team = await createTeam(workspaceRef, { name: 'Sales', members: [agent, offlineAgent] });
  const { id } = await createConversation({ assignee: agent });

  const request = runOperationAs(agent, 'transferConversation', { conversationId: id, teamId: team.id });

  await expect(request).rejects.toMatchObject({ details: { reason: 'no-available-member' } });
});

test('rejects a request with both a user and a team', async () => {
  const { agent, runOperationAs } = await backend.createWorkspace();

  const request = runOperationAs(agent, 'transferConversation', { conversationId: 'a', userId: 'b', teamId: 'c' });

  await expect(request).rejects.toMatchObject({ code: 'invalid-argument' });
});
