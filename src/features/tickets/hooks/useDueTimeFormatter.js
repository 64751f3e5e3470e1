import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../i18n/useFormatters';

/** Returns `formatDueTime(time)`: "Today, 17:00" or "15 Jan, 09:30". */
export function useDueTimeFormatter(now) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  return (time) => t('pickers.dateAndTime', { date: formatDay(time, now), time: formatTime(time) });
}
