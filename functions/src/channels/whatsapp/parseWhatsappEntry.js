import * as z from 'zod/mini';

import { classifyGraphError } from '../../gateways/classifyGraphError.js';
import { parseTemplateChange, TEMPLATE_WEBHOOK_FIELDS } from '../../templates/parseTemplateChange.js';
import { externalIdSchema, optionalIdSchema, parseEach, parseIsolated } from '../webhookParsing.js';
import { createWhatsappCustomer } from './createWhatsappCustomer.js';
import { parseWhatsappMessage } from './parseWhatsappMessage.js';

const statusSchema = z.object({
  id: externalIdSchema,
  status: z.enum(['sent', 'delivered', 'read', 'played', 'failed']),
  biz_opaque_callback_data: optionalIdSchema,
  errors: z.catch(z._default(z.array(z.object({ code: z.number() })), []), []),
});

const REMOVED_STATUS = { status: 'disconnected', errorReason: 'account-removed' };
const RESTRICTED_STATUS = { status: 'error', errorReason: 'account-restricted' };
const CONNECTED_STATUS = { status: 'connected', errorReason: null };
const CHANNEL_STATUSES_BY_ACCOUNT_EVENT = new Map([
  ['PARTNER_REMOVED', REMOVED_STATUS],
  ['PARTNER_APP_UNINSTALLED', REMOVED_STATUS],
  ['ACCOUNT_DELETED', REMOVED_STATUS],
  ['ACCOUNT_OFFBOARDED', REMOVED_STATUS],
  ['ACCOUNT_RESTRICTION', RESTRICTED_STATUS],
  ['DISABLED_UPDATE', RESTRICTED_STATUS],
  ['ACCOUNT_RECONNECTED', CONNECTED_STATUS],
]);

function parseStatus(rawStatus) {
  const { id, status, biz_opaque_callback_data: correlationId, errors } = statusSchema.parse(rawStatus);
  return [
    {
      kind: 'deliveryStatus',
      externalId: id,
      correlationId,
      deliveryStatus: status === 'played' ? 'read' : status,
      failureReason: status === 'failed' ? classifyGraphError(errors[0] ?? {}).reason : null,
    },
  ];
}

function parseUserIdUpdate(update) {
  const customer = createWhatsappCustomer({
    waId: optionalIdSchema.parse(update.wa_id),
    userId: externalIdSchema.parse(update.user_id.current),
    previousIds: [optionalIdSchema.parse(update.user_id.previous)],
  });
  return [{ kind: 'customerUpdate', customer, conversationFields: { recipientAddress: customer.address } }];
}

function parseUserPreference(preference) {
  if (preference.category !== 'marketing_messages') {
    return [];
  }
  const customer = createWhatsappCustomer({
    waId: optionalIdSchema.parse(preference.wa_id),
    userId: optionalIdSchema.parse(preference.user_id),
  });
  return [
    { kind: 'customerUpdate', customer, conversationFields: { hasStoppedMarketing: preference.value === 'stop' } },
  ];
}

function parseAccountUpdate(entry, value) {
  const isReinstated = value.ban_info?.waba_ban_state === 'REINSTATE';
  const channelStatus = isReinstated ? CONNECTED_STATUS : CHANNEL_STATUSES_BY_ACCOUNT_EVENT.get(value.event);
  // In a partner event, `entry.id` is the partner's own id.
  const businessAccountId = externalIdSchema.parse(value.waba_info?.waba_id ?? entry.id);
  return channelStatus ? [{ kind: 'accountStatus', businessAccountId, channelStatus }] : [];
}

function parsePhoneNumberEvents({ field, value }, now) {
  switch (field) {
    case 'messages':
      return [
        ...parseEach(value.messages, (message) => parseWhatsappMessage(message, { value, direction: 'in', now })),
        ...parseEach(value.statuses, parseStatus),
      ];
    case 'smb_message_echoes':
      return parseEach(value.message_echoes, (echo) => parseWhatsappMessage(echo, { value, direction: 'out', now }));
    case 'user_id_update':
      return parseEach(value.user_id_update, parseUserIdUpdate);
    case 'user_preferences':
      return parseEach(value.user_preferences, parseUserPreference);
    default:
      return [];
  }
}

function parseChange(entry, change, now) {
  if (change.field === 'account_update') {
    return parseAccountUpdate(entry, change.value);
  }
  if (TEMPLATE_WEBHOOK_FIELDS.includes(change.field)) {
    return [parseTemplateChange(entry, change, now)];
  }
  return parsePhoneNumberEvents(change, now).map((event) => ({
    ...event,
    channelType: 'whatsapp',
    externalAccountId: externalIdSchema.parse(change.value.metadata?.phone_number_id),
  }));
}

export function parseWhatsappEntry(entry, now) {
  return parseIsolated(entry, () => parseEach(entry.changes, (change) => parseChange(entry, change, now)));
}
