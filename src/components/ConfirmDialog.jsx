import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** Asks before a destructive action. It is open while it is mounted. An action that `isPending` cannot be cancelled. */
export default function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  isPending,
  errorText,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => !isPending && onCancel()}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View role="alertdialog" aria-label={title} style={[styles.dialog, { backgroundColor: colors.card }]}>
          <IconTile icon={icon} tone="danger" size={56} radius={RADII.pill} />
          <AppText role="heading" size="heading" weight="bold" style={styles.text}>
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.text}>
            {message}
          </AppText>
          {errorText && (
            <AppText role="alert" color="danger" style={styles.text}>
              {errorText}
            </AppText>
          )}
          <View style={styles.buttons}>
            <Button
              label={t('common.cancel')}
              variant="neutral"
              isDisabled={isPending}
              style={styles.button}
              onPress={onCancel}
            />
            <Button
              label={confirmLabel}
              variant="danger"
              isPending={isPending}
              style={styles.button}
              onPress={onConfirm}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 340,
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.xl,
  },
  text: { textAlign: 'center' },
  buttons: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  button: { flexGrow: 1, minHeight: 46, maxWidth: '100%', paddingHorizontal: SPACING.lg },
});
