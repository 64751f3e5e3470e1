import moment from 'moment';
import { Calendar } from 'react-native-calendars';

import { useFormatters } from '../../../i18n/useFormatters';
import { useDayDescriber } from '../hooks/useDayDescriber';
import DayButton from './DayButton';
import WeekdayNames from './WeekdayNames';

// The library reads its theme only once, so every colour comes from the day and header components.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function getDateKey(day) {
  return moment(day.start).format('YYYY-MM-DD');
}

function MonthDay({ date, marking, onPress }) {
  return <DayButton {...marking} onPress={() => onPress(date)} />;
}

export default function MonthGrid({ days, selectedDay, now, onSelectDay }) {
  const { firstWeekday } = useFormatters();
  const describeDay = useDayDescriber(selectedDay, now);

  return (
    <Calendar
      // Given another month, a mounted Calendar would announce its English name to screen readers.
      key={days[0].start}
      hideExtraDays
      current={getDateKey(selectedDay)}
      customHeader={WeekdayNames}
      dayComponent={MonthDay}
      firstDay={firstWeekday}
      markedDates={Object.fromEntries(days.map((day) => [getDateKey(day), describeDay(day)]))}
      theme={CALENDAR_THEME}
      onDayPress={({ dateString }) => onSelectDay(days.find((day) => getDateKey(day) === dateString))}
    />
  );
}
