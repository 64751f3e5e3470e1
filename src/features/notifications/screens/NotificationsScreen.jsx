import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useNotifications } from '../../../hooks/useNotifications';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { reportUnlessRetryable } from '../../../services/reportError';
import { markNotificationRead } from '../../../store/notifications/notificationThunks';
import NotificationRow from '../components/NotificationRow';

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatListTime } = useFormatters();
  const dispatch = useDispatch();
  const query = useNotifications();
  const now = useNow();

  function markRead(notification) {
    dispatch(markNotificationRead(notification)).catch(reportUnlessRetryable);
  }

  function openNotification(notification) {
    markRead(notification);
    navigation.navigate(notification.route.name, notification.route.params);
  }

  function renderRow({ item }) {
    const time = (
      <AppText size="caption" color={item.isRead ? 'textSecondary' : 'accentText'}>
        {formatListTime(item.at, now)}
      </AppText>
    );
    return <NotificationRow hasHighlight notification={item} trailing={time} onPress={() => openNotification(item)} />;
  }

  const markAllButton = query.unreadNotifications.length > 0 && (
    <IconButton
      icon="checkmark-done-outline"
      label={t('notifications.markAllRead')}
      onPress={() => query.unreadNotifications.forEach(markRead)}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} actions={markAllButton} onBack={navigation.goBack} />
      <QueryList
        query={query}
        emptyState={{
          icon: 'notifications-outline',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
        }}
        renderItem={renderRow}
      />
    </Screen>
  );
}
