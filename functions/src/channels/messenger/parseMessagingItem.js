import * as z from 'zod/mini';

import {
  completeMessageEvent,
  externalIdSchema,
  optionalIdSchema,
  optionalTextSchema,
  parseEventTime,
} from '../webhookParsing.js';
import { parseMessengerContent, parseMessengerReferral } from './parseMessengerContent.js';

const CONTENT_KEYS = ['message', 'message_edit', 'reaction', 'postback', 'referral'];
const CHANNEL_STATUSES_BY_POLICY_ACTION = new Map([
  ['block', { status: 'error', errorReason: 'account-restricted' }],
  ['unblock', { status: 'connected', errorReason: null }],
]);

export function createMessengerCustomer(scopedId) {
  return { externalIds: [scopedId], phones: [], name: null, address: scopedId };
}

// A change carries the id of its target and none of its own. `version` distinguishes it from a redelivery.
function createChangeFields(kind, { mid }, version, content) {
  const targetExternalId = externalIdSchema.parse(mid);
  return { externalId: `${targetExternalId}:${kind}:${version}`, change: { kind, targetExternalId }, content };
}

function parsePayload(item) {
  const { message, message_edit: edit, reaction, postback, referral, timestamp } = item;
  if (message?.is_deleted) {
    return createChangeFields('deletion', message, 1, { type: 'deleted', body: '' });
  }
  if (message) {
    return { quotedExternalId: optionalIdSchema.parse(message.reply_to?.mid), content: parseMessengerContent(message) };
  }
  if (edit) {
    const content = { type: 'text', body: z.string().parse(edit.text) };
    return createChangeFields('edit', edit, edit.num_edit ?? timestamp, content);
  }
  if (reaction) {
    const emoji = reaction.action === 'react' ? (optionalTextSchema.parse(reaction.emoji) ?? '❤️') : '';
    return createChangeFields('reaction', reaction, `${timestamp}${emoji}`, { type: 'reaction', body: emoji });
  }
  const content = postback
    ? { type: 'buttonReply', body: z.string().parse(postback.title || postback.payload) }
    : { type: 'chatOpened', body: '' };
  return { content: { ...content, referral: parseMessengerReferral(postback?.referral ?? referral) } };
}

function parseReceipt({ delivery, read }, customer) {
  const { watermark, mid } = delivery ?? read;
  const position = mid
    ? { externalId: externalIdSchema.parse(mid) }
    : { watermarkAt: z.coerce.number().parse(watermark) };
  return { kind: 'watermark', customer, deliveryStatus: delivery ? 'delivered' : 'read', ...position };
}

/** Parses one item of `messaging` or `standby`. In standby another app controls the thread, and answers it. */
export function parseMessagingItem(item, { isStandby, now }) {
  const policyAction = (item['policy-enforcement'] ?? item.policy_enforcement)?.action;
  if (CHANNEL_STATUSES_BY_POLICY_ACTION.has(policyAction)) {
    return [{ kind: 'channelStatus', ...CHANNEL_STATUSES_BY_POLICY_ACTION.get(policyAction) }];
  }
  const isReceipt = Boolean(item.delivery ?? item.read);
  if (!isReceipt && !CONTENT_KEYS.some((key) => item[key])) {
    return [];
  }

  const direction = item.message?.is_echo ? 'out' : 'in';
  const party = direction === 'out' ? item.recipient : item.sender;
  const customer = createMessengerCustomer(externalIdSchema.parse(party.id ?? party.user_ref));
  if (isReceipt) {
    return [parseReceipt(item, customer)];
  }
  const event = {
    kind: 'messengerMessage',
    direction,
    customer,
    externalId: optionalIdSchema.parse((item.message ?? item.postback)?.mid) ?? `${customer.address}:${item.timestamp}`,
    correlationId: optionalIdSchema.parse(item.message?.metadata),
    at: Math.round(parseEventTime(item.timestamp / 1000, now)),
  };
  return completeMessageEvent(event, item, () => {
    const payload = parsePayload(item);
    return { ...payload, content: { ...payload.content, isAutoReplySuppressed: isStandby } };
  });
}
