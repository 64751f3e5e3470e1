import { getMinuteOfDay, isWithinDay } from '@dostika/domain/calendarLayout';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { useDayDescriber } from '../hooks/useDayDescriber';
import { convertMinutesToHeight, HOUR_HEIGHT, HOURS } from '../timelineMetrics';
import DayButton from './DayButton';
import TimelineColumn from './TimelineColumn';
import WeekdayNames from './WeekdayNames';

const GUTTER_WIDTH = 58;
const WORKDAY_START_MINUTE = 9 * 60;
const LEAD_MINUTES = 45;

// Today opens at the current time, and other days and weeks at their earliest item.
function getInitialOffset(days, now) {
  const startMinutes = days.flatMap(({ items }) => items.map(({ start }) => getMinuteOfDay(start)));
  const includesToday = days.some((day) => isWithinDay(day, now));
  const fallbackMinute = startMinutes.length > 0 ? Math.min(...startMinutes) : WORKDAY_START_MINUTE;
  const minute = includesToday && days.length === 1 ? getMinuteOfDay(now) : fallbackMinute;
  return convertMinutesToHeight(Math.max(0, minute - LEAD_MINUTES));
}

function HourGrid({ days, now, onCreate }) {
  const { formatTime } = useFormatters();
  const scrollRef = useRef(null);
  const [initialOffset] = useState(() => getInitialOffset(days, now));

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.grid}
      onContentSizeChange={() => scrollRef.current?.scrollTo({ y: initialOffset, animated: false })}
    >
      <View aria-hidden style={styles.gutter}>
        {HOURS.map((hour) => (
          <AppText key={hour} size="micro" color="textSecondary" style={styles.hourLabel}>
            {/* A date without a daylight saving change has every hour. */}
            {formatTime(new Date(2001, 0, 1, hour))}
          </AppText>
        ))}
      </View>
      {days.map((day) => (
        <TimelineColumn key={day.start} day={day} now={now} isCompact={days.length > 1} onCreate={onCreate} />
      ))}
    </ScrollView>
  );
}

/** The days of a `week` above the hours of `selectedDay`, or without one of all seven. */
export default function TimelineView({ week, selectedDay, now, onSelectDay, onCreate }) {
  const { colors } = useTheme();
  const describeDay = useDayDescriber(selectedDay, now);
  const days = selectedDay ? [selectedDay] : week;

  return (
    <>
      <View style={[styles.header, !selectedDay && styles.columnHeader, { borderColor: colors.border }]}>
        <WeekdayNames />
        <View style={styles.days}>
          {week.map((day) => (
            <View key={day.start} style={styles.day}>
              <DayButton {...describeDay(day)} onPress={() => onSelectDay(day)} />
            </View>
          ))}
        </View>
      </View>
      <HourGrid key={`${days[0].start}/${days.length}`} days={days} now={now} onCreate={onCreate} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  columnHeader: { paddingStart: GUTTER_WIDTH },
  days: { flexDirection: 'row' },
  day: { flex: 1 },
  grid: { flexDirection: 'row', paddingTop: SPACING.md, paddingBottom: 130 },
  gutter: { width: GUTTER_WIDTH, marginTop: -SPACING.sm },
  hourLabel: { height: HOUR_HEIGHT, textAlign: 'center' },
});
