import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useRefreshOnReturn } from '../../../hooks/useRefreshOnReturn';
import { useRequest } from '../../../hooks/useRequest';
import { useStableValue } from '../../../hooks/useStableValue';
import { fetchTimelinePage } from '../../../store/contacts/contactThunks';
import { createCachedEntriesSelector, mergeTimelineEntries } from '../../../store/contacts/timelineEntries';

/**
 * Takes `{ contactId or companyId, kind }`, and returns the fields of useRequest with `entries`, `isLoadingMore` and
 * `loadMore`. The records on the phone show at once and offline; the server's pages follow.
 */
export function useTimeline(selection) {
  const dispatch = useDispatch();
  const input = useStableValue(selection);
  const { result: firstPage, ...request } = useRequest(fetchTimelinePage, input);
  const cachedEntries = useSelector(useMemo(() => createCachedEntriesSelector(input), [input]));
  const [lastExtension, setLastExtension] = useState(null);
  const loadedPages = lastExtension?.input === input ? lastExtension : firstPage;
  useRefreshOnReturn(request.retryLoad);

  const nextPage = useAsyncAction(async () => {
    const { entries, nextCursor } = await dispatch(fetchTimelinePage({ ...input, cursor: loadedPages.nextCursor }));
    setLastExtension({ input, entries: [...loadedPages.entries, ...entries], nextCursor });
  });

  const entries = useMemo(() => {
    // A cached entry beyond the loaded pages would hide the gap before it.
    const oldestAt = loadedPages?.nextCursor?.at ?? 0;
    // No listener removes a company's deleted notes from the cache, so the server's answer replaces it.
    const currentEntries = input.companyId && firstPage ? [] : cachedEntries;
    return mergeTimelineEntries([
      ...(loadedPages?.entries ?? []),
      ...(firstPage?.entries ?? []),
      ...currentEntries.filter(({ kind, at }) => at >= oldestAt && (input.kind === null || kind === input.kind)),
    ]);
  }, [input, firstPage, loadedPages, cachedEntries]);

  function loadMore() {
    if (loadedPages?.nextCursor) {
      nextPage.runAction();
    }
  }
  return { ...request, entries, isLoadingMore: nextPage.isPending, loadMore };
}
