import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { selectUserId } from '../../../store/session/sessionSlice';
import { openFromInbox } from '../openFromInbox';

export function useNotificationTaps(navigationRef, isNavigationReady) {
  const { systemNotifications } = usePlatformAdapters();
  const currentUserId = useSelector(selectUserId);

  useEffect(() => {
    if (!isNavigationReady) {
      return undefined;
    }
    return systemNotifications.subscribeToTaps(({ route, userId = currentUserId }) => {
      if (route && userId === currentUserId) {
        openFromInbox(navigationRef, route);
      }
    });
  }, [systemNotifications, navigationRef, isNavigationReady, currentUserId]);
}
