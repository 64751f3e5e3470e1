import { randomUUID } from 'node:crypto';

import { runOperationInProcess, storeWhatsappMessage } from './inProcessCalls.js';

/** Replays a conversation's steps through the production handlers, each with the clock set to its time. */
export async function seedConversation(
  { services, fakeMeta, workspaceRef, channel, membersById },
  { customer, steps },
) {
  let inbound;

  for (const { minutesAgo, memberId, operationName, input, reply, fault, ...message } of steps) {
    const at = Date.now() - minutesAgo * 60000;
    const pastServices = { ...services, getNow: () => at };
    const runOperation = (name, fields) =>
      runOperationInProcess(pastServices, membersById[memberId], name, {
        conversationId: inbound.conversationId,
        ...fields,
      });

    if (!memberId) {
      inbound = await storeWhatsappMessage(pastServices, { workspaceRef, channel }, { ...customer, ...message, at });
    } else if (reply) {
      fakeMeta.injectFault(channel.externalAccountId, {
        statuses: ['read'],
        shouldReportBeforeResponse: true,
        ...fault,
      });
      await runOperation('markConversationRead', { lastInboundMessageId: inbound.messageId });
      await runOperation('sendMessage', { messageId: randomUUID(), body: reply });
    } else {
      await runOperation(operationName, input);
    }
  }
}
