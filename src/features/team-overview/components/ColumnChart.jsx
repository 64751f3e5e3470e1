import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import StatusPill from '../../../components/StatusPill';
import Touchable from '../../../components/Touchable';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { formatPercentage, sumValues } from '../chartValues';
import ChartCard from './ChartCard';

/**
 * One stacked column for each of `labels`. A series is `{ label, color, values, total }`, and a value can be null.
 * The legend shows the totals, or the values of the selected column.
 */
export default function ColumnChart({ title, labels, series, formatValue }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const hasSelection = selectedIndex !== null;
  const columnTotals = labels.map((_, index) => sumValues(series.map(({ values }) => values[index] ?? 0)));
  const maximum = Math.max(...columnTotals);
  const axisLabels = [labels[0], labels[Math.floor(labels.length / 2)], labels.at(-1)];
  const describeValue = (label, value) => t('common.labelledValue', { label, value: formatValue(value) });

  function renderColumn(columnLabel, index) {
    const isSelected = index === selectedIndex;
    return (
      <Touchable
        key={index}
        aria-label={[columnLabel, ...series.map(({ label, values }) => describeValue(label, values[index]))].join(', ')}
        aria-selected={isSelected}
        style={[styles.column, hasSelection && !isSelected && styles.dimmed]}
        onPress={() => setSelectedIndex(isSelected ? null : index)}
      >
        <View style={[styles.stack, { height: formatPercentage(columnTotals[index], maximum) }]}>
          {series.map(({ label, color, values }) => (
            <View key={label} style={{ flexGrow: values[index] ?? 0, backgroundColor: color }} />
          ))}
        </View>
      </Touchable>
    );
  }

  return (
    <ChartCard
      title={title}
      isEmpty={maximum === 0}
      trailing={hasSelection && <StatusPill tone="accent" label={labels[selectedIndex]} />}
    >
      <View style={styles.chart}>
        <AppText aria-hidden size="micro" color="textSecondary">
          {formatValue(maximum)}
        </AppText>
        <View style={[styles.plot, { borderColor: colors.border }]}>{labels.map(renderColumn)}</View>
        <View aria-hidden style={styles.axis}>
          {axisLabels.map((label) => (
            <AppText key={label} size="micro" color="textSecondary">
              {label}
            </AppText>
          ))}
        </View>
      </View>
      <View style={styles.legend}>
        {series.map(({ label, color, values, total }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText size="label">{describeValue(label, hasSelection ? values[selectedIndex] : total)}</AppText>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  plot: { height: 128, flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth, borderBottomWidth: 1 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  dimmed: { opacity: 0.35 },
  stack: {
    width: '68%',
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderTopStartRadius: 3,
    borderTopEndRadius: 3,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
});
