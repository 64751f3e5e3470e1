import { listPrefixTokens, MAX_QUERY_LENGTH, parseSearchQuery } from '@dostika/domain/searchText';

import { runOperation } from '../operations/runOperation';

/** Runs a search operation. Resolves to null, without a request, when `query` is too short for the server index. */
export function runSearch({ operationName, query, ...input }) {
  return async (dispatch) => {
    const isSearchable = listPrefixTokens(parseSearchQuery(query)).length > 0;
    return isSearchable
      ? dispatch(runOperation(operationName, { ...input, query: query.slice(0, MAX_QUERY_LENGTH) }))
      : null;
  };
}
