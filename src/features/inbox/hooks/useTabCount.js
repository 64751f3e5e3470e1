import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useStableValue } from '../../../hooks/useStableValue';
import { selectIsOnline } from '../../../store/device/deviceSlice';
import { countDocuments } from '../../../store/documents/documentThunks';
import { createInboxQuery } from '../../../store/inbox/inboxQueries';
import { selectInboxView } from '../../../store/inbox/inboxSlice';
import { selectUserId } from '../../../store/session/sessionSlice';

// Firestore bills one read for each 1,000 documents counted.
const MAX_TAB_COUNT = 1000;
const DEBOUNCE_MS = 500;
// A change beyond the first page raises no snapshot.
const REFRESH_INTERVAL_MS = 60000;

/**
 * Counts a tab under the current filters. Its first page gives the count; a full page needs the server's, and `count`
 * is null until that arrives.
 */
export function useTabCount(tab) {
  const dispatch = useDispatch();
  const definition = useStableValue(
    createInboxQuery({ ...useSelector(selectInboxView), tab }, useSelector(selectUserId)),
  );
  const isOnline = useSelector(selectIsOnline);
  const { documents, hasMore } = useLiveQuery(definition);
  const firstPageIds = useStableValue(documents.map(({ id }) => id).sort());
  const [serverResult, setServerResult] = useState(null);

  useEffect(() => {
    if (!hasMore || !isOnline) {
      return undefined;
    }
    let isCurrent = true;
    async function refreshCount() {
      const count = await dispatch(countDocuments({ ...definition, limit: MAX_TAB_COUNT })).catch(() => null);
      if (isCurrent) {
        setServerResult({ definition, count });
      }
    }
    const debounceTimer = setTimeout(refreshCount, DEBOUNCE_MS);
    const refreshTimer = setInterval(refreshCount, REFRESH_INTERVAL_MS);
    return () => {
      isCurrent = false;
      clearTimeout(debounceTimer);
      clearInterval(refreshTimer);
    };
  }, [dispatch, definition, hasMore, isOnline, firstPageIds]);

  if (!hasMore) {
    return { count: documents.length, isLowerBound: false };
  }
  const hasResponse = serverResult?.definition === definition;
  if (hasResponse && serverResult.count !== null) {
    return { count: serverResult.count, isLowerBound: serverResult.count === MAX_TAB_COUNT };
  }
  // The first page's size stands in only when the server cannot answer.
  return isOnline && !hasResponse ? { count: null } : { count: documents.length, isLowerBound: true };
}
