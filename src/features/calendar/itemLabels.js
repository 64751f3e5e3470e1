import { getReminderOffset } from '@dostika/domain/calendarItems';
import moment from 'moment';

import { joinLabels } from '../../components/joinLabels';

/** Returns "15:00–15:45", preceded by the day with `shouldShowDay` or when the item ends on another day. */
export function formatItemTime(
  { formatTime, formatDayAndTime },
  { start, end = null },
  { now, shouldShowDay = false },
) {
  if (end !== null && !moment(start).isSame(end, 'day')) {
    return `${formatDayAndTime(start, now)} – ${formatDayAndTime(end, now)}`;
  }
  const startText = shouldShowDay ? formatDayAndTime(start, now) : formatTime(start);
  return end === null ? startText : `${startText}–${formatTime(end)}`;
}

export function getReminderLabel(t, reminderMin) {
  if (!reminderMin) {
    return reminderMin === null ? t('calendar.noReminder') : t('calendar.reminderAtStart');
  }
  const { unit, count } = getReminderOffset(reminderMin);
  return t(`calendar.reminderOffsets.${unit}`, { count });
}

export function getDayLabel(t, { formatFullDay }, { start, items }) {
  return joinLabels([formatFullDay(start), items.length > 0 && t('calendar.itemCount', { count: items.length })]);
}
