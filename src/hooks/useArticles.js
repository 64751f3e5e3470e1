import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { ALL_ARTICLES_QUERY, CHANGED_ARTICLES_QUERY } from '../store/articles/articleQueries';
import { syncArticles } from '../store/articles/articleThunks';
import { getQuerySelector } from '../store/documents/documentSelectors';
import { watchQuery } from '../store/documents/documentThunks';
import { useListener } from './useListener';
import { useRequest } from './useRequest';

/** Returns every article as `documents`, from the phone's copy, with the status of the request that updates it. */
export function useArticles() {
  const request = useRequest(syncArticles);
  useListener(watchQuery, CHANGED_ARTICLES_QUERY);
  const documents = useSelector(useMemo(() => getQuerySelector(ALL_ARTICLES_QUERY), []));
  return { ...request, documents };
}
