import { parseMarkdown } from './parseMarkdown.js';

const TAGS_BY_STYLE = { bold: 'strong', italic: 'em', strikethrough: 's', monospace: 'code' };
const ENTITIES_BY_CHARACTER = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** The result is safe in an element and in a double-quoted attribute. */
export function escapeHtml(text) {
  return text.replace(/[&<>"]/g, (character) => ENTITIES_BY_CHARACTER[character]);
}

function wrapInTag(html, tagName) {
  return `<${tagName}>${html}</${tagName}>`;
}

function renderSpan({ text, styles, url }) {
  const html = styles.map((style) => TAGS_BY_STYLE[style]).reduce(wrapInTag, escapeHtml(text).replaceAll('\n', '<br>'));
  return url ? `<a href="${escapeHtml(url)}">${html}</a>` : html;
}

function renderSpans(spans, tagName) {
  return wrapInTag(spans.map(renderSpan).join(''), tagName);
}

function renderTableRow(cells, rowIndex) {
  return wrapInTag(cells.map((spans) => renderSpans(spans, rowIndex === 0 ? 'th' : 'td')).join(''), 'tr');
}

function renderList({ firstNumber, items }, renderItem = renderBlocks) {
  const html = items.map((blocks) => wrapInTag(renderItem(blocks), 'li')).join('');
  return firstNumber === null ? wrapInTag(html, 'ul') : `<ol start="${firstNumber}">${html}</ol>`;
}

const RENDERERS_BY_BLOCK_TYPE = {
  // The article's title is the only h1.
  heading: ({ level, spans }) => renderSpans(spans, `h${Math.max(2, level)}`),
  paragraph: ({ spans }) => renderSpans(spans, 'p'),
  list: renderList,
  quote: ({ blocks }) => wrapInTag(renderBlocks(blocks), 'blockquote'),
  table: ({ rows }) => wrapInTag(rows.map(renderTableRow).join(''), 'table'),
  code: ({ text }) => `<pre dir="ltr">${escapeHtml(text)}</pre>`,
  image: ({ url, text }) => `<img src="${escapeHtml(url)}" alt="${escapeHtml(text)}">`,
  rule: () => '<hr>',
};

function renderBlocks(blocks) {
  return blocks.map((block) => RENDERERS_BY_BLOCK_TYPE[block.type](block)).join('');
}

export function convertMarkdownToHtml(markdown) {
  return renderBlocks(parseMarkdown(markdown));
}

function renderEditorLines(block) {
  switch (block.type) {
    case 'heading':
      return renderSpans(block.spans, 'strong');
    case 'paragraph':
      return block.spans.map(renderSpan).join('');
    case 'list':
      return renderList(block, renderEditorBlocks);
    case 'quote':
      return renderEditorBlocks(block.blocks);
    case 'table':
      return block.rows.map((cells) => cells.map((spans) => spans.map(renderSpan).join('')).join(' · ')).join('<br>');
    default:
      return renderSpan({ text: block.text || block.url || '', url: block.url, styles: [] });
  }
}

function renderEditorBlocks(blocks) {
  return blocks.map(renderEditorLines).join('<br>');
}

/** Uses only the blocks that the email editor has: paragraphs and lists. */
export function convertMarkdownToEditorHtml(markdown) {
  return parseMarkdown(markdown)
    .map((block) => (block.type === 'list' ? renderEditorLines(block) : wrapInTag(renderEditorLines(block), 'p')))
    .join('');
}
