import { getListMarker, parseMarkdown } from './parseMarkdown.js';

const WHATSAPP_MARKERS = { bold: '*', italic: '_', strikethrough: '~', monospace: '`', codeBlock: '```' };

// A marker must touch its text, and cannot span lines.
function applyMarker(text, marker = '') {
  return text.replace(/\S(.*\S)?/g, (line) => `${marker}${line}${marker}`);
}

function removeScheme(url) {
  return url.replace(/^(https?:\/\/|mailto:|tel:)/i, '');
}

function formatSpans(spans, format) {
  return spans
    .map(({ text, styles, url }, index) => {
      const markedText = styles.reduce((result, style) => applyMarker(result, format.markers[style]), text);
      const needsUrl =
        format.hasUrls && url && url !== spans[index + 1]?.url && removeScheme(url) !== removeScheme(text);
      return needsUrl ? `${markedText} (${url.replace(/^(mailto|tel):/, '')})` : markedText;
    })
    .join('');
}

function formatList(list, format) {
  return list.items
    .map((blocks, index) => {
      const text = formatBlocks(blocks, format, '\n').replaceAll('\n', '\n   ');
      return `${getListMarker(list, index)} ${text}`;
    })
    .join('\n');
}

const FORMATTERS_BY_BLOCK_TYPE = {
  heading: ({ spans }, format) => applyMarker(formatSpans(spans, { ...format, markers: {} }), format.markers.bold),
  paragraph: ({ spans }, format) => formatSpans(spans, format),
  list: formatList,
  quote: ({ blocks }, format) => formatBlocks(blocks, format),
  table: ({ rows }, format) =>
    rows.map((cells) => cells.map((spans) => formatSpans(spans, format)).join(' · ')).join('\n'),
  code: ({ text }, { markers: { codeBlock = '' } }) => `${codeBlock}${text}${codeBlock}`,
  image: ({ url, text }, { hasUrls }) => (hasUrls ? url : text),
  rule: () => '',
};

function formatBlocks(blocks, format, separator = '\n\n') {
  return blocks
    .map((block) => FORMATTERS_BY_BLOCK_TYPE[block.type](block, format))
    .filter(Boolean)
    .join(separator);
}

/** Returns only the visible words, for search and excerpts. */
export function convertMarkdownToPlainText(markdown) {
  return formatBlocks(parseMarkdown(markdown), { markers: {}, hasUrls: false });
}

/** Returns the text of a chat message, with link addresses spelled out. Only WhatsApp renders emphasis. */
export function convertMarkdownToMessage(markdown, channelType) {
  const markers = channelType === 'whatsapp' ? WHATSAPP_MARKERS : {};
  return formatBlocks(parseMarkdown(markdown), { markers, hasUrls: true });
}
