import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import UserText from '../../../components/UserText';
import { useFormatters } from '../../../i18n/useFormatters';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { formatPercentage, sumValues } from '../chartValues';
import ChartCard from './ChartCard';

const MAX_NAMED_ROW_COUNT = 8;

/** Shows each row's share of the total. `rows` are `{ label, count }`, the largest first. */
export default function BarChart({ title, rows }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const counts = rows.map(({ count }) => count);
  const total = sumValues(counts);
  const remainder = { label: t('teamOverview.others'), count: sumValues(counts.slice(MAX_NAMED_ROW_COUNT)) };
  const visibleRows = [...rows.slice(0, MAX_NAMED_ROW_COUNT), remainder].filter(({ count }) => count > 0);

  return (
    <ChartCard title={title} isEmpty={total === 0}>
      {visibleRows.map(({ label, count }, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={t('common.labelledValue', { label, value: formatNumber(count) })}
          style={styles.row}
        >
          <View style={styles.labels}>
            <UserText numberOfLines={1} style={styles.label}>
              {label}
            </UserText>
            <AppText weight="medium">{formatNumber(count)}</AppText>
          </View>
          <View style={[styles.track, { backgroundColor: colors.surface }]}>
            <View style={[styles.bar, { width: formatPercentage(count, total), backgroundColor: colors.primary }]} />
          </View>
        </View>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  labels: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  track: { height: 8, flexDirection: 'row', borderRadius: RADII.pill },
  bar: { borderRadius: RADII.pill },
});
