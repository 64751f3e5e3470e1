import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useUnreadConversationCount } from '../../../hooks/useOwnConversations';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { reportError, reportUnlessRetryable } from '../../../services/reportError';
import { selectIsInForeground, selectIsOnline } from '../../../store/device/deviceSlice';
import { registerDevice } from '../../../store/notifications/notificationThunks';
import { selectOutboxEntries } from '../../../store/outbox/outboxSlice';

const UNSENT_NOTIFICATION_ID = 'unsent-entries';
// A send that is under way has this long to finish before the user is warned.
const UNSENT_WARNING_DELAY_MS = 15000;

// A call that is answered from the lock screen is recorded in the background, where Android pauses Firestore's timers.
function isAutomaticCallRecord({ documentKey, fields }) {
  return documentKey?.collectionPath === 'calls' && fields.status !== 'ended';
}

function selectShouldWarn(state) {
  return !selectIsInForeground(state) && !selectOutboxEntries(state).every(isAutomaticCallRecord);
}

/** Keeps the push registration, the app's badge and the "not sent yet" warning current. */
export function useSystemNotificationState() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { systemNotifications } = usePlatformAdapters();
  const isOnline = useSelector(selectIsOnline);
  const unreadCount = useUnreadConversationCount();
  const shouldWarn = useSelector(selectShouldWarn);

  useEffect(() => {
    systemNotifications.setChannelName(t('notifications.title')).catch(reportError);
  }, [systemNotifications, t]);

  useEffect(() => {
    if (isOnline) {
      dispatch(registerDevice()).catch(reportUnlessRetryable);
    }
  }, [dispatch, isOnline]);

  useEffect(() => {
    systemNotifications.setBadgeCount(unreadCount).catch(reportError);
  }, [systemNotifications, unreadCount]);

  useEffect(() => {
    const update = shouldWarn
      ? systemNotifications.scheduleNotification({
          id: UNSENT_NOTIFICATION_ID,
          at: Date.now() + UNSENT_WARNING_DELAY_MS,
          title: t('unsent.title'),
          body: t('unsent.notificationBody'),
          data: { route: { name: 'UnsentItems' } },
        })
      : systemNotifications.removeNotification(UNSENT_NOTIFICATION_ID);
    update.catch(reportError);
  }, [systemNotifications, shouldWarn, t]);
}
