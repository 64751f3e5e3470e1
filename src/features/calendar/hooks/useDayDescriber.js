import { isTaskOverdue } from '@dostika/domain/calendarItems';
import { isWithinDay } from '@dostika/domain/calendarLayout';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/useFormatters';
import { getDayLabel } from '../itemLabels';

/** Returns `describeDay(day)`, which gives the props of its DayButton apart from `onPress`. */
export function useDayDescriber(selectedDay, now) {
  const { t } = useTranslation();
  const formatters = useFormatters();

  return (day) => ({
    number: new Date(day.start).getDate(),
    label: getDayLabel(t, formatters, day),
    isSelected: day === selectedDay,
    isToday: isWithinDay(day, now),
    hasItems: day.items.length > 0,
    hasOverdueTask: day.items.some((item) => isTaskOverdue(item, now)),
  });
}
