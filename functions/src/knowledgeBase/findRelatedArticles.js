import { listKeywords } from '@dostika/domain/searchKeywords';

import { findRelatedRecords } from '../search/searchIndex.js';

const CANDIDATE_COUNT = 10;
const RESULT_COUNT = 3;

/** Returns the public articles that best match a customer's `text`. */
export async function findRelatedArticles(context, text) {
  const search = { collectionName: 'articles', terms: listKeywords(text), limit: CANDIDATE_COUNT };
  const articles = await findRelatedRecords(context, search);
  // An article can become internal between the index query and its own read.
  return articles.filter(({ isPublic }) => isPublic).slice(0, RESULT_COUNT);
}
