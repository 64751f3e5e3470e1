import { useMemo } from 'react';

import { createAnchoredThreadQueries } from '../store/messages/messageQueries';
import { buildThreadRows } from '../store/messages/threadRows';
import { useLiveQuery } from './useLiveQuery';

const NO_ROWS = [];

/** Like useThread, for the messages around the time `anchorAt`. It also pages forwards, with `loadNewer`. */
export function useAnchoredThread(collectionPath, anchorAt) {
  const { olderQuery, newerQuery } = createAnchoredThreadQueries(collectionPath, anchorAt);
  const older = useLiveQuery(olderQuery);
  const newer = useLiveQuery(newerQuery);
  const rows = useMemo(
    () => buildThreadRows([...newer.documents].reverse().concat(older.documents), []),
    [newer.documents, older.documents],
  );

  if ([older, newer].some(({ status, isLoadingMore }) => status === 'loading' && !isLoadingMore)) {
    return { status: 'loading', rows: NO_ROWS };
  }
  return { ...(newer.error ? newer : older), rows, loadMore: older.loadMore, loadNewer: newer.loadMore };
}
