import { getNotificationPreferences, listNotificationKinds } from '@dostika/domain/notificationRules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Banner from '../../../components/Banner';
import { NOTIFICATION_ICONS } from '../../../components/notificationIcons';
import NotificationsOffBanner from '../../../components/NotificationsOffBanner';
import SwitchRow from '../../../components/SwitchRow';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { selectCapabilities, selectCurrentUser } from '../../../store/workspace/workspaceSelectors';
import { SPACING } from '../../../theme/metrics';
import { useUpdateUser } from '../hooks/useUpdateUser';

export default function NotificationSettings() {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const notificationPermission = useNotificationPermission();
  const isRelayMissing = useSelector((state) => selectCapabilities(state)?.hasPushRelay === false);
  const user = useSelector(selectCurrentUser);
  const preferences = getNotificationPreferences(user);

  function updatePreferences(changes) {
    updateUser({ notificationPreferences: { ...preferences, ...changes } });
  }

  function setKindEnabled(kind, isEnabled) {
    const otherKinds = preferences.mutedKinds.filter((mutedKind) => mutedKind !== kind);
    updatePreferences({ mutedKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
  }

  return (
    <>
      <NotificationsOffBanner {...notificationPermission} />
      {isRelayMissing && (
        <Banner tone="info" icon="information-circle-outline" message={t('settings.noRelay')} style={styles.banner} />
      )}
      {listNotificationKinds(user?.role).map((kind) => (
        <SwitchRow
          key={kind}
          icon={NOTIFICATION_ICONS[kind]}
          title={t(`settings.notificationKinds.${kind}`)}
          isOn={!preferences.mutedKinds.includes(kind)}
          onChange={(isOn) => setKindEnabled(kind, isOn)}
        />
      ))}
      <SwitchRow
        icon="eye-off-outline"
        title={t('settings.hidePreviews')}
        subtitle={t('settings.hidePreviewsHint')}
        isOn={preferences.shouldHidePreviews}
        onChange={(shouldHidePreviews) => updatePreferences({ shouldHidePreviews })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
