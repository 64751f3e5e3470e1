import { createHash } from 'node:crypto';

import { groupByCategory } from '@dostika/domain/articles';
import { convertMarkdownToHtml, escapeHtml } from '@dostika/domain/markdownHtml';
import { MAX_QUERY_LENGTH } from '@dostika/domain/searchText';

import { translateText } from '../i18n/translateText.js';
import { HELP_CENTER_TEXTS } from './texts.js';

const STYLE_SHEET = `
:root { color-scheme: light dark; --accent: #00695c; --muted: #54656f; --surface: #f0f2f5; --border: #c4cbd0; }
@media (prefers-color-scheme: dark) {
  :root { --accent: #5eead9; --muted: #9aa8b1; --surface: #1f2c33; --border: #46555e; }
}
body { max-width: 42rem; margin: 0 auto; padding: 0 1rem 3rem; font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: break-word; }
header { padding: 1rem 0; border-bottom: 1px solid var(--border); font-weight: 600; }
header a, li > a, [aria-current] { text-decoration: none; }
a { color: var(--accent); }
h1 { font-size: 1.75rem; line-height: 1.25; }
h2 { margin-top: 2rem; font-size: 1.25rem; }
li > a, nav a { display: inline-block; padding: 0.6rem 0; }
li p { margin: 0.25rem 0; }
nav, form { display: flex; flex-wrap: wrap; gap: 0 0.75rem; }
input, button { padding: 0.6rem 1rem; border: 1px solid var(--border); border-radius: 2rem; font: inherit; }
input { flex: 1; min-width: 0; background: none; }
input::placeholder { color: var(--muted); }
button { background: var(--surface); color: var(--accent); font-weight: 600; }
blockquote { margin: 1rem 0; padding: 0.1rem 1rem; border-inline-start: 3px solid var(--accent); background: var(--surface); }
pre { padding: 1rem; overflow-x: auto; border-radius: 0.6rem; background: var(--surface); }
table { display: block; overflow-x: auto; border-collapse: collapse; }
th, td { padding: 0.5rem 0.75rem; border: 1px solid var(--border); text-align: start; }
img { max-width: 100%; }
.category { margin: 1.5rem 0 -1rem; color: var(--muted); }
`;

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLE_SHEET).digest('base64')}'`,
  'img-src https:',
  "form-action 'self'",
  "base-uri 'none'",
].join('; ');

function getText(language, key) {
  return translateText(HELP_CENTER_TEXTS, language, key);
}

// A `site` is `{ name, url }`.
function renderIndexLink(site, language, label, attributes = '') {
  return `<a href="${escapeHtml(site.url)}?language=${language}"${attributes}>${escapeHtml(label)}</a>`;
}

function renderPage({ site, language, title, content }) {
  const header = site ? renderIndexLink(site, language, `${site.name} · ${getText(language, 'title')}`) : '';
  return `<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:title" content="${escapeHtml(title)}">
<title>${escapeHtml(title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>${header && `<header>${header}</header>`}<main>${content}</main></body>
</html>`;
}

function renderArticleLinks(articles) {
  const links = articles.map(
    ({ publicUrl, title }) => `<a href="${escapeHtml(publicUrl)}" dir="auto">${escapeHtml(title)}</a>`,
  );
  return `<ul>${links.map((link) => `<li>${link}</li>`).join('')}</ul>`;
}

function renderArticleList({ articles, language, query }) {
  if (articles.length === 0) {
    return `<p>${getText(language, 'noResults')}</p>`;
  }
  if (query) {
    return renderArticleLinks(articles);
  }
  return groupByCategory(articles, language)
    .map((group) => `<h2>${escapeHtml(group.category)}</h2>${renderArticleLinks(group.articles)}`)
    .join('');
}

function renderLanguageLinks(site, languages, currentLanguage) {
  const links = languages.map((language) => {
    const name = new Intl.DisplayNames(language, { type: 'language' }).of(language);
    return renderIndexLink(site, language, name, language === currentLanguage ? ' aria-current="true"' : '');
  });
  return links.length > 1 ? `<nav>${links.join('')}</nav>` : '';
}

/** Lists `articles` by category, or in their ranked order when they are the results of `query`. */
export function renderIndexPage(site, { articles, language, languages, query }) {
  const title = getText(language, 'title');
  const searchLabel = getText(language, 'searchField');
  const content = `<h1>${title}</h1>
<form role="search">
<input type="hidden" name="language" value="${language}">
<input type="search" name="query" value="${escapeHtml(query)}" maxlength="${MAX_QUERY_LENGTH}" aria-label="${searchLabel}" placeholder="${searchLabel}">
<button>${getText(language, 'search')}</button>
</form>
${renderLanguageLinks(site, languages, language)}
${renderArticleList({ articles, language, query })}`;
  return renderPage({ site, language, title, content });
}

export function renderArticlePage(site, { title, category, language, body }) {
  const heading = `<p class="category">${escapeHtml(category)}</p><h1>${escapeHtml(title)}</h1>`;
  return renderPage({ site, language, title, content: `<article>${heading}${convertMarkdownToHtml(body)}</article>` });
}

export function renderNotFoundPage(language) {
  const title = getText(language, 'notFound');
  return renderPage({ language, title, content: `<h1>${title}</h1>` });
}
