import { MAX_FILE_NAME_LENGTH } from '@dostika/domain/attachments';
import { unescape as decodePercentEscapes } from 'node:querystring';
import * as z from 'zod/mini';

import { optionalTextSchema } from '../webhookParsing.js';

// The download replaces these with the real types.
const MIME_BY_ATTACHMENT_TYPE = new Map([
  ['image', 'image/jpeg'],
  ['sticker', 'image/png'],
  ['video', 'video/mp4'],
  ['audio', 'audio/mp4'],
  ['file', 'application/octet-stream'],
]);

const attachmentSchema = z.object({
  type: z.string(),
  title: optionalTextSchema,
  url: optionalTextSchema,
  payload: z.nullish(
    z.object({
      url: optionalTextSchema,
      story_media_url: optionalTextSchema,
      title: optionalTextSchema,
      coordinates: z.optional(z.object({ lat: z.number(), long: z.number() })),
    }),
  ),
});

const messageSchema = z.object({
  text: optionalTextSchema,
  attachments: z._default(z.array(attachmentSchema), []),
});

function flattenAttachment({ type, title, url, payload }) {
  return {
    type,
    title: payload?.title ?? title,
    url: payload?.url ?? payload?.story_media_url ?? url,
    coordinates: payload?.coordinates,
  };
}

function isFile({ type, url }) {
  return MIME_BY_ATTACHMENT_TYPE.has(type) && url !== null;
}

function createAttachment({ type, url }) {
  const fileName = decodePercentEscapes(url.split('?')[0].split('/').at(-1)).slice(-MAX_FILE_NAME_LENGTH);
  return {
    url: null,
    sourceUrl: url,
    mime: MIME_BY_ATTACHMENT_TYPE.get(type),
    name: type === 'file' ? fileName : null,
  };
}

function getContentType(message, { files, links }) {
  if (message.reply_to?.story) {
    return 'storyReply';
  }
  if (links.length > 0) {
    return links[0].type === 'story_mention' ? 'storyMention' : 'sharedLink';
  }
  if (files.length > 0) {
    return message.attachments[0].payload?.sticker_id ? 'sticker' : files[0].type.replace('file', 'document');
  }
  if (!message.text) {
    return 'unsupported';
  }
  return message.quick_reply ? 'buttonReply' : 'text';
}

export function parseMessengerReferral(referral) {
  const headline = optionalTextSchema.parse(referral?.ads_context_data?.ad_title);
  return referral?.source === 'ADS' ? { url: null, headline, body: null } : null;
}

/** Returns the content fields of a Messenger or Instagram message. Meta forbids copying a story, so it stays a link. */
export function parseMessengerContent(message) {
  const { text, attachments } = messageSchema.parse(message);
  const parts = attachments.map(flattenAttachment);
  const location = parts.find(({ coordinates }) => coordinates);
  if (location) {
    const { lat: latitude, long: longitude } = location.coordinates;
    const details = { latitude, longitude, name: location.title, address: null };
    return { type: 'location', body: location.title ?? '', details };
  }

  const story = { title: null, url: optionalTextSchema.parse(message.reply_to?.story?.url) };
  const files = parts.filter(isFile);
  const links = [story, ...parts].filter((part) => !isFile(part) && (part.url || part.title));
  return {
    type: getContentType(message, { files, links }),
    body: text ?? '',
    attachments: files.map(createAttachment),
    details: links.length > 0 ? { links: links.map(({ title, url }) => ({ title, url })) } : null,
    referral: parseMessengerReferral(message.referral),
  };
}
