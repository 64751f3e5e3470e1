import { getMemberState } from '@dostika/domain/teamChat';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { reportUnlessRetryable } from '../../../services/reportError';
import { selectIsInForeground, selectIsOnline } from '../../../store/device/deviceSlice';
import { selectUserId } from '../../../store/session/sessionSlice';
import { markTeamThreadRead } from '../../../store/teamChat/teamChatThunks';

/** Clears the user's unread count while the loaded thread is on screen. */
export function useMarkThreadRead(thread, isLoaded) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isActive = useSelector((state) => selectIsInForeground(state) && selectIsOnline(state));
  const { unreadCount } = getMemberState(thread, useSelector(selectUserId));
  const seenMessageId = unreadCount > 0 && isLoaded && isFocused && isActive ? thread.lastMessage.id : null;

  useEffect(() => {
    if (seenMessageId) {
      dispatch(markTeamThreadRead(thread.id, seenMessageId)).catch(reportUnlessRetryable);
    }
  }, [dispatch, thread.id, seenMessageId]);
}
