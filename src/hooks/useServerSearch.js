import { parseSearchQuery } from '@dostika/domain/searchText';
import { useMemo, useState } from 'react';

import { runSearch } from '../store/search/searchThunks';
import { useDebouncedValue } from './useDebouncedValue';
import { useRequest } from './useRequest';

/**
 * Runs a search operation after a pause in typing. `createInput(pageCount)` returns its input besides `query`.
 * Returns the fields of useRequest with `terms`, `hasMore`, `isLoadingMore` and `loadMore`. `result` is only ever
 * the response to the current `searchText`.
 */
export function useServerSearch({ operationName, searchText, maxPageCount, createInput }) {
  const terms = useMemo(() => parseSearchQuery(searchText), [searchText]);
  const query = useDebouncedValue(searchText.trim());
  const [lastExtension, setLastExtension] = useState(null);
  const { pageCount, previousResult } = lastExtension?.query === query ? lastExtension : { pageCount: 1 };
  const request = useRequest(runSearch, { operationName, query, ...createInput(pageCount) });

  const isTyping = query !== searchText.trim();
  const status = isTyping && request.status !== 'offline' ? 'loading' : request.status;
  const result = isTyping ? undefined : (request.result ?? previousResult);
  const hasMore = status === 'ready' && Boolean(result?.hasMore) && pageCount < maxPageCount;

  function loadMore() {
    if (hasMore) {
      setLastExtension({ query, pageCount: pageCount * 2, previousResult: result });
    }
  }
  return { ...request, status, result, terms, hasMore, isLoadingMore: status === 'loading', loadMore };
}
