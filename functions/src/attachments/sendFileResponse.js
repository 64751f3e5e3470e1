import { BYTES_PER_MEGABYTE, getSafeFileName } from '@dostika/domain/attachments';

import { readFileBytes } from './attachmentStore.js';

const MAX_RANGE_BYTES = 8 * BYTES_PER_MEGABYTE;
const UNSATISFIABLE_RANGE = -1;
const INLINE_MIME_PATTERN = /^(image\/(jpeg|png|webp|gif)|(audio|video)\/\w+|application\/pdf)$/;

// A customer chooses the bytes and the type, so a browser must never execute the file.
function createFileHeaders(file) {
  const disposition = INLINE_MIME_PATTERN.test(file.mime) ? 'inline' : 'attachment';
  return {
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'private, no-store',
    'Content-Disposition': `${disposition}; filename*=UTF-8''${encodeURIComponent(getSafeFileName(file))}`,
    'Content-Security-Policy': "sandbox; default-src 'none'",
    'Content-Type': file.mime,
    'X-Content-Type-Options': 'nosniff',
  };
}

export async function sendFileResponse(context, file, { request, response }) {
  const ranges = request.range(file.size);
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${file.size}`).sendStatus(416);
    return;
  }
  if (ranges?.type !== 'bytes') {
    // Cloud Functions limits a streamed response to 10 MB and an unstreamed one to 32 MB.
    const bytes = await readFileBytes(context, file);
    response.set(createFileHeaders(file)).send(bytes);
    return;
  }
  const { start } = ranges[0];
  const end = Math.min(ranges[0].end, start + MAX_RANGE_BYTES - 1);
  const bytes = await readFileBytes(context, file, { start, end });
  response
    .status(206)
    .set({ ...createFileHeaders(file), 'Content-Range': `bytes ${start}-${end}/${file.size}` })
    .send(bytes);
}
