import { MAX_ATTACHMENT_BYTES } from '@dostika/domain/attachments';

import { externalIdSchema, parseEach, parseIsolated } from '../webhookParsing.js';
import { parseCommentChange } from './parseCommentChange.js';
import { parseMessagingItem } from './parseMessagingItem.js';
import { sendMessengerMessage } from './sendMessengerMessage.js';

function parseEntry(channelType, entry, now) {
  const externalAccountId = externalIdSchema.parse(entry.id);
  // Instagram can put a single change directly on the entry.
  const changes = entry.field ? [entry] : entry.changes;
  return [
    ...parseEach(entry.messaging, (item) => parseMessagingItem(item, { isStandby: false, now })),
    ...parseEach(entry.standby, (item) => parseMessagingItem(item, { isStandby: true, now })),
    ...parseEach(changes, (change) => parseCommentChange(change, { entryTime: entry.time, now })),
  ]
    .filter(({ customer, content }) => ![customer?.address, content?.authorId].includes(externalAccountId))
    .map((event) => ({ ...event, channelType, externalAccountId }));
}

function downloadAttachment({ gateways }, { attachment }) {
  return gateways.graphApi.downloadPublicMedia({ url: attachment.sourceUrl, maxBytes: MAX_ATTACHMENT_BYTES });
}

/** Facebook and Instagram share the Messenger Platform. The account's own comments and reactions yield no event. */
export function createMessengerProvider({ channelType, webhookObject }) {
  return {
    webhookObject,
    parseWebhookEntry: (entry, now) => parseIsolated(entry, () => parseEntry(channelType, entry, now)),
    sendMessage: sendMessengerMessage,
    downloadAttachment,
  };
}
