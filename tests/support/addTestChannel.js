import { randomUUID } from 'node:crypto';

import { createChannel } from '../../dev/seed/factories.js';
import { receiveComment, receiveCustomerMessage } from '../../dev/seed/receiveCustomerMessage.js';

/** Extends a test workspace with a channel of any type, and the calls that concern one customer on it. */
export async function addTestChannel(workspace, channelFields) {
  const { services, workspaceRef, agent, runOperationAs, listDocuments, listMessages } = workspace;
  const channel = await createChannel(services, workspaceRef, channelFields);
  const context = { ...services, workspaceRef, channelId: channel.id };
  const customer = { name: 'Derya Koç', senderId: randomUUID(), waId: '905321112233', email: 'derya@example.org' };
  const readConversation = async () => (await listDocuments('conversations'))[0];

  async function takeOverConversation() {
    const { id: conversationId } = await readConversation();
    await runOperationAs(agent, 'takeOverConversation', { conversationId });
    return conversationId;
  }

  async function writeAsAgent(operationName, fields) {
    const ids = { conversationId: await takeOverConversation(), messageId: randomUUID() };
    return (await runOperationAs(agent, operationName, { ...ids, ...fields })).document;
  }

  return {
    ...workspace,
    channel,
    context,
    customer,
    readConversation,
    takeOverConversation,
    listThread: async () => (await listMessages((await readConversation()).id)).filter(({ type }) => type !== 'event'),
    receiveMessage: (message) =>
      receiveCustomerMessage(context, channel, { ...customer, body: 'Where is my order?', ...message }),
    receiveComment: (comment) => receiveComment(context, channel, { name: customer.name, ...comment }),
    sendReply: (fields) => writeAsAgent('sendMessage', { body: 'On its way', ...fields }),
    addNote: (body) => writeAsAgent('addConversationNote', { body }),
  };
}
