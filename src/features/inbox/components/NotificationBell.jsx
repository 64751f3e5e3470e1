import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import { useNotifications } from '../../../hooks/useNotifications';
import AttentionDot from './AttentionDot';

export default function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnread = useNotifications().unreadNotifications.length > 0;

  return (
    <IconButton
      icon="notifications-outline"
      label={hasUnread ? t('notifications.titleWithUnread') : t('notifications.title')}
      onPress={() => navigation.navigate('Notifications')}
    >
      {hasUnread && <AttentionDot />}
    </IconButton>
  );
}
