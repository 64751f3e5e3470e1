const QUOTED_LINE_PATTERN = /^\s*>/;
const SEPARATOR_PATTERN = /^\s*(-{3,}[^-]{1,40}-{3,}|_{20,})\s*$/;
const SENDER_LINE_PATTERN = /^\*?(From|Von|De|Kimden|Gönderen|От|من|Kimdan) ?:/;
const HEADER_LINE_PATTERN = /^\*?[\p{L} ]{2,20}:/u;
const RECIPIENT_LINE_PATTERN = /^\*?(To|An|À|Para|Kime|Alıcı|Кому|إلى|Kimga)\s?:/;
const DATE_PATTERN = /\p{Nd}:\p{Nd}{2}|\b20\d\d\b/u;

// Outlook and Yahoo put the earlier mail's headers above its text, and prefix no line. The fields of a web form look
// the same, but lack a recipient or a date.
function findHeaderBlockIndex(lines) {
  const index = lines.findIndex(
    (line, lineIndex) =>
      SENDER_LINE_PATTERN.test(line) &&
      line.includes('@') &&
      [1, 2].every((offset) => HEADER_LINE_PATTERN.test(lines[lineIndex + offset] ?? '')) &&
      [1, 2, 3, 4].some((offset) => RECIPIENT_LINE_PATTERN.test(lines[lineIndex + offset] ?? '')) &&
      (SEPARATOR_PATTERN.test(lines[lineIndex - 1] ?? '') ||
        DATE_PATTERN.test(lines.slice(lineIndex + 1, lineIndex + 5).join())),
  );
  return index > 0 && SEPARATOR_PATTERN.test(lines[index - 1]) ? index - 1 : index;
}

// Only a quote at the end is history. One that the reply follows or interrupts is its context.
function findTrailingQuoteIndex(lines) {
  const lastOwnIndex = lines.findLastIndex((line) => line.trim() !== '' && !QUOTED_LINE_PATTERN.test(line));
  if (lastOwnIndex === -1 || lastOwnIndex === lines.length - 1) {
    return -1;
  }
  if (!lines[lastOwnIndex].trimEnd().endsWith(':')) {
    return lastOwnIndex + 1;
  }
  // In every language the attribution starts with a date and ends with a colon, and it can wrap once.
  return [lastOwnIndex, lastOwnIndex - 1].find((index) => DATE_PATTERN.test(lines[index] ?? '')) ?? lastOwnIndex + 1;
}

/** Divides a mail's text into `{ ownText, quotedText }`. Nothing is dropped, and a pure forward stays whole. */
export function splitQuotedText(text) {
  const lines = text.trim().split(/\r?\n/);
  const startIndexes = [findHeaderBlockIndex(lines), findTrailingQuoteIndex(lines)].filter((index) => index > 0);
  const quoteIndex = Math.min(lines.length, ...startIndexes);
  return {
    ownText: lines.slice(0, quoteIndex).join('\n').trim(),
    quotedText: lines.slice(quoteIndex).join('\n').trim(),
  };
}
