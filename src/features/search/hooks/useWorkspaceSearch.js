import { MAX_SEARCH_PAGE_COUNT } from '@dostika/domain/searchLimits';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useRefreshOnReturn } from '../../../hooks/useRefreshOnReturn';
import { useServerSearch } from '../../../hooks/useServerSearch';
import { buildWorkspaceResults, selectLoadedCollections } from '../../../store/search/workspaceResults';

function listRows(resultsByGroup) {
  return Object.entries(resultsByGroup)
    .filter(([, records]) => records.length > 0)
    .flatMap(([group, records]) => [
      { key: group, group },
      ...records.map((record) => ({ key: `${group}/${record.id}`, group, record })),
    ]);
}

/** Returns the fields of useServerSearch with `rows`: `{ key, group, record }`, without `record` for a heading. */
export function useWorkspaceSearch(searchText) {
  const collections = useSelector(selectLoadedCollections);
  const search = useServerSearch({
    operationName: 'searchWorkspace',
    searchText,
    maxPageCount: MAX_SEARCH_PAGE_COUNT,
    createInput: (pageCount) => ({ pageCount }),
  });
  const { terms, result: serverResult, status } = search;
  const isCacheOnly = status === 'offline' || status === 'error';
  useRefreshOnReturn(search.retryLoad);

  const rows = useMemo(
    () => (terms.length > 0 ? listRows(buildWorkspaceResults({ collections, terms, serverResult, isCacheOnly })) : []),
    [collections, terms, serverResult, isCacheOnly],
  );
  return { ...search, rows };
}
