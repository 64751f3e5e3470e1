import { createTeam } from '../../../dev/seed/factories.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

test('the workload has the queue, its longest wait and the assigned count', async () => {
  const { agent, supervisor, createConversation, runOperationAs } = await backend.createWorkspace();
  await createConversation({ assignee: agent, at: Date.now() - 900000 });
  const oldest = await createConversation({ at: Date.now() - 600000 });
  await createConversation();

  expect(await runOperationAs(supervisor, 'getTeamWorkload')).toEqual({
    queueCount: 2,
    longestWait: { conversationId: oldest.id, startedAt: oldest.slaStartedAt },
    assignedCount: 1,
  });
});

test('a transfer of all conversations to a team spreads them over its members', async () => {
  const workspace = await backend.createWorkspace();
  const { agent, otherAgent, supervisor, runOperationAs } = workspace;
  await createTeam(workspace.workspaceRef, { id: 'care', name: 'Care', members: [agent, otherAgent, supervisor] });
  await Promise.all(Array.from({ length: 4 }, () => workspace.createConversation({ assignee: agent })));

  await runOperationAs(supervisor, 'transferAllConversations', { fromUserId: agent.id, teamId: 'care' });

  const userIds = [agent.id, otherAgent.id, supervisor.id];
  const { countsByUserId } = await runOperationAs(supervisor, 'getOpenConversationCounts', { userIds });
  expect(countsByUserId).toEqual({ [agent.id]: 0, [otherAgent.id]: 2, [supervisor.id]: 2 });
});
