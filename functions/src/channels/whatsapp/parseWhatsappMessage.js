import * as z from 'zod/mini';

import {
  completeMessageEvent,
  externalIdSchema,
  optionalIdSchema,
  optionalTextSchema,
  parseEventTime,
} from '../webhookParsing.js';
import { createWhatsappCustomer } from './createWhatsappCustomer.js';
import { parseWhatsappContent } from './parseWhatsappContent.js';

const profileTextSchema = z.catch(z.optional(z.string().check(z.trim(), z.maxLength(256))), undefined);

const contactsSchema = z.array(
  z.object({
    wa_id: optionalIdSchema,
    user_id: optionalIdSchema,
    profile: z.optional(z.object({ name: profileTextSchema, username: profileTextSchema })),
  }),
);

const envelopeSchema = z.object({
  id: externalIdSchema,
  from: optionalIdSchema,
  from_user_id: optionalIdSchema,
  to: optionalIdSchema,
  to_user_id: optionalIdSchema,
  group_id: optionalIdSchema,
  system: z.optional(
    z.object({
      wa_id: optionalIdSchema,
      new_wa_id: optionalIdSchema,
      user_id: optionalIdSchema,
      previous_user_id: optionalIdSchema,
    }),
  ),
});

const referralSchema = z.object({
  source_url: optionalTextSchema,
  headline: optionalTextSchema,
  body: optionalTextSchema,
});

function findProfile(rawContacts, { waId, userId }) {
  const contacts = contactsSchema.safeParse(rawContacts).data ?? [];
  if (!waId && !userId) {
    return contacts.length === 1 ? contacts[0] : undefined;
  }
  return contacts.find((contact) => (waId && contact.wa_id === waId) || (userId && contact.user_id === userId));
}

function parseCustomer(envelope, { value, direction }) {
  const ids =
    direction === 'in'
      ? { waId: envelope.from, userId: envelope.from_user_id }
      : { waId: envelope.to, userId: envelope.to_user_id };
  const contact = findProfile(value.contacts, ids);
  const waId = ids.waId ?? contact?.wa_id;
  const userId = ids.userId ?? contact?.user_id;
  const { system } = envelope;

  // A system message comes from the customer's previous ids and names the new ones.
  const currentWaId = system?.wa_id ?? system?.new_wa_id ?? waId;
  const customer = createWhatsappCustomer({
    waId: currentWaId,
    userId: system?.user_id ?? userId,
    previousIds: [system?.previous_user_id, userId, waId],
    name: contact?.profile?.name || contact?.profile?.username || null,
  });
  return waId && waId !== currentWaId ? { ...customer, formerWaId: waId } : customer;
}

function createChange(kind, targetExternalId) {
  return { kind, targetExternalId: externalIdSchema.parse(targetExternalId) };
}

function parseReferral(rawReferral) {
  const referral = referralSchema.safeParse(rawReferral).data;
  return referral ? { url: referral.source_url, headline: referral.headline, body: referral.body } : null;
}

function parsePayload(message) {
  switch (message.type) {
    case 'reaction':
      return {
        change: createChange('reaction', message.reaction.message_id),
        content: { type: 'reaction', body: optionalTextSchema.parse(message.reaction.emoji) ?? '' },
      };
    case 'edit':
      return {
        change: createChange('edit', message.edit.original_message_id),
        content: parseWhatsappContent(message.edit.message),
      };
    case 'revoke':
      return {
        change: createChange('deletion', message.revoke.original_message_id),
        content: { type: 'deleted', body: '' },
      };
    default:
      return {
        quotedExternalId: optionalIdSchema.parse(message.context?.id),
        content: {
          ...parseWhatsappContent(message),
          isForwarded: Boolean(message.context?.forwarded || message.context?.frequently_forwarded),
          referral: parseReferral(message.referral),
          productId: optionalIdSchema.parse(message.context?.referred_product?.product_retailer_id),
        },
      };
  }
}

/** `value` is the webhook change that holds `message`. `direction` is `out` for an echo from the Business app. */
export function parseWhatsappMessage(message, { value, direction, now }) {
  const envelope = envelopeSchema.parse(message);
  const event = {
    kind: 'message',
    direction,
    externalId: envelope.id,
    at: parseEventTime(message.timestamp, now),
    customer: parseCustomer(envelope, { value, direction }),
    groupId: envelope.group_id,
  };
  return completeMessageEvent(event, message, parsePayload);
}
