import { createReplyFixture } from '../../../tests/support/createReplyFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

async function createAssignedFixture() {
  const fixture = await createReplyFixture(backend);
  const { conversationId } = fixture.ids;
  return {
    ...fixture,
    runAs: (member, operationName) => fixture.runOperationAs(member, operationName, { conversationId }),
  };
}

test('the assignee returns a conversation to Unassigned', async () => {
  const { agent, runAs, readConversation } = await createAssignedFixture();

  await runAs(agent, 'releaseConversation');

  expect(await readConversation()).toMatchObject({ status: 'unassigned', assigneeId: null, isAwaitingReply: true });
});

test("an agent cannot return a teammate's conversation", async () => {
  const { otherAgent, runAs } = await createAssignedFixture();

  await expect(runAs(otherAgent, 'releaseConversation')).rejects.toMatchObject({ details: { reason: 'not-assignee' } });
});

test('the member who reopens a conversation holds it', async () => {
  const { agent, otherAgent, runAs, readConversation } = await createAssignedFixture();
  await runAs(agent, 'closeConversation');

  await runAs(otherAgent, 'reopenConversation');

  expect(await readConversation()).toMatchObject({ status: 'assigned', assigneeId: otherAgent.id });
});

test('reopening does not take a conversation from its assignee', async () => {
  const { otherAgent, runAs } = await createAssignedFixture();

  await expect(runAs(otherAgent, 'reopenConversation')).rejects.toMatchObject({
    details: { reason: 'already-assigned' },
  });
});
