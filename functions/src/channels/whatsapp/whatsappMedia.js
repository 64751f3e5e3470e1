import { getSafeFileName, MAX_ATTACHMENT_BYTES } from '@dostika/domain/attachments';

import { readFileBytes } from '../../attachments/attachmentStore.js';
import { getRequiredFile } from '../../attachments/resolveAttachments.js';
import { ProviderError, RETRYABLE_FAILURE } from '../../gateways/ProviderError.js';
import { getChannelAccessToken } from '../getChannelAccessToken.js';

/** Uploads a stored file and returns its media id. */
export async function uploadWhatsappMedia(context, { channel, accessToken, attachmentId }) {
  const file = await getRequiredFile(context, attachmentId);
  const form = new FormData();
  form.set('messaging_product', 'whatsapp');
  form.set('type', file.mime);
  form.set('file', new Blob([await readFileBytes(context, file)], { type: file.mime }), getSafeFileName(file));

  try {
    const pathSegments = [channel.externalAccountId, 'media'];
    const { id } = await context.gateways.graphApi.sendRequest({
      method: 'POST',
      pathSegments,
      accessToken,
      body: form,
      requiredField: 'id',
    });
    return id;
  } catch (error) {
    // An upload reaches no customer, so one with an unknown outcome is safe to repeat.
    throw error.outcome === 'unknown'
      ? new ProviderError({ ...RETRYABLE_FAILURE, message: error.message, cause: error })
      : error;
  }
}

/** A media URL expires after 5 minutes, so every attempt resolves the media id again. */
export async function downloadWhatsappMedia(context, { channelId, attachment }) {
  const { graphApi } = context.gateways;
  const accessToken = await getChannelAccessToken(context, channelId);
  const media = await graphApi.sendRequest({
    method: 'GET',
    pathSegments: [attachment.externalMediaId],
    accessToken,
    requiredField: 'url',
  });
  const size = Number(media.file_size);
  if (size > MAX_ATTACHMENT_BYTES) {
    return { bytes: null, size };
  }
  const download = await graphApi.downloadMedia({ url: media.url, accessToken, maxBytes: MAX_ATTACHMENT_BYTES });
  return { ...download, mime: media.mime_type };
}
