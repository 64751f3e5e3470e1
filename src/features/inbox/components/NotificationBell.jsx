import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton';
import { useNotifications } from '../../../hooks/useNotifications';
import { RADII } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

export default function NotificationBell() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const hasUnread = useNotifications().unreadNotifications.length > 0;

  return (
    <IconButton
      icon="notifications-outline"
      label={hasUnread ? t('notifications.titleWithUnread') : t('notifications.title')}
      onPress={() => navigation.navigate('Notifications')}
    >
      {hasUnread && <View style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.background }]} />}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', top: 8, end: 9, width: 13, height: 13, borderWidth: 2, borderRadius: RADII.pill },
});
