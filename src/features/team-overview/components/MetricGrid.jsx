import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { TONES } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

function MetricTile({ label, value, tone = 'neutral', onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={t('common.labelledValue', { label, value })}
      style={[styles.tile, { backgroundColor: colors[container] }]}
      onPress={onPress}
    >
      <View style={styles.valueLine}>
        <AppText size="display" weight="bold" color={tone === 'neutral' ? 'textPrimary' : foreground}>
          {value}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={18} color={foreground} />}
      </View>
      <AppText size="label" color={foreground}>
        {label}
      </AppText>
    </Container>
  );
}

/** Each metric is `{ label, value, tone?, onPress? }`. */
export default function MetricGrid({ metrics }) {
  return (
    <View style={styles.grid}>
      {metrics.map((metric) => (
        <MetricTile key={metric.label} {...metric} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  tile: { flexBasis: '40%', flexGrow: 1, padding: SPACING.md, borderRadius: RADII.lg },
  valueLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
