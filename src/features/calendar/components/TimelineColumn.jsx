import { getMinuteOfDay, isWithinDay, layOutDay } from '@dostika/domain/calendarLayout';
import moment from 'moment';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Touchable from '../../../components/Touchable';
import { RADII } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { convertMinutesToHeight, HOUR_HEIGHT, HOURS } from '../timelineMetrics';
import TimelineBlock from './TimelineBlock';

/** One day of the timeline. A press on an empty hour calls `onCreate` with its time. */
export default function TimelineColumn({ day, now, isCompact, onCreate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const blocks = useMemo(() => layOutDay(day), [day]);

  return (
    <View style={[styles.column, { borderColor: colors.border }]}>
      {/* Screen readers create items with the floating button, and skip these. */}
      <View aria-hidden>
        {HOURS.map((hour) => (
          <Touchable
            key={hour}
            hasHighlight
            style={[styles.hour, { borderColor: colors.border }]}
            onPress={() => onCreate(moment(day.start).hour(hour).valueOf())}
          />
        ))}
      </View>
      {blocks.map((block) => (
        <TimelineBlock key={block.item.id} block={block} now={now} isCompact={isCompact} />
      ))}
      {isWithinDay(day, now) && (
        <View
          accessible
          role="img"
          aria-label={t('calendar.currentTime')}
          style={[styles.nowLine, { top: convertMinutesToHeight(getMinuteOfDay(now)), backgroundColor: colors.danger }]}
        >
          <View style={[styles.nowDot, { backgroundColor: colors.danger }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, borderStartWidth: StyleSheet.hairlineWidth },
  hour: { height: HOUR_HEIGHT, borderTopWidth: StyleSheet.hairlineWidth },
  nowLine: { position: 'absolute', width: '100%', height: 2, justifyContent: 'center', pointerEvents: 'none' },
  nowDot: { width: 10, height: 10, marginStart: -5, borderRadius: RADII.pill },
});
