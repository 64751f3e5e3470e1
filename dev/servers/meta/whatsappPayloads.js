import { randomUUID } from 'node:crypto';

export function createWhatsappMessageId() {
  return `wamid.${Buffer.from(randomUUID()).toString('base64')}`;
}

function formatTimestamp(time) {
  return String(Math.floor(time / 1000));
}

/** Wraps each of `values` in a change of one webhook for `channel`. */
export function createWhatsappWebhook(channel, values, field = 'messages') {
  const metadata = { display_phone_number: '902125550100', phone_number_id: channel.externalAccountId };
  return {
    object: 'whatsapp_business_account',
    entry: [
      {
        id: channel.businessAccountId ?? '0',
        changes: values.map((value) => ({ field, value: { messaging_product: 'whatsapp', metadata, ...value } })),
      },
    ],
  };
}

/** Pass `body` for a text, or `content` with the fields of any other type. `waId` or `userId` may be missing. */
export function createCustomerMessageValue({
  waId,
  userId,
  name,
  groupId,
  body,
  content = { type: 'text', text: { body } },
  id = createWhatsappMessageId(),
  at = Date.now(),
}) {
  return {
    contacts: [{ profile: { name }, wa_id: waId, user_id: userId }],
    messages: [{ id, from: waId, from_user_id: userId, group_id: groupId, timestamp: formatTimestamp(at), ...content }],
  };
}

export function createStatusValue({ id, status, correlationId, errorCode }) {
  const errors = errorCode ? [{ code: errorCode, title: `Error ${errorCode}` }] : undefined;
  return {
    statuses: [{ id, status, timestamp: formatTimestamp(Date.now()), biz_opaque_callback_data: correlationId, errors }],
  };
}
