import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import AppText from '../AppText';
import Button from '../Button';
import Sheet from '../Sheet';

/** Explains a denied `permission`, which is `camera` or `microphone`. */
export default function MediaPermissionSheet({ permission, onClose }) {
  const { t } = useTranslation();

  function openSystemSettings() {
    onClose();
    Linking.openSettings();
  }

  return (
    <Sheet title={t(`attachments.permissions.${permission}Title`)} onClose={onClose}>
      <View style={styles.content}>
        <AppText color="textSecondary">{t(`attachments.permissions.${permission}Message`)}</AppText>
        <Button icon="settings-outline" label={t('common.openSettings')} onPress={openSystemSettings} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
