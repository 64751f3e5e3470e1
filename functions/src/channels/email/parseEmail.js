import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';

import { MAX_FILE_NAME_LENGTH } from '@dostika/domain/attachments';
import { MAX_NAME_LENGTH } from '@dostika/domain/contacts';
import { mailboxSchema, MAX_SUBJECT_LENGTH } from '@dostika/domain/emails';
import { truncateText } from '@dostika/domain/truncateText';
import { simpleParser } from 'mailparser';

import { isAutomatedMail, isSystemNotice, parseDeliveryReport } from './automatedMail.js';
import { extractMailText } from './extractMailText.js';
import { limitReferences } from './resolveEmailFields.js';
import { sanitizeInboundHtml } from './sanitizeEmailHtml.js';
import { splitQuotedText } from './splitQuotedText.js';

const PARSER_CHUNK_BYTES = 64 * 1024;
const MAX_TEXT_LENGTH = 20000;
const MAX_HTML_LENGTH = 2000000;
const MAX_FILE_COUNT = 50;
const MAX_LISTED_ADDRESSES = 50;
const MESSAGE_ID_PATTERN = /<[^\s<>]{1,500}>/g;

function createLine(text, maxLength) {
  return truncateText((text ?? '').replace(/\s+/g, ' ').trim(), maxLength);
}

function listMailboxes(header) {
  return [header ?? []]
    .flat()
    .flatMap(({ value }) => value)
    .flatMap((mailbox) => mailbox.group ?? mailbox)
    .map(({ name, address }) => ({
      name: createLine(name, MAX_NAME_LENGTH),
      address: mailboxSchema.safeParse(address).data,
    }))
    .filter(({ address }) => address)
    .slice(0, MAX_LISTED_ADDRESSES);
}

function listMessageIds(header) {
  return [header].flat().join(' ').match(MESSAGE_ID_PATTERN) ?? [];
}

function createFile(name, mime, content) {
  return { name, mime, bytes: Buffer.from(content), contentId: null };
}

// Whatever exceeds a limit is kept whole, as a file.
function listFiles(mail, { bytes, text, html }) {
  const attachedFiles = mail.attachments.slice(0, MAX_FILE_COUNT).map(({ filename, contentType, content, cid }) => ({
    name: createLine(filename, MAX_FILE_NAME_LENGTH) || null,
    mime: contentType,
    bytes: content,
    contentId: cid && html.includes(`cid:${cid}`) ? truncateText(cid, MAX_FILE_NAME_LENGTH) : null,
  }));
  return [
    ...attachedFiles,
    text.length > MAX_TEXT_LENGTH && createFile('message.txt', 'text/plain', text),
    (mail.attachments.length > MAX_FILE_COUNT || html.length > MAX_HTML_LENGTH || mail.isUnreadable) &&
      createFile('message.eml', 'message/rfc822', bytes),
  ].filter(Boolean);
}

function* splitIntoChunks(bytes) {
  for (let offset = 0; offset < bytes.length; offset += PARSER_CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + PARSER_CHUNK_BYTES);
  }
}

// Given one Buffer, the parser decodes each attachment through several strings of its full size.
function parseMime(bytes) {
  return simpleParser(Readable.from(splitIntoChunks(bytes)), {
    keepCidLinks: true,
    keepDeliveryStatus: true,
    skipTextToHtml: true,
    // extractMailText converts the HTML instead.
    maxHtmlLengthToParse: 0,
    defaultTextCharset: isUtf8(bytes) ? 'utf-8' : 'windows-1252',
  }).catch(() => ({ isUnreadable: true, headerLines: [], attachments: [] }));
}

/** Parses an RFC 822 source that `ownAddress` received. One that is not readable yields no text, and itself as a file. */
export async function parseEmail(bytes, ownAddress) {
  const mail = { headerLines: [], ...(await parseMime(bytes)) };
  // Apple Mail marks the position of each attachment with U+FFFC.
  const text = extractMailText(mail).replaceAll('\uFFFC', '');
  const html = (mail.html || '').trim();
  const { ownText, quotedText } = splitQuotedText(text);
  const [from = null] = listMailboxes(mail.from);
  // A web form sends from the business's own address, and names the customer in Reply-To.
  const [replyTo = from] = listMailboxes(mail.replyTo).filter(({ address }) => address !== ownAddress);
  const sender = replyTo?.address === from?.address ? from : replyTo;

  return {
    externalId:
      listMessageIds(mail.messageId)[0] ?? `<${createHash('sha256').update(bytes).digest('hex')}@dostika.invalid>`,
    sender,
    body: truncateText(ownText, MAX_TEXT_LENGTH),
    html: html.length <= MAX_HTML_LENGTH ? sanitizeInboundHtml(html).trim() : '',
    files: listFiles(mail, { bytes, text, html }),
    isAutomated: !sender || isAutomatedMail(mail, sender.address),
    isNotice: !sender || isSystemNotice(mail, sender.address),
    deliveryReport: parseDeliveryReport(mail),
    email: {
      subject: createLine(mail.subject, MAX_SUBJECT_LENGTH),
      from: from?.address ?? null,
      to: listMailboxes(mail.to).map(({ address }) => address),
      cc: listMailboxes(mail.cc).map(({ address }) => address),
      references: limitReferences([...listMessageIds(mail.references), ...listMessageIds(mail.inReplyTo)]),
      quotedText: truncateText(quotedText, MAX_TEXT_LENGTH),
    },
  };
}
