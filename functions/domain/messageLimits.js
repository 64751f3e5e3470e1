import { BYTES_PER_MEGABYTE, getAttachmentKind, MAX_ATTACHMENT_BYTES } from './attachments.js';
import { countCharacters } from './channelPolicies.js';
import { splitIntoChunks } from './splitIntoChunks.js';

// A violation is `{ reason, details }`, the shape of an operation's error. `policy` comes from channelPolicies.js.

export function findFileViolation({ fileRules }, { name, mime, size }) {
  const rule = fileRules ? fileRules.find(({ mimeTypes }) => mimeTypes.includes(mime)) : {};
  if (!rule) {
    return { reason: 'file-type-unsupported', details: { name } };
  }
  const maxBytes = rule.maxBytes ?? MAX_ATTACHMENT_BYTES;
  if (size > maxBytes) {
    return { reason: 'file-too-large', details: { name, limit: maxBytes / BYTES_PER_MEGABYTE } };
  }
  return size === 0 ? { reason: 'file-empty', details: { name } } : null;
}

function getMaxBodyLength(policy, [firstAttachment]) {
  if (!firstAttachment) {
    return policy.maxTextLength;
  }
  return policy.maxCaptionLengths[getAttachmentKind(firstAttachment)] ?? policy.maxTextLength;
}

// The first code points that take two, three and four bytes in UTF-8.
const UTF8_THRESHOLDS = [0x80, 0x800, 0x10000];

/** Returns the character limit for `text`. Under a byte limit, it is lower for a text with wide characters. */
export function getTextLimit({ maxTextLength, maxTextBytes }, text) {
  if (!maxTextBytes) {
    return maxTextLength;
  }
  let remainingBytes = maxTextBytes;
  let characterCount = 0;
  for (const character of text) {
    remainingBytes -= 1 + UTF8_THRESHOLDS.filter((threshold) => character.codePointAt(0) >= threshold).length;
    if (remainingBytes < 0) {
      return characterCount;
    }
    characterCount += 1;
  }
  return characterCount + remainingBytes;
}

/** Returns the first limit that one message exceeds, or null. */
export function findMessageViolation(policy, { body, attachments }) {
  if (attachments.length > policy.maxAttachmentCount) {
    return { reason: 'too-many-files', details: { limit: policy.maxAttachmentCount } };
  }
  if (attachments.reduce((byteCount, { size }) => byteCount + size, 0) > policy.maxTotalBytes) {
    return { reason: 'files-too-large', details: { limit: policy.maxTotalBytes / BYTES_PER_MEGABYTE } };
  }
  const limit = Math.min(getMaxBodyLength(policy, attachments), getTextLimit(policy, body));
  if (countCharacters(body) > limit) {
    return { reason: 'text-too-long', details: { field: 'body', limit } };
  }
  return attachments.map((attachment) => findFileViolation(policy, attachment)).find(Boolean) ?? null;
}

/** Divides a draft into the messages that the channel needs. The text is the caption of the first that allows one. */
export function splitIntoMessages(policy, { body, attachments }) {
  const messages = splitIntoChunks(attachments, policy.maxAttachmentCount).map((chunk) => ({
    body: '',
    attachments: chunk,
  }));
  const captionedMessage = messages.find((message) => getMaxBodyLength(policy, message.attachments) > 0);
  if (captionedMessage) {
    captionedMessage.body = body;
  } else if (body) {
    messages.push({ body, attachments: [] });
  }
  return messages;
}

export function findDraftViolation(policy, draft) {
  const violations = splitIntoMessages(policy, draft).map((message) => findMessageViolation(policy, message));
  return violations.find(Boolean) ?? null;
}
