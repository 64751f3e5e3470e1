import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { evictTeamThread } from '../../../store/teamChat/teamChatThunks';

/** Like useLiveDocument. A thread that the rules no longer let the user read counts as missing, and is erased. */
export function useTeamThread(threadId) {
  const dispatch = useDispatch();
  const query = useLiveDocument('teamThreads', threadId);
  const isDenied = query.error?.reason === 'permission-denied';

  useEffect(() => {
    if (isDenied) {
      dispatch(evictTeamThread(threadId));
    }
  }, [dispatch, isDenied, threadId]);

  return isDenied ? { status: 'ready' } : query;
}
