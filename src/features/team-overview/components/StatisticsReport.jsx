import { CHANNEL_TYPES } from '@dostika/domain/channelPolicies';
import { useTranslation } from 'react-i18next';

import ListHint from '../../../components/ListHint';
import ScrollArea from '../../../components/ScrollArea';
import { useFormatters } from '../../../i18n/useFormatters';
import { CHANNEL_APPEARANCES } from '../../../theme/colors';
import { useTheme } from '../../../theme/useTheme';
import { NO_VALUE } from '../chartValues';
import BarChart from './BarChart';
import ColumnChart from './ColumnChart';
import MetricGrid from './MetricGrid';

const MINUTE_MS = 60000;
const HOUR_MS = 60 * MINUTE_MS;

export default function StatisticsReport({ statistics, isHourly }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, formatDate, formatTime } = useFormatters();
  const { totals, intervals, callOutcomes, closeTags } = statistics;
  const labels = intervals.map(({ localTime }) =>
    isHourly ? formatTime(localTime) : formatDate(localTime, localTime),
  );

  function formatDuration(durationMs) {
    if (durationMs === null) {
      return NO_VALUE;
    }
    if (durationMs < MINUTE_MS) {
      return t('teamOverview.shortSeconds', { value: Math.round(durationMs / 1000) });
    }
    const formatUnits = (unitMs) => formatNumber(durationMs / unitMs, { maximumFractionDigits: 1 });
    return durationMs < HOUR_MS
      ? t('time.shortMinutes', { value: formatUnits(MINUTE_MS) })
      : t('time.shortHours', { value: formatUnits(HOUR_MS) });
  }

  function createSeries(label, color, getValue) {
    return { label, color, total: getValue(totals), values: intervals.map(getValue) };
  }

  const channelSeries = CHANNEL_TYPES.map((type) =>
    createSeries(
      t(`channelTypes.${type}`),
      CHANNEL_APPEARANCES[type].color,
      (figures) => figures.messageCountsByChannel[type],
    ),
  ).filter(({ total }) => total > 0);
  const responseSeries = createSeries(
    t('teamOverview.firstResponse'),
    colors.primary,
    (figures) => figures.firstResponseMs,
  );
  const missedSeries = createSeries(t('teamOverview.missedCalls'), colors.danger, (figures) => figures.missedCallCount);

  return (
    <ScrollArea>
      <MetricGrid
        metrics={[
          { label: t('teamOverview.messages'), value: formatNumber(totals.messageCount) },
          { label: responseSeries.label, value: formatDuration(responseSeries.total) },
          { label: t('teamOverview.closed'), value: formatNumber(totals.closeCount) },
          { label: missedSeries.label, value: formatNumber(missedSeries.total) },
        ]}
      />
      <ColumnChart title={t('teamOverview.volume')} labels={labels} series={channelSeries} formatValue={formatNumber} />
      <ColumnChart
        title={responseSeries.label}
        labels={labels}
        series={[responseSeries]}
        formatValue={formatDuration}
      />
      <ColumnChart title={missedSeries.label} labels={labels} series={[missedSeries]} formatValue={formatNumber} />
      <BarChart title={t('teamOverview.callOutcomes')} rows={callOutcomes} />
      <BarChart
        title={t('teamOverview.closeTags')}
        rows={closeTags.map(({ label, count }) => ({ label: label || t('teamOverview.noTag'), count }))}
      />
      <ListHint text={t('teamOverview.footnote')} />
    </ScrollArea>
  );
}
