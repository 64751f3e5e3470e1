const NOTICE_PATTERNS_BY_HEADER = {
  'auto-submitted': /^auto-(replied|notified)/i,
  'content-type': /^multipart\/report/i,
  precedence: /auto_reply/i,
  'return-path': /^<\s*>/,
  'x-autoreply': /^/,
  'x-autorespond': /^/,
  'x-failed-recipients': /^/,
  'x-ms-exchange-generated-message-source': /mailbox rules agent/i,
};
// Mailing lists and ticket systems also put these on mail that a person wrote.
const AUTOMATION_PATTERNS_BY_HEADER = {
  'auto-submitted': /^(?!no\b)/i,
  precedence: /bulk|list|junk/i,
  'x-auto-response-suppress': /\b(all|oof|autoreply)\b/i,
};
const DAEMON_ADDRESS_PATTERN = /^(mailer-daemon|postmaster)@/i;
const NO_REPLY_ADDRESS_PATTERN = /(no|do[-_.]?not)[-_.]?reply[^@]*@/i;
const AUTOMATIC_SUBJECT_PATTERN =
  /^(auto(matic)?[ -]?reply|out of office|automatische antwort|otomatik yanıt|réponse automatique|respuesta automática)/i;

// These take the result of mailparser's `simpleParser`.

function readHeader({ headerLines }, name) {
  const line = headerLines.find(({ key }) => key === name)?.line;
  return line?.slice(line.indexOf(':') + 1).trim();
}

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(([, capture]) => capture);
}

function hasMatchingHeader(mail, patternsByHeader) {
  return Object.entries(patternsByHeader).some(([name, pattern]) => readHeader(mail, name)?.match(pattern));
}

/** Recognizes a bounce, an absence notice or a no-reply sender. `replyAddress` is where an answer would go. */
export function isSystemNotice(mail, replyAddress) {
  return (
    hasMatchingHeader(mail, NOTICE_PATTERNS_BY_HEADER) ||
    AUTOMATIC_SUBJECT_PATTERN.test(mail.subject ?? '') ||
    [DAEMON_ADDRESS_PATTERN, NO_REPLY_ADDRESS_PATTERN].some((pattern) => pattern.test(replyAddress))
  );
}

/** Recognizes mail that gets no automatic reply, by RFC 3834 and the common additional signals. */
export function isAutomatedMail(mail, replyAddress) {
  return (
    isSystemNotice(mail, replyAddress) ||
    hasMatchingHeader(mail, AUTOMATION_PATTERNS_BY_HEADER) ||
    mail.headerLines.some(({ key }) => key.startsWith('list-'))
  );
}

/** Returns `{ isFailure, originalIds, failedRecipients }`, or null when `mail` is no delivery report. */
export function parseDeliveryReport(mail) {
  const failedRecipientsHeader = readHeader(mail, 'x-failed-recipients');
  const isReport =
    /report-type="?delivery-status/i.test(readHeader(mail, 'content-type')) ||
    DAEMON_ADDRESS_PATTERN.test(mail.from?.value[0]?.address) ||
    failedRecipientsHeader !== undefined;
  if (!isReport) {
    return null;
  }

  const reportParts = mail.attachments.filter(({ contentType }) => /^(message\/|text\/rfc822)/.test(contentType));
  const reportText = [mail.text, ...reportParts.map(({ content }) => content)].join('\n');
  const actions = listCaptures(reportText, /^Action: *(\w+)/gim);
  const failedRecipients =
    failedRecipientsHeader?.split(',') ?? listCaptures(reportText, /^Final-Recipient: *[\w-]+; *<?([^\s>]+)/gim);
  return {
    // A report without an action is a nonstandard bounce. `delayed` is only a warning.
    isFailure: actions.length === 0 || actions.some((action) => action.toLowerCase() === 'failed'),
    originalIds: listCaptures(reportText, /^Message-ID:\s*(<[^\s<>]{1,500}>)/gim),
    failedRecipients: failedRecipients.map((address) => address.trim().toLowerCase()),
  };
}
