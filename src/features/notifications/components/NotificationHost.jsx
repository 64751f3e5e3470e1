import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { playSuccessHaptic } from '../../../components/haptics';
import { useNotifications } from '../../../hooks/useNotifications';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { reportError, reportUnlessRetryable } from '../../../services/reportError';
import { isRouteOpen } from '../../../services/routes';
import { selectIsInForeground } from '../../../store/device/deviceSlice';
import { markNotificationRead } from '../../../store/notifications/notificationThunks';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { useSystemNotificationState } from '../hooks/useSystemNotificationState';
import { openFromInbox } from '../openFromInbox';
import NotificationBanner from './NotificationBanner';

// A mention in the open conversation gets no banner. It stays unread, because its note can be out of view.
function isSubjectOpen(currentRoute, { name, params: { messageId, ...params } = {} }) {
  return isRouteOpen(currentRoute, { name, params });
}

function useCurrentRoute(navigationRef) {
  const [currentRoute, setCurrentRoute] = useState(null);

  useEffect(() => {
    const updateRoute = () => setCurrentRoute(navigationRef.isReady() ? navigationRef.getCurrentRoute() : null);
    updateRoute();
    return navigationRef.addListener('state', updateRoute);
  }, [navigationRef]);

  return currentRoute;
}

/** Turns each push into a banner or a system notification, unless its screen is open, and handles taps. */
export default function NotificationHost() {
  const dispatch = useDispatch();
  const navigationRef = useContext(NavigationContainerRefContext);
  const { pushGateway, systemNotifications } = usePlatformAdapters();
  const isInForeground = useSelector(selectIsInForeground);
  const currentRoute = useCurrentRoute(navigationRef);
  const { unreadNotifications } = useNotifications();
  const [bannerNotification, setBannerNotification] = useState(null);
  const dismissBanner = useCallback(() => setBannerNotification(null), []);
  useNotificationTaps(navigationRef, Boolean(currentRoute));
  useSystemNotificationState();

  const alertUser = useEffectEvent((notification) => {
    const { id, title, body, route, isRead, isRelayed, incomingCall } = notification;
    if (isRead || incomingCall) {
      return;
    }
    if (isInForeground && !isSubjectOpen(currentRoute, route)) {
      playSuccessHaptic();
      setBannerNotification(notification);
    } else if (!isInForeground && !isRelayed) {
      systemNotifications.scheduleNotification({ id, title, body, data: { route } }).catch(reportError);
    }
  });
  useEffect(() => pushGateway.onReceive((notification) => alertUser(notification)), [pushGateway]);

  useEffect(() => {
    unreadNotifications
      .filter(({ route }) => isInForeground && isRouteOpen(currentRoute, route))
      .forEach((notification) => dispatch(markNotificationRead(notification)).catch(reportUnlessRetryable));
  }, [dispatch, unreadNotifications, currentRoute, isInForeground]);

  function openNotification() {
    dismissBanner();
    openFromInbox(navigationRef, bannerNotification.route);
  }

  return (
    bannerNotification && (
      <NotificationBanner
        key={bannerNotification.eventId}
        notification={bannerNotification}
        onOpen={openNotification}
        onDismiss={dismissBanner}
      />
    )
  );
}
