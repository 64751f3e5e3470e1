import { truncateText } from './truncateText.js';

const PREVIEW_LENGTH = 140;

export function getMessagesPath(conversationId) {
  return `conversations/${conversationId}/messages`;
}

/** `fields` needs `conversationId`, `direction` and `at`. `details` holds what is particular to the `type`. */
export function createMessage(fields) {
  return {
    type: 'text',
    body: '',
    attachments: [],
    details: null,
    templateId: null,
    sentById: null,
    senderName: null,
    deliveryStatus: 'delivered',
    failureReason: null,
    externalId: null,
    quotedMessage: null,
    referral: null,
    reactions: [],
    isForwarded: false,
    editedAt: null,
    ...fields,
  };
}

/** Returns the copy of a message that an Inbox row or a quote shows. */
export function summarizeMessage({
  id,
  direction,
  type,
  body,
  attachments,
  deliveryStatus,
  senderName,
  sentById,
  email,
}) {
  const text = body || email?.subject || (attachments[0]?.name ?? '');
  const preview = truncateText(text.replace(/\s+/g, ' ').trim(), PREVIEW_LENGTH);
  return { id, direction, type, body: preview, deliveryStatus, senderName, sentById };
}
