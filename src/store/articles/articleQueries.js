import { MAX_ARTICLE_COUNT } from '@dostika/domain/articles';

import { createOfflineQuery } from '../cache/createOfflineQuery';

/** Every article is kept on the phone, where it is listed and searched. */
export const ALL_ARTICLES_QUERY = {
  ...createOfflineQuery('articles', { limit: MAX_ARTICLE_COUNT }),
  shouldDetectDeletions: true,
};

export const CHANGED_ARTICLES_QUERY = createOfflineQuery('articles', { limit: 5 });
