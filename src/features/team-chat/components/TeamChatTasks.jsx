import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useListener } from '../../../hooks/useListener';
import { useStableValue } from '../../../hooks/useStableValue';
import { watchQuery } from '../../../store/documents/documentThunks';
import { selectUserId } from '../../../store/session/sessionSlice';
import { createChangedThreadsQuery } from '../../../store/teamChat/teamChatQueries';
import { selectOrphanedThreadId } from '../../../store/teamChat/teamChatSelectors';
import { evictTeamThread } from '../../../store/teamChat/teamChatThunks';

// Each change moves its thread to the top of the query, so a short one reports them all. The cache holds the rest.
const LISTENER_LIMIT = 3;

/** Keeps the unread badge current for the whole session, and erases the messages of a thread that the user has lost. */
export default function TeamChatTasks() {
  const dispatch = useDispatch();
  const orphanedThreadId = useSelector(selectOrphanedThreadId);

  useListener(watchQuery, useStableValue(createChangedThreadsQuery(useSelector(selectUserId), LISTENER_LIMIT)));

  useEffect(() => {
    if (orphanedThreadId) {
      dispatch(evictTeamThread(orphanedThreadId));
    }
  }, [dispatch, orphanedThreadId]);

  return null;
}
