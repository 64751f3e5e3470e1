import { getMessageType } from '@dostika/domain/attachments';

import { storeFile } from '../../attachments/attachmentStore.js';
import { createReadyAttachment } from '../../attachments/resolveAttachments.js';
import { createLookupId } from '../../database/references.js';
import { storeChannelMessage } from '../../inbound/storeChannelMessage.js';

/**
 * Stores a visitor's `body` or `file` once per `clientId`. Anyone can type any address, so the visitor's email is only
 * shown to the team and never matches a contact.
 */
export async function storeVisitorMessage(context, visitor, { clientId, body = '', file }) {
  const externalId = `${visitor.id}:${clientId}`;
  const storedFile = file && (await storeFile(context, { ...file, id: createLookupId(context.channelId, externalId) }));
  const attachments = storedFile ? [createReadyAttachment(context, storedFile)] : [];

  return storeChannelMessage(context, {
    channelType: 'livechat',
    direction: 'in',
    externalId,
    at: context.getNow(),
    customer: { externalIds: [visitor.id], phones: [], name: visitor.name, address: visitor.id },
    content: { type: getMessageType(attachments), body, attachments },
    conversationFields: { visitorEmail: visitor.email },
  });
}
