import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import * as z from 'zod/mini';

import { sendGraphError } from './graphResponses.js';
import { createMessagingItem, createMessengerId, createMessengerWebhook } from './messengerPayloads.js';

const EVENT_INTERVAL_MS = 400;

const metadataSchema = z.optional(z.string().check(z.maxLength(1000)));
const attachmentSchema = z.strictObject({
  type: z.enum(['image', 'video', 'audio', 'file']),
  payload: z.strictObject({ url: z.url() }),
});
const messageSchema = z.union([
  z.strictObject({ text: z.string().check(z.minLength(1)), metadata: metadataSchema }),
  z.strictObject({ attachment: attachmentSchema, metadata: metadataSchema }),
]);
const directFields = { recipient: z.strictObject({ id: z.string() }), message: messageSchema };
const requestSchema = z.union([
  z.strictObject({ ...directFields, messaging_type: z.literal('RESPONSE') }),
  z.strictObject({ ...directFields, messaging_type: z.literal('MESSAGE_TAG'), tag: z.literal('HUMAN_AGENT') }),
  z.strictObject({ recipient: z.strictObject({ comment_id: z.string() }), message: messageSchema }),
]);

// The status `sent` is an echo. Instagram has no `delivered`.
function describeEvent(channel, status, { externalId, body: { message } }) {
  const isInstagram = channel.type === 'instagram';
  if (status === 'sent') {
    const attachments = message.attachment && [message.attachment];
    return { id: externalId, body: message.text, message: { is_echo: true, metadata: message.metadata, attachments } };
  }
  if (status === 'read') {
    return { event: { read: isInstagram ? { mid: externalId } : { watermark: Date.now() } } };
  }
  return isInstagram ? null : { event: { delivery: { mids: [externalId], watermark: Date.now() } } };
}

/** Handles the Send API of Messenger and Instagram, with the faults of `injectFault`. */
export function createMessengerSendHandler(dependencies, channelsByAccountId) {
  async function reportEvents(acceptedMessage, senderId, fault) {
    const { accountId, body } = acceptedMessage;
    // Only Facebook accepts `metadata`, which identifies an account that no fake customer has written to.
    const channel = channelsByAccountId.get(accountId) ?? {
      type: body.message.metadata ? 'facebook' : 'instagram',
      externalAccountId: accountId,
    };
    for (const status of fault.statuses ?? dependencies.defaultStatuses) {
      await sleep(fault.shouldReportBeforeResponse ? 0 : EVENT_INTERVAL_MS);
      const fields = describeEvent(channel, status, acceptedMessage);
      const messaging = fields ? [createMessagingItem(channel, { senderId, ...fields })] : [];
      await dependencies.deliverWebhook(createMessengerWebhook(channel, { messaging }));
    }
  }

  return async function handleSendRequest({ body, params: { accountId }, socket }, response) {
    const fault = requestSchema.safeParse(body).success ? dependencies.takeFault(accountId) : { errorCode: 100 };
    if (fault.errorCode) {
      sendGraphError(response, { code: fault.errorCode, subcode: fault.errorSubcode, httpStatus: fault.httpStatus });
      return;
    }
    const recipientId = body.recipient.id ?? String(randomInt(10 ** 12));
    const acceptedMessage = { accountId, externalId: createMessengerId(), body };
    dependencies.recordAcceptedMessage(acceptedMessage);

    const reporting = reportEvents(acceptedMessage, recipientId, fault).catch(console.warn);
    await (fault.shouldReportBeforeResponse && reporting);
    if (fault.shouldDropResponse) {
      socket.destroy();
    } else {
      response.json({ recipient_id: recipientId, message_id: acceptedMessage.externalId });
    }
  };
}
