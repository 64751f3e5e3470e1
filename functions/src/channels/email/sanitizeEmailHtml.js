import { QUOTE_CLASSES } from '@dostika/domain/emailHtml';
import sanitizeHtml from 'sanitize-html';

const LINK_SCHEMES = ['http', 'https', 'mailto', 'tel'];
const QUOTE_CLASS_PATTERN = /\b(gmail_quote|yahoo_quoted|protonmail_quote|moz-cite-prefix)\b/;
// Outlook does not wrap its history; it marks where that starts.
const QUOTE_START_IDS = ['divRplyFwdMsg', 'appendonsend'];
// Excludes url(), every other function apart from colours, and escapes.
const STYLE_VALUE_PATTERN = /^(?:[\w\s#%.,'"/!-]|(?<=rgb|rgba|hsl|hsla)\([\d\s.,%/]*\))*$/;
const SIDES = ['', '-top', '-right', '-bottom', '-left'];
const STYLE_PROPERTIES = [
  ...['margin', 'padding', 'border'].flatMap((property) => SIDES.map((side) => `${property}${side}`)),
  ...['color', 'background', 'background-color', 'border-radius', 'border-collapse', 'direction', 'display'],
  ...['font', 'font-family', 'font-size', 'font-style', 'font-weight', 'line-height', 'list-style-type'],
  ...['text-align', 'text-decoration', 'vertical-align', 'white-space', 'width', 'max-width', 'height'],
];

function markQuote(tagName, { class: className = '', ...attributes }) {
  if (QUOTE_START_IDS.includes(attributes.id)) {
    return { tagName, attribs: { ...attributes, class: QUOTE_CLASSES.start } };
  }
  const isQuote = QUOTE_CLASS_PATTERN.test(className) || (tagName === 'blockquote' && attributes.type === 'cite');
  return { tagName, attribs: { ...attributes, ...(isQuote && { class: QUOTE_CLASSES.whole }) } };
}

/** Keeps a received mail's layout and images, and marks its quoted history. The viewer blocks remote images. */
export function sanitizeInboundHtml(html) {
  return sanitizeHtml(html, {
    allowedTags: [...sanitizeHtml.defaults.allowedTags, 'img', 'font', 'center', 'del', 'ins', 'strike'],
    allowedAttributes: {
      '*': ['class', 'style', 'dir', 'align', 'valign', 'width', 'height', 'bgcolor', 'colspan', 'rowspan'],
      a: ['href'],
      font: ['color', 'size'],
      img: ['src', 'alt'],
      ol: ['start'],
      table: ['border', 'cellpadding', 'cellspacing'],
    },
    allowedStyles: { '*': Object.fromEntries(STYLE_PROPERTIES.map((property) => [property, [STYLE_VALUE_PATTERN]])) },
    allowedSchemes: LINK_SCHEMES,
    allowedSchemesByTag: { img: ['http', 'https', 'cid', 'data'] },
    allowProtocolRelative: false,
    nonTextTags: ['script', 'style', 'textarea', 'option', 'title', 'xmp', 'noembed', 'noframes'],
    transformTags: { '*': markQuote },
  });
}

/** Keeps only what the editor offers. */
export function sanitizeOutboundHtml(html) {
  return sanitizeHtml(html, {
    allowedTags: ['a', 'b', 'br', 'div', 'em', 'i', 'li', 'ol', 'p', 'strong', 'ul'],
    allowedAttributes: { a: ['href'] },
    allowedSchemes: LINK_SCHEMES,
    allowProtocolRelative: false,
  });
}
