import * as z from 'zod/mini';

import { createRequiredTextSchema, createTextSchema, documentIdSchema } from './schemas.js';

// An attachment is `{ id, url, mime, name, size, status }`, with `width` and `height` or `durationMs` and `waveform`
// when its sender knew them. `status` is `ready`, or for a customer's file also `downloading`, `failed` or `tooLarge`.

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_ATTACHMENT_BYTES = 25 * BYTES_PER_MEGABYTE;
export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_FILE_NAME_LENGTH = 255;
export const WAVEFORM_LENGTH = 32;
export const MAX_WAVEFORM_LEVEL = 100;

const MAX_MIME_LENGTH = 255;
const FALLBACK_MIME = 'application/octet-stream';
// At 4 bytes a character, this stays within the 255 bytes that file systems allow.
const MAX_STORED_NAME_LENGTH = 60;
const EXTENSIONS_BY_MIME = {
  'application/pdf': 'pdf',
  'audio/aac': 'aac',
  'audio/amr': 'amr',
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/ogg': 'ogg',
  'audio/wav': 'wav',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'video/3gpp': '3gp',
  'video/mp4': 'mp4',
};

const measurementSchema = z.optional(z.int().check(z.nonnegative()));

/** The query parameters of an upload. `mime` is empty when the sender does not know the type. */
export const UPLOAD_FIELD_SCHEMAS = {
  name: createRequiredTextSchema(MAX_FILE_NAME_LENGTH),
  mime: createTextSchema(MAX_MIME_LENGTH),
};

/** How an operation refers to files that the phone has uploaded. */
export const attachmentReferencesSchema = z._default(
  z
    .array(
      z.strictObject({
        id: documentIdSchema,
        width: measurementSchema,
        height: measurementSchema,
        durationMs: measurementSchema,
        waveform: z.optional(
          z.array(z.int().check(z.nonnegative(), z.lte(MAX_WAVEFORM_LEVEL))).check(z.maxLength(WAVEFORM_LENGTH)),
        ),
      }),
    )
    .check(z.maxLength(MAX_ATTACHMENT_COUNT)),
  [],
);

export function createAttachmentReference({ id, width, height, durationMs, waveform }) {
  return { id, width, height, durationMs, waveform };
}

/** Removes parameters such as `; codecs=opus`. A missing or malformed type becomes the generic binary type. */
export function normalizeMime(mime) {
  const essence = (mime || '').split(';')[0].trim().toLowerCase().replace('audio/x-m4a', 'audio/mp4');
  return /^[\w.+-]{1,127}\/[\w.+-]{1,127}$/.test(essence) ? essence : FALLBACK_MIME;
}

/** Returns `image`, `video`, `audio` or `document`. SVG can hold scripts, so it is a document. */
export function getAttachmentKind({ mime }) {
  if (/^image\/(jpeg|png|webp|gif|heic)/.test(mime)) {
    return 'image';
  }
  return /^(video|audio)\//.exec(mime)?.[1] ?? 'document';
}

/** Returns the `type` of a message that a member writes. Only a recording has a `waveform`. */
export function getMessageType([firstAttachment]) {
  if (!firstAttachment) {
    return 'text';
  }
  return firstAttachment.waveform ? 'voice' : getAttachmentKind(firstAttachment);
}

/** Returns a name that is safe in a path and a URI. Media players choose their decoder by its extension. */
export function getSafeFileName({ name, mime }) {
  const safeName = (name ?? '').replace(/[^\p{L}\p{N}._-]+/gu, '_').replace(/^\.+/, '');
  const fileName = [...safeName].slice(-MAX_STORED_NAME_LENGTH).join('') || getAttachmentKind({ mime });
  const extension = EXTENSIONS_BY_MIME[mime];
  return extension && !/\.\w{2,4}$/.test(fileName) ? `${fileName}.${extension}` : fileName;
}
