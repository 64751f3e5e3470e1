import { randomUUID } from 'node:crypto';

import { createStatusValue, createWhatsappWebhook } from '../../dev/servers/meta/whatsappPayloads.js';

/** Creates a conversation that the agent holds, and the calls that concern one reply in it. */
export async function createReplyFixture(backend, conversationFields) {
  const workspace = await backend.createWorkspace();
  const { agent, channel, runOperationAs, readDocument } = workspace;
  const conversation = await workspace.createConversation({ assignee: agent, ...conversationFields });
  const ids = { conversationId: conversation.id, messageId: randomUUID() };

  return {
    ...workspace,
    ids,
    sendReply: (fields) => runOperationAs(agent, 'sendMessage', { ...ids, body: 'On its way', ...fields }),
    retryReply: (attemptCount) => runOperationAs(agent, 'retryMessage', { ...ids, attemptCount }),
    readReply: () => readDocument(`conversations/${conversation.id}/messages/${ids.messageId}`),
    readConversation: () => readDocument(`conversations/${conversation.id}`),
    injectFault: (fault) => backend.fakeMeta.injectFault(channel.externalAccountId, fault),
    getAcceptedMessages: () => backend.fakeMeta.getAcceptedMessages(channel.externalAccountId),
    reportStatus: (status) =>
      backend.fakeMeta.deliverWebhook(createWhatsappWebhook(channel, [createStatusValue(status)])),
  };
}
