import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

test("the assignee's reading clears unread", async () => {
  const { agent, createConversation, runOperationAs, readDocument } = await backend.createWorkspace();
  const { id, lastInboundMessageId } = await createConversation({ assignee: agent });

  await runOperationAs(agent, 'markConversationRead', { conversationId: id, lastInboundMessageId });

  expect(await readDocument(`conversations/${id}`)).toMatchObject({ unread: 0 });
});

test("a supervisor's reading keeps unread", async () => {
  const { agent, supervisor, createConversation, runOperationAs, readDocument } = await backend.createWorkspace();
  const { id, lastInboundMessageId } = await createConversation({ assignee: agent });

  await runOperationAs(supervisor, 'markConversationRead', { conversationId: id, lastInboundMessageId });

  expect(await readDocument(`conversations/${id}`)).toMatchObject({ unread: 1 });
});

test('a message that arrived after the reading keeps unread', async () => {
  const { agent, createConversation, receiveMessage, runOperationAs, readDocument } = await backend.createWorkspace();
  const { id, customer, lastInboundMessageId } = await createConversation({ assignee: agent });
  await receiveMessage({ ...customer, body: 'Hello?' });

  await runOperationAs(agent, 'markConversationRead', { conversationId: id, lastInboundMessageId });

  expect(await readDocument(`conversations/${id}`)).toMatchObject({ unread: 2 });
});
