import { getMessageType, MAX_ATTACHMENT_BYTES } from '@dostika/domain/attachments';
import { MAX_CC_COUNT } from '@dostika/domain/emails';
import pMap from 'p-map';

import { storeFile } from '../../attachments/attachmentStore.js';
import { createReadyAttachment } from '../../attachments/resolveAttachments.js';
import { getDocument } from '../../database/documents.js';
import { createLookupId, getExternalMessageRef, getMessageRef } from '../../database/references.js';
import { storeChannelMessage } from '../../inbound/storeChannelMessage.js';
import { recordDeliveryStatus } from '../../outbound/recordDeliveryStatus.js';
import { parseEmail } from './parseEmail.js';
import { limitReferences } from './resolveEmailFields.js';

// Returns the `{ conversationId, messageId }` of the first id that is stored.
async function findKnownMessage({ workspaceRef, channelId }, externalIds) {
  const lookups = await Promise.all(
    externalIds.map((id) => getDocument(getExternalMessageRef(workspaceRef, channelId, id))),
  );
  return lookups.find(Boolean) ?? null;
}

async function recordBounce(context, originalIds, { failedRecipients }) {
  const original = await getDocument(
    getMessageRef(context.workspaceRef, originalIds.conversationId, originalIds.messageId),
  );
  const isOnlyAboutCopies =
    failedRecipients.length > 0 && failedRecipients.every((address) => original?.email.cc.includes(address));
  if (!isOnlyAboutCopies) {
    await recordDeliveryStatus(context, originalIds, { deliveryStatus: 'failed', failureReason: 'mail-undeliverable' });
  }
}

// The ids derive from the mail's, so a repeated attempt stores no file twice.
async function storeContent(context, { externalId, body, html, files, email, deliveryReport }, isTruncated) {
  const idPrefix = createLookupId(context.channelId, externalId);

  async function storeAttachment({ contentId, ...file }, index) {
    const id = `${idPrefix}-${index}`;
    if (file.bytes.length > MAX_ATTACHMENT_BYTES || (isTruncated && index === files.length - 1)) {
      return { id, url: null, name: file.name, mime: file.mime, status: 'tooLarge' };
    }
    return { ...createReadyAttachment(context, await storeFile(context, { ...file, id })), contentId };
  }
  const attachments = await pMap(files, storeAttachment, { concurrency: 2 });
  const htmlFile =
    html && (await storeFile(context, { id: `${idPrefix}-html`, bytes: Buffer.from(html), mime: 'text/html' }));

  return {
    type: body ? 'text' : getMessageType(attachments),
    body,
    attachments,
    email: { ...email, htmlFileId: htmlFile ? htmlFile.id : null, isDeliveryReport: deliveryReport !== null },
  };
}

// The next reply goes to this mail's sender and other recipients, under its subject.
function getParticipantFields({ sender, email }, ownAddress) {
  const otherAddresses = [...email.to, ...email.cc].filter(
    (address) => ![ownAddress, sender?.address].includes(address),
  );
  // Mail that does not name the channel's address came through an alias, which a copy would reach again.
  const copiedAddresses = [...email.to, ...email.cc].includes(ownAddress)
    ? otherAddresses
    : otherAddresses.filter((address) => !email.to.includes(address));
  return {
    customer: sender && {
      externalIds: [],
      phones: [],
      emails: [sender.address],
      name: sender.name || null,
      address: sender.address,
    },
    conversationFields: { subject: email.subject, ccAddresses: [...new Set(copiedAddresses)].slice(0, MAX_CC_COUNT) },
  };
}

/** Stores a received mail once, and returns `{ conversationId, messageId }`. `isTruncated` says that `bytes` end early. */
export async function storeEmail(context, channel, { bytes, receivedAt, isTruncated = false }) {
  const mail = await parseEmail(bytes, channel.externalAccountId);
  const { externalId, deliveryReport } = mail;
  const [storedIds, reportedIds, parentIds] = await Promise.all([
    findKnownMessage(context, [externalId]),
    findKnownMessage(context, limitReferences(deliveryReport?.originalIds ?? [])),
    findKnownMessage(context, mail.email.references.toReversed()),
  ]);
  if (storedIds) {
    return storedIds;
  }

  const threadIds = reportedIds ?? parentIds;
  if (threadIds && deliveryReport?.isFailure) {
    await recordBounce(context, threadIds, deliveryReport);
  }
  const isOwnMail = mail.sender?.address === channel.externalAccountId;
  // A bounce or an absence notice joins its thread without becoming the party that is answered.
  const shouldKeepParticipants = threadIds !== null && (mail.isNotice || isOwnMail);
  return storeChannelMessage(context, {
    channelType: 'email',
    direction: 'in',
    externalId,
    at: Math.min(receivedAt, context.getNow()),
    conversationId: threadIds?.conversationId ?? null,
    content: {
      ...(await storeContent(context, mail, isTruncated)),
      isAutoReplySuppressed: mail.isAutomated || isOwnMail,
    },
    ...(!shouldKeepParticipants && getParticipantFields(mail, channel.externalAccountId)),
  });
}
