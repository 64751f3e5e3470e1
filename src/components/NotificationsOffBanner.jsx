import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import Banner from './Banner';

/** Takes the result of useNotificationPermission as its props. */
export default function NotificationsOffBanner({ areNotificationsOff, enableNotifications }) {
  const { t } = useTranslation();
  if (!areNotificationsOff) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title={t('notifications.offTitle')}
      message={t('notifications.offMessage')}
      action={{ label: t('notifications.turnOn'), onPress: enableNotifications }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
