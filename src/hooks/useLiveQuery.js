import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { getQuerySelector } from '../store/documents/documentSelectors';
import { watchQuery } from '../store/documents/documentThunks';
import { useListener } from './useListener';
import { useStableValue } from './useStableValue';

/**
 * Listens to a query definition and returns `{ documents, status, error, retryLoad, hasMore, loadMore }`.
 * `documents` come from the store, so cached ones show at once and offline.
 */
export function useLiveQuery(definition) {
  const firstPage = useStableValue(definition);
  const [extension, setExtension] = useState(null);
  const limit = extension?.firstPage === firstPage ? extension.limit : firstPage.limit;
  const pagedDefinition = useMemo(() => ({ ...firstPage, limit }), [firstPage, limit]);

  const listener = useListener(watchQuery, pagedDefinition);
  const documents = useSelector(useMemo(() => getQuerySelector(pagedDefinition), [pagedDefinition]));
  const hasMore = documents.length >= limit;
  const isLoadingMore = listener.status === 'loading' && limit > firstPage.limit;

  // One listener covers every page. Doubling its limit keeps the total reads below twice the final limit.
  const loadMore = useCallback(() => {
    if (hasMore) {
      setExtension({ firstPage, limit: limit * 2 });
    }
  }, [hasMore, firstPage, limit]);

  return { ...listener, documents, hasMore, isLoadingMore, loadMore };
}
