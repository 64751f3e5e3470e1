import { useFormatters } from '../../../i18n/useFormatters';

/** Returns `formatDueTime(time)`: "Today, 17:00" or "15 Jan, 09:30". */
export function useDueTimeFormatter(now) {
  const { formatDayAndTime } = useFormatters();
  return (time) => formatDayAndTime(time, now);
}
