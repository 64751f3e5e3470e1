import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useListener } from '../hooks/useListener';
import { useOwnConversations } from '../hooks/useOwnConversations';
import { useStableValue } from '../hooks/useStableValue';
import { reportUnlessRetryable } from '../services/reportError';
import { evictDocuments } from '../store/cache/evictDocuments';
import { prefetchLists, prefetchOwnThreads } from '../store/cache/prefetchThunks';
import { selectIsInForeground, selectIsOnline } from '../store/device/deviceSlice';
import { watchQuery } from '../store/documents/documentThunks';
import { createUnfilteredInboxQuery } from '../store/inbox/inboxQueries';
import { selectUserId } from '../store/session/sessionSlice';
import { fetchCapabilities } from '../store/workspace/workspaceThunks';

const PREFETCH_INTERVAL_MS = 5 * 60 * 1000;
const THREAD_PREFETCH_DELAY_MS = 500;
const EVICTION_INTERVAL_MS = 30000;

/** Fills the offline cache once the Inbox has loaded, and keeps it current and bounded. */
export default function CacheTasks() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isInForeground = useSelector(selectIsInForeground);
  const ownConversations = useOwnConversations();
  // This listener runs whichever filters the Inbox has.
  const inbox = useListener(watchQuery, useStableValue(createUnfilteredInboxQuery('mine', useSelector(selectUserId))));
  const canPrefetch = isOnline && isInForeground && inbox.status === 'ready';

  useEffect(() => {
    if (!canPrefetch) {
      return undefined;
    }
    function refreshLists() {
      dispatch(prefetchLists()).catch(reportUnlessRetryable);
      dispatch(fetchCapabilities()).catch(reportUnlessRetryable);
    }
    refreshLists();
    const timer = setInterval(refreshLists, PREFETCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, canPrefetch]);

  useEffect(() => {
    if (!canPrefetch) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(prefetchOwnThreads()).catch(reportUnlessRetryable),
      THREAD_PREFETCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, canPrefetch, ownConversations]);

  useEffect(() => {
    const timer = setInterval(() => dispatch(evictDocuments()), EVICTION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  return null;
}
