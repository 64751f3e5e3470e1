const CHARACTERS_BY_ENTITY = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'", '&nbsp;': ' ' };
const ENTITIES_BY_CHARACTER = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', '\n': '<br>' };

/** The sanitizer gives these classes to quoted history: a whole element, or the first of the remaining siblings. */
export const QUOTE_CLASSES = { whole: 'quoted', start: 'quote-start' };

export function convertTextToHtml(text) {
  return text.replace(/[&<>"\n]/g, (character) => ENTITIES_BY_CHARACTER[character]);
}

/** Replaces the `/shortcut` at the end of the editor's `html` with `text`. */
export function completeShortcutInHtml(html, text) {
  return html.replace(/\/[^\s/<>]*\s*(?=(<[^>]*>\s*)*$)/, () => convertTextToHtml(text));
}

function numberListItems(listHtml) {
  let itemCount = 0;
  return listHtml.replace(/<li\b[^>]*>/g, () => `<div>${(itemCount += 1)}. `);
}

function describeLink(element, url, label) {
  return url.endsWith(label) ? label : `${label} (${url})`;
}

// A marker must touch its text, so surrounding spaces stay outside.
function createEmphasisReplacer(marker) {
  return (element, tagName, content) =>
    content.replace(/[^\s<>][^<>]*(?=<|$)/g, (text) => text.replace(/^(.*\S)/, `${marker}$1${marker}`));
}

/** Returns the text alternative of the editor's HTML, with `*bold*`, `_italic_`, list markers and link addresses. */
export function convertEditorHtmlToText(html) {
  return html
    .replaceAll('&nbsp;', ' ')
    .replace(/<(b|strong)\b[^>]*>(.*?)<\/\1>/g, createEmphasisReplacer('*'))
    .replace(/<(i|em)\b[^>]*>(.*?)<\/\1>/g, createEmphasisReplacer('_'))
    .replace(/<a\b[^>]*?href="([^"]*)"[^>]*>(.*?)<\/a>/g, describeLink)
    .replace(/<ol\b.*?<\/ol>/g, numberListItems)
    .replace(/<li\b[^>]*>/g, '<div>• ')
    .replace(/(<br>)?(<\/?(div|p|ul|ol|li)\b[^>]*>)+|<br\s*\/?>/g, '\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&#?\w+;/g, (entity) => CHARACTERS_BY_ENTITY[entity] ?? entity)
    .trim();
}

/** Wraps sanitized `html` for the viewer. The policy blocks every request, apart from images once they are allowed. */
export function createEmailDocument(html, { shouldLoadImages, shouldShowQuotes }) {
  const imageSources = shouldLoadImages ? 'data: https:' : 'data:';
  const policy = `default-src 'none'; style-src 'unsafe-inline'; upgrade-insecure-requests; img-src ${imageSources}`;
  const { whole, start } = QUOTE_CLASSES;
  const quoteRule = shouldShowQuotes ? '' : `.${whole}, .${start}, .${start} ~ * { display: none !important; }`;
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
html { color-scheme: only light; background: white; }
body { margin: 16px; font: 15px/1.5 system-ui, sans-serif; overflow-wrap: break-word; }
img, table { max-width: 100%; }
img { height: auto; }
pre { white-space: pre-wrap; }
${quoteRule}
</style>
</head>
<body dir="auto">${html}</body>
</html>`;
}
