import { Lexer } from 'marked';

const STYLES_BY_TOKEN_TYPE = { strong: 'bold', em: 'italic', del: 'strikethrough', codespan: 'monospace' };
const LINK_PROTOCOL_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;
const MAX_NESTING_DEPTH = 6;

function createPlainParagraph(text) {
  return { type: 'paragraph', spans: [{ text: text.trim(), styles: [] }] };
}

function convertSpans(tokens, parent = { styles: [] }) {
  return tokens.flatMap((token) => {
    const style = STYLES_BY_TOKEN_TYPE[token.type];
    const span = {
      styles: style && !parent.styles.includes(style) ? [...parent.styles, style] : parent.styles,
      url: LINK_PROTOCOL_PATTERN.test(token.href) ? token.href : parent.url,
    };
    if (token.tokens?.length > 0) {
      return convertSpans(token.tokens, span);
    }
    return { ...span, text: token.type === 'br' ? '\n' : token.text || span.url || token.raw };
  });
}

function isVisibleToken({ type, raw }) {
  return type !== 'br' && raw.trim() !== '';
}

// Returns blocks, because each `https` image divides its paragraph.
function convertParagraph({ tokens }) {
  const blocks = [];
  let textTokens = [];
  function addTextBlock() {
    const visibleTokens = textTokens.slice(
      textTokens.findIndex(isVisibleToken),
      textTokens.findLastIndex(isVisibleToken) + 1,
    );
    if (visibleTokens.length > 0) {
      blocks.push({ type: 'paragraph', spans: convertSpans(visibleTokens) });
    }
    textTokens = [];
  }

  for (const token of tokens) {
    if (token.type === 'image' && token.href.startsWith('https://')) {
      addTextBlock();
      blocks.push({ type: 'image', url: token.href, text: token.text });
    } else {
      textTokens.push(token);
    }
  }
  addTextBlock();
  return blocks;
}

function convertBlock(token, depth) {
  if (depth > MAX_NESTING_DEPTH) {
    return createPlainParagraph(token.raw);
  }
  switch (token.type) {
    case 'heading':
      return { type: 'heading', level: token.depth, spans: convertSpans(token.tokens) };
    case 'paragraph':
    case 'text':
      return convertParagraph(token);
    case 'list':
      return {
        type: 'list',
        firstNumber: token.ordered ? token.start : null,
        items: token.items.map((item) => convertBlocks(item.tokens, depth + 1)),
      };
    case 'blockquote':
      return { type: 'quote', blocks: convertBlocks(token.tokens, depth + 1) };
    case 'table':
      return {
        type: 'table',
        rows: [token.header, ...token.rows].map((cells) => cells.map((cell) => convertSpans(cell.tokens))),
      };
    case 'code':
      return { type: 'code', text: token.text };
    case 'hr':
      return { type: 'rule' };
    default:
      return createPlainParagraph(token.raw);
  }
}

function convertBlocks(tokens, depth) {
  return tokens
    .filter(({ type }) => !['space', 'def', 'checkbox'].includes(type))
    .flatMap((token) => convertBlock(token, depth));
}

/**
 * Returns the blocks that the app, the help center and the channels each render. Their text is in spans of
 * `{ text, styles, url? }`. HTML stays text, and a link keeps its `url` only with a web, mail or phone protocol.
 */
export function parseMarkdown(markdown) {
  try {
    return convertBlocks(Lexer.lex(markdown, { gfm: true, breaks: true }), 0);
  } catch (error) {
    // Thousands of nested markers overflow the lexer's stack.
    if (error.name === 'RangeError') {
      return [createPlainParagraph(markdown)];
    }
    throw error;
  }
}

export function getListMarker({ firstNumber }, index) {
  return firstNumber === null ? '•' : `${firstNumber + index}.`;
}
