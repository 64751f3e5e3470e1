import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import IconButton from '../IconButton';

/** Takes the result of useUpload. */
export default function UploadProgress({ percentage, palette, onCancel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();

  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={t('attachments.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={[styles.track, { backgroundColor: colors[palette.inset] }]}
      >
        <View style={{ width: `${percentage}%`, backgroundColor: colors[palette.accent] }} />
      </View>
      <AppText size="caption" color={palette.meta}>
        {formatNumber(percentage / 100, { style: 'percent' })}
      </AppText>
      <IconButton icon="close-circle" label={t('attachments.cancelUpload')} color={palette.meta} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.xs, marginEnd: -SPACING.sm },
  track: {
    flex: 1,
    height: 4,
    flexDirection: 'row',
    marginEnd: SPACING.sm,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
