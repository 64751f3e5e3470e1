import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import ListHint from '../../../components/ListHint';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import ImportCounts from './ImportCounts';
import StepLayout from './StepLayout';

/** A running import, or with `errorText` a paused one. Leaving the screen stops it, after a confirmation. */
export default function ImportProgress({ progress: { processedCount, rowCount, outcomeCounts }, errorText, onResume }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));
  const title = errorText ? t('contactImport.paused') : t('contactImport.running');

  const footer = (
    <>
      {errorText && <Banner message={errorText} />}
      {errorText && <Button label={t('contactImport.resume')} onPress={onResume} />}
      <Button variant="neutral" label={t('contactImport.stop')} onPress={navigation.goBack} />
    </>
  );
  return (
    <StepLayout footer={footer}>
      <View style={styles.status}>
        <AppText role="heading" size="heading" weight="bold">
          {title}
        </AppText>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={rowCount}
          aria-valuenow={processedCount}
          style={[styles.track, { backgroundColor: colors.accentContainer }]}
        >
          <View style={{ flex: processedCount / rowCount, backgroundColor: colors.primary }} />
        </View>
        <AppText color="textSecondary">{t('contactImport.progress', { processedCount, rowCount })}</AppText>
      </View>
      <ImportCounts outcomeCounts={outcomeCounts} />
      <ListHint text={t('contactImport.keepOpen')} />
      {blockedAction && (
        <ConfirmDialog
          icon="stop-circle-outline"
          title={t('contactImport.stopTitle')}
          message={t('contactImport.stopMessage')}
          confirmLabel={t('contactImport.stop')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.sm, padding: SPACING.lg },
  track: { height: 8, flexDirection: 'row', borderRadius: RADII.pill, overflow: 'hidden' },
});
