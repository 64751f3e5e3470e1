import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { reportUnlessRetryable } from '../../../services/reportError';
import { markConversationRead } from '../../../store/conversations/conversationThunks';
import { selectIsInForeground, selectIsOnline } from '../../../store/device/deviceSlice';
import { selectUserId } from '../../../store/session/sessionSlice';

/** Clears `unread` while the assignee has the loaded thread on screen. */
export function useMarkRead({ id: conversationId, assigneeId, unread, lastInboundMessageId }, isThreadLoaded) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isInForeground = useSelector(selectIsInForeground);
  const isOnline = useSelector(selectIsOnline);
  const isAssignee = useSelector(selectUserId) === assigneeId;
  const shouldMarkRead = isAssignee && unread > 0 && isThreadLoaded && isFocused && isInForeground && isOnline;

  useEffect(() => {
    if (shouldMarkRead) {
      dispatch(markConversationRead({ conversationId, lastInboundMessageId })).catch(reportUnlessRetryable);
    }
  }, [dispatch, shouldMarkRead, conversationId, lastInboundMessageId]);
}
