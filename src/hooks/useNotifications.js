import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { createNotificationsQuery } from '../services/notificationQueries';
import { selectUserId } from '../store/session/sessionSlice';
import { useLiveQuery } from './useLiveQuery';

/** Returns the live query of the user's notifications. A push that rings is not listed. */
export function useNotifications() {
  const query = useLiveQuery(createNotificationsQuery(useSelector(selectUserId)));
  const documents = useMemo(() => query.documents.filter(({ incomingCall }) => !incomingCall), [query.documents]);
  const unreadNotifications = useMemo(() => documents.filter(({ isRead }) => !isRead), [documents]);
  return { ...query, documents, unreadNotifications };
}
