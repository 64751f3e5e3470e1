import { find as findLinks } from 'linkifyjs';

const STYLES_BY_MARKER = { '*': 'bold', _: 'italic', '~': 'strikethrough', '`': 'monospace' };
const LINK_PROTOCOL_PATTERN = /^(https?|mailto):/i;

// As in WhatsApp, a marker pair encloses whole words on one line, with no space directly inside it.
const MARKED_TEXT_PATTERNS = Object.keys(STYLES_BY_MARKER).map(
  (marker) => `[${marker}](?!\\s)[^${marker}\\n]*[^${marker}\\s][${marker}]`,
);
const FORMAT_PATTERN = new RegExp(
  `(^|[\\s([{"'“«¿¡])(\`{3}[^\`]+\`{3}|${MARKED_TEXT_PATTERNS.join('|')})(?=$|[\\s)\\]}"'”’».,:;!?،؟-])`,
  'g',
);

function splitLinks(text, styles) {
  const spans = [];
  let offset = 0;
  for (const link of findLinks(text, { defaultProtocol: 'https' })) {
    if (LINK_PROTOCOL_PATTERN.test(link.href)) {
      spans.push({ text: text.slice(offset, link.start), styles }, { text: link.value, styles, url: link.href });
      offset = link.end;
    }
  }
  return [...spans, { text: text.slice(offset), styles }].filter((span) => span.text !== '');
}

function parseMarkedText(markedText, outerStyles) {
  const style = STYLES_BY_MARKER[markedText[0]];
  const markerLength = markedText.startsWith('```') ? 3 : 1;
  const text = markedText.slice(markerLength, -markerLength);
  const styles = [...outerStyles, style];
  return style === 'monospace' ? [{ text, styles }] : parseFormattedText(text, styles);
}

/** Splits text with WhatsApp formatting into spans of `{ text, styles, url? }`. */
export function parseFormattedText(text, styles = []) {
  const spanGroups = [];
  let offset = 0;
  for (const match of text.matchAll(FORMAT_PATTERN)) {
    const [wholeMatch, prefix, markedText] = match;
    spanGroups.push(splitLinks(text.slice(offset, match.index) + prefix, styles), parseMarkedText(markedText, styles));
    offset = match.index + wholeMatch.length;
  }
  return [...spanGroups, splitLinks(text.slice(offset), styles)].flat();
}

export function removeFormatting(text) {
  return parseFormattedText(text)
    .map((span) => span.text)
    .join('');
}
