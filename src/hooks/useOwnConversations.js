import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { createOwnConversationsQuery } from '../store/cache/offlineThreads';
import { getQuerySelector } from '../store/documents/documentSelectors';
import { selectUserId } from '../store/session/sessionSlice';

/** Returns the user's open conversations that are on the phone, newest first. */
export function useOwnConversations() {
  const userId = useSelector(selectUserId);
  return useSelector(useMemo(() => getQuerySelector(createOwnConversationsQuery(userId)), [userId]));
}

export function useUnreadConversationCount() {
  return useOwnConversations().filter(({ unread }) => unread > 0).length;
}
