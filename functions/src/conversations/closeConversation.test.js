import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

test('closes with the tag, keeps the assignee and stops the SLA age', async () => {
  const { agent, createConversation, runOperationAs, readDocument } = await backend.createWorkspace();
  const { id } = await createConversation({ assignee: agent });

  await runOperationAs(agent, 'closeConversation', { conversationId: id, tag: 'Refund' });

  expect(await readDocument(`conversations/${id}`)).toMatchObject({
    status: 'closed',
    closeTag: 'Refund',
    assigneeId: agent.id,
    slaStartedAt: null,
  });
});

test("an agent cannot close a teammate's conversation", async () => {
  const { agent, otherAgent, createConversation, runOperationAs } = await backend.createWorkspace();
  const { id } = await createConversation({ assignee: otherAgent });

  const request = runOperationAs(agent, 'closeConversation', { conversationId: id });

  await expect(request).rejects.toMatchObject({ details: { reason: 'not-assignee' } });
});

test('a supervisor closes an unassigned conversation', async () => {
  const { supervisor, createConversation, runOperationAs, readDocument } = await backend.createWorkspace();
  const { id } = await createConversation();

  await runOperationAs(supervisor, 'closeConversation', { conversationId: id });

  expect(await readDocument(`conversations/${id}`)).toMatchObject({ status: 'closed' });
});

test('rejects when a customer message arrived after the last seen one', async () => {
  const { agent, createConversation, receiveMessage, runOperationAs } = await backend.createWorkspace();
  const { id, customer, lastMessage } = await createConversation({ assignee: agent });
  await receiveMessage({ ...customer, body: 'One more question' });

  const request = runOperationAs(agent, 'closeConversation', { conversationId: id, lastSeenMessageId: lastMessage.id });

  await expect(request).rejects.toMatchObject({ details: { reason: 'unseen-message' } });
});

test("rejects when the customer's first message arrived unseen", async () => {
  const { agent, channel, receiveMessage, runOperationAs } = await backend.createWorkspace();
  const { conversationId } = await runOperationAs(agent, 'startConversation', {
    channelId: channel.id,
    phone: '+905551112233',
  });
  await receiveMessage({ waId: '905551112233', body: 'Yes, please' });

  const request = runOperationAs(agent, 'closeConversation', { conversationId, lastSeenMessageId: null });

  await expect(request).rejects.toMatchObject({ details: { reason: 'unseen-message' } });
});

test('a new inbound message reopens the conversation as unassigned', async () => {
  const { agent, createConversation, receiveMessage, runOperationAs, readDocument } = await backend.createWorkspace();
  const { id, customer } = await createConversation({ assignee: agent });
  await runOperationAs(agent, 'closeConversation', { conversationId: id, tag: 'Refund' });

  await receiveMessage({ ...customer, body: 'Hello again' });

  expect(await readDocument(`conversations/${id}`)).toMatchObject({
    status: 'unassigned',
    assigneeId: null,
    closeTag: null,
  });
});
