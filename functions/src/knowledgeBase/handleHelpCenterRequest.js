import { LANGUAGES } from '@dostika/domain/administrationSchemas';
import { createTextSchema, documentIdSchema } from '@dostika/domain/schemas';
import { MAX_QUERY_LENGTH, parseSearchQuery } from '@dostika/domain/searchText';
import * as z from 'zod/mini';

import { decodeSnapshot, getDocument } from '../database/documents.js';
import { getWorkspaceRef } from '../database/references.js';
import { findBestRecords } from '../search/searchIndex.js';
import { getArticlesRef, getHelpCenterUrl } from './articleWrites.js';
import { CONTENT_SECURITY_POLICY, renderArticlePage, renderIndexPage, renderNotFoundPage } from './helpCenterPages.js';
import { HELP_CENTER_TEXTS } from './texts.js';

const MAX_LISTED_COUNT = 300;
const MAX_RESULT_COUNT = 20;

const RESPONSE_HEADERS = {
  // An article that becomes internal must disappear at once.
  'Cache-Control': 'no-cache',
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

const pathSchema = z.array(documentIdSchema).check(z.maxLength(2));

function queryPublicArticles(workspaceRef, language) {
  return getArticlesRef(workspaceRef)
    .where('isPublic', '==', true)
    .where('language', '==', language)
    .select('title', 'category', 'publicUrl');
}

async function listPublishedLanguages(workspaceRef) {
  const results = await Promise.all(
    LANGUAGES.map((language) => queryPublicArticles(workspaceRef, language).limit(1).get()),
  );
  return LANGUAGES.filter((language, index) => !results[index].empty);
}

async function listArticles(context, { language, query }) {
  if (query) {
    const search = { collectionName: 'articles', terms: parseSearchQuery(query), limit: MAX_RESULT_COUNT };
    return (await findBestRecords(context, search)).records.filter(({ isPublic }) => isPublic);
  }
  const { docs } = await queryPublicArticles(context.workspaceRef, language).limit(MAX_LISTED_COUNT).get();
  return docs.map(decodeSnapshot);
}

// Each loader returns null for a page that does not exist. A workspace without public articles has no help center.
async function loadIndexPage(context, site, request) {
  const languages = await listPublishedLanguages(context.workspaceRef);
  if (languages.length === 0) {
    return null;
  }
  const preferredLanguages = [request.query.language, request.acceptsLanguages(...languages), site.defaultLanguage];
  const language = preferredLanguages.find((candidate) => languages.includes(candidate)) ?? languages[0];
  const query = createTextSchema(MAX_QUERY_LENGTH).safeParse(request.query.query).data ?? '';
  const articles = await listArticles(context, { language, query });
  return renderIndexPage(site, { articles, language, languages, query });
}

async function loadArticlePage({ workspaceRef }, site, articleId) {
  const article = await getDocument(getArticlesRef(workspaceRef).doc(articleId));
  return article?.isPublic ? renderArticlePage(site, article) : null;
}

async function loadPage(services, request) {
  const [workspaceId, articleId] = pathSchema.safeParse(request.path.split('/').filter(Boolean)).data ?? [];
  const workspaceRef = workspaceId && getWorkspaceRef(services.firestore, workspaceId);
  const workspace = workspaceRef && (await getDocument(workspaceRef));
  if (!workspace) {
    return null;
  }
  const context = { ...services, workspaceRef };
  const site = { name: workspace.name, defaultLanguage: workspace.defaultLanguage, url: getHelpCenterUrl(context) };
  return articleId ? loadArticlePage(context, site, articleId) : loadIndexPage(context, site, request);
}

/** Serves `/{workspaceId}`, with optional `language` and `query`, and `/{workspaceId}/{articleId}` to anyone. */
export async function handleHelpCenterRequest(services, request, response) {
  if (!['GET', 'HEAD'].includes(request.method)) {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  try {
    const page = await loadPage(services, request);
    response
      .status(page ? 200 : 404)
      .set(RESPONSE_HEADERS)
      .send(page ?? renderNotFoundPage(request.acceptsLanguages(...Object.keys(HELP_CENTER_TEXTS)) || 'en'));
  } catch (error) {
    services.logger.error('A help center request failed', error);
    response.sendStatus(500);
  }
}
