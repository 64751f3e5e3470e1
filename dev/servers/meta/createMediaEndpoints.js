import { randomUUID } from 'node:crypto';

import express from 'express';

import { SAMPLE_MEDIA } from '../../seed/media/sampleMedia.js';
import { requireAccessToken, sendGraphError } from './graphResponses.js';

/** WhatsApp's media upload, lookup and download. The ids of SAMPLE_MEDIA always exist. */
export function createMediaEndpoints() {
  const mediaById = new Map();
  const router = express.Router();

  /** `media` is `{ bytes, mime }`. Returns its id. */
  function addMedia(media, mediaId = randomUUID()) {
    mediaById.set(mediaId, media);
    return mediaId;
  }

  function findMedia(mediaId) {
    if (!mediaById.has(mediaId) && Object.hasOwn(SAMPLE_MEDIA, mediaId)) {
      addMedia(SAMPLE_MEDIA[mediaId](), mediaId);
    }
    return mediaById.get(mediaId);
  }

  async function handleUpload(request, response) {
    const form = await new Response(request.body, {
      headers: { 'Content-Type': request.get('Content-Type') },
    }).formData();
    const file = form.get('file');
    if (form.get('messaging_product') !== 'whatsapp' || !file?.type || file.type !== form.get('type')) {
      sendGraphError(response, { code: 100, message: 'Expected messaging_product, type and a file of that type' });
      return;
    }
    response.json({ id: addMedia({ bytes: Buffer.from(await file.arrayBuffer()), mime: file.type }) });
  }

  router.param('mediaId', (request, response, next, mediaId) => next(findMedia(mediaId) ? undefined : 'route'));

  router.post(
    '/:version/:accountId/media',
    requireAccessToken,
    express.raw({ type: 'multipart/form-data', limit: '100mb' }),
    handleUpload,
  );

  router.get('/media-downloads/:mediaId', requireAccessToken, (request, response) => {
    const { bytes, mime } = findMedia(request.params.mediaId);
    response.type(mime).send(bytes);
  });

  router.get('/:version/:mediaId', requireAccessToken, (request, response) => {
    const { mediaId } = request.params;
    const { bytes, mime, url = `http://${request.get('Host')}/media-downloads/${mediaId}` } = findMedia(mediaId);
    response.json({
      messaging_product: 'whatsapp',
      id: mediaId,
      url,
      mime_type: mime,
      file_size: String(bytes.length),
    });
  });

  return { router, addMedia, findMedia };
}
