import { randomUUID } from 'node:crypto';

import { getTeamMessagesPath } from '@dostika/domain/teamChat';

/** Adds the group "Night shift" to a test workspace. `otherAgent` owns it, and `agent` is its other member. */
export async function createGroupFixture(workspace) {
  const { agent, otherAgent: owner, runOperationAs, readDocument, listDocuments } = workspace;
  const group = { requestId: 'one', name: 'Night shift', teammateIds: [agent.id] };
  const { threadId } = await runOperationAs(owner, 'createTeamGroup', group);
  const runInGroup = (member, operationName, input) => runOperationAs(member, operationName, { threadId, ...input });

  return {
    ...workspace,
    owner,
    threadId,
    runInGroup,
    sendAs: (member, input) =>
      runInGroup(member, 'sendTeamMessage', { messageId: randomUUID(), body: 'Hello', ...input }),
    removeAgent: () => runInGroup(owner, 'updateTeamGroup', { removedIds: [agent.id] }),
    readThread: () => readDocument(`teamThreads/${threadId}`),
    async listWrittenMessages() {
      const messages = await listDocuments(getTeamMessagesPath(threadId));
      return messages.filter(({ type }) => type !== 'event').sort((first, second) => first.at - second.at);
    },
  };
}
