import { MAX_RECORD_RESULT_COUNT } from '@dostika/domain/searchLimits';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { createDirectoryQuery, DIRECTORY_PAGE_SIZE } from '../store/contacts/contactQueries';
import { selectCollection } from '../store/documents/documentSelectors';
import { mergeMatches } from '../store/search/searchResults';
import { useLiveQuery } from './useLiveQuery';
import { useServerSearch } from './useServerSearch';

/**
 * Lists `contacts` or `companies` alphabetically, or those that match `searchText`: cached matches at once, and the
 * server's after them. Returns the fields of useLiveQuery, and `terms` for highlighting.
 */
export function useRecordSearch(collectionName, searchText) {
  const directory = useLiveQuery(createDirectoryQuery(collectionName));
  const cachedRecordsById = useSelector((state) => selectCollection(state, collectionName));
  const { result, terms, ...search } = useServerSearch({
    operationName: 'searchRecords',
    searchText,
    maxPageCount: MAX_RECORD_RESULT_COUNT / DIRECTORY_PAGE_SIZE,
    createInput: (pageCount) => ({ collectionName, limit: pageCount * DIRECTORY_PAGE_SIZE }),
  });
  const matches = useMemo(
    () => (terms.length > 0 ? mergeMatches({ collectionName, cachedRecordsById, serverResult: result, terms }) : null),
    [collectionName, cachedRecordsById, result, terms],
  );

  return matches ? { ...search, terms, documents: matches } : { ...directory, terms };
}
