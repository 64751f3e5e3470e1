import { findChannelProvider } from '../channels/channelProviders.js';
import { commitWithRetry, updateIfUnchanged } from '../database/commitWithRetry.js';
import { getDocument } from '../database/documents.js';
import { getConversationRef, getMessageRef } from '../database/references.js';
import { deleteStoredFile, storeFile } from './attachmentStore.js';
import { createReadyAttachment } from './resolveAttachments.js';

function isDownloadable({ status }) {
  return status === 'downloading' || status === 'failed';
}

async function updateAttachment(context, messageRef, fields) {
  const isStillAttached = await commitWithRetry(context.firestore, async (batch) => {
    const snapshot = await messageRef.get();
    const attachments = snapshot
      .get('attachments')
      .map((attachment) =>
        attachment.id === fields.id && isDownloadable(attachment) ? { ...attachment, ...fields } : attachment,
      );
    updateIfUnchanged(batch, snapshot, { attachments });
    return attachments.some(({ id }) => id === fields.id);
  });
  // The customer can delete the message during the download.
  if (!isStillAttached) {
    await deleteStoredFile(context, fields.id);
  }
}

async function fetchAttachmentFields(context, { channelId, channelType }, attachment) {
  const { id, name } = attachment;
  const { bytes, size, mime } = await findChannelProvider(channelType).downloadAttachment(context, {
    channelId,
    attachment,
  });
  if (bytes === null) {
    return { id, size, status: 'tooLarge' };
  }
  return createReadyAttachment(context, await storeFile(context, { id, name, bytes, mime: mime ?? attachment.mime }));
}

/** Copies a customer's files from the provider. A failure shows at once, while the job repeats a temporary one. */
export async function downloadAttachments(context, { conversationId, messageId }) {
  const messageRef = getMessageRef(context.workspaceRef, conversationId, messageId);
  const [conversation, message] = await Promise.all([
    getDocument(getConversationRef(context.workspaceRef, conversationId)),
    getDocument(messageRef),
  ]);

  const temporaryErrors = [];
  for (const attachment of message.attachments.filter(isDownloadable)) {
    try {
      await updateAttachment(context, messageRef, await fetchAttachmentFields(context, conversation, attachment));
    } catch (error) {
      await updateAttachment(context, messageRef, { id: attachment.id, status: 'failed' });
      if (error.outcome === 'rejected') {
        context.logger.warn(`The provider refused attachment ${attachment.id}: ${error.message}`);
      } else {
        temporaryErrors.push(error);
      }
    }
  }
  if (temporaryErrors.length > 0) {
    throw new AggregateError(temporaryErrors, `${temporaryErrors.length} downloads of message ${messageId} failed`);
  }
}
