import { getAttachmentKind } from '@dostika/domain/attachments';

import { createTemplatePayload } from './createTemplatePayload.js';
import { uploadWhatsappMedia } from './whatsappMedia.js';

/** Uploads the files of `message`, and returns the fields of a send request that describe its content. */
export async function createContentPayload(context, { channel, accessToken, message }) {
  const { type, body, attachments, details, quotedMessage } = message;

  async function uploadAttachment(attachment) {
    const id = await uploadWhatsappMedia(context, { channel, accessToken, attachmentId: attachment.id });
    const hasFileName = getAttachmentKind(attachment) === 'document' && attachment.name;
    return [attachment.id, { id, ...(hasFileName && { filename: attachment.name }) }];
  }
  const mediaByAttachmentId = new Map(await Promise.all(attachments.map(uploadAttachment)));

  if (type === 'template') {
    return { type, template: createTemplatePayload(details, mediaByAttachmentId) };
  }
  const quoteFields = quotedMessage?.externalId && { context: { message_id: quotedMessage.externalId } };
  if (attachments.length === 0) {
    return { ...quoteFields, type: 'text', text: { body, preview_url: true } };
  }
  const kind = getAttachmentKind(attachments[0]);
  const media = { ...mediaByAttachmentId.get(attachments[0].id), ...(body && { caption: body }) };
  return { ...quoteFields, type: kind, [kind]: media };
}
