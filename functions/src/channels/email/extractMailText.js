import { compile } from 'html-to-text';

const MAX_ELEMENT_DEPTH = 512;
const MAX_INDENT_DEPTH = 4;
const MAX_MARKUP_LENGTH = 500000;
const DATA_URL_PATTERN = /data:[\w+./-]{1,100};base64,[\w+/=]+/g;
const INDENTING_FORMATS = new Map([
  ['blockquote', 'blockquote'],
  ['ol', 'orderedList'],
  ['ul', 'unorderedList'],
]);

function getIndentDepth(element) {
  return element ? Number(INDENTING_FORMATS.has(element.name)) + getIndentDepth(element.parent) : 0;
}

// Each level prefixes every line within it. Without a limit, 100 KB of HTML can become 45 MB of text.
function formatIndented(element, walk, builder, options) {
  const formatName = getIndentDepth(element) > MAX_INDENT_DEPTH ? 'block' : INDENTING_FORMATS.get(element.name);
  builder.options.formatters[formatName](element, walk, builder, options);
}

// By default, an image becomes its URL, and the cells of a table run together.
const convertMarkup = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_ELEMENT_DEPTH },
  formatters: { indented: formatIndented },
  selectors: [
    { selector: 'img', format: 'skip' },
    ...[...INDENTING_FORMATS.keys()].map((selector) => ({ selector, format: 'indented' })),
    ...['tr', 'li'].map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
    ...['td', 'th'].map((selector) => ({ selector, format: 'inlineSurround', options: { suffix: ' ' } })),
  ],
});

function convertHtmlToText(html) {
  try {
    return convertMarkup(html.replace(DATA_URL_PATTERN, '').slice(0, MAX_MARKUP_LENGTH));
  } catch {
    // The mail keeps its HTML. An error here would stop every later poll of the mailbox.
    return '';
  }
}

/**
 * Takes mailparser's result with `maxHtmlLengthToParse: 0`. It then has a `textConversionError` when an HTML part has
 * no plain text alternative.
 */
export function extractMailText({ text = '', html, textConversionError }) {
  const shouldConvertHtml = html && (textConversionError || text.trim() === '');
  if (!shouldConvertHtml) {
    return text;
  }
  // mailparser leaves an empty line in `text` for each HTML part.
  const isHtmlFirst = text.startsWith('\n');
  const parts = [text.trim(), convertHtmlToText(html).trim()];
  return (isHtmlFirst ? parts.reverse() : parts).join('\n\n');
}
