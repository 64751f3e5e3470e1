import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { translateError } from '../../i18n/translateError';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import Button from '../Button';

/** The reason that a message failed, with Retry, and Discard for one that never left the phone. */
export default function SendFailure({ message, onRetry, onDiscard }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.failure, { backgroundColor: colors.dangerContainer }]}>
      <AppText size="label" color="danger" style={styles.reason}>
        {translateError(t, { reason: message.failureReason, details: message.failureDetails })}
      </AppText>
      <View style={styles.actions}>
        {message.isInOutbox && <Button variant="text" label={t('common.discard')} onPress={() => onDiscard(message)} />}
        <Button variant="text" icon="refresh" label={t('common.retry')} onPress={() => onRetry(message)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { alignSelf: 'flex-end', maxWidth: '80%', marginTop: 2, paddingHorizontal: 2, borderRadius: RADII.md },
  reason: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
