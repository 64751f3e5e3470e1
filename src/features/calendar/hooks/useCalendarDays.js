import { assignItemsToDays, listMonthDays } from '@dostika/domain/calendarLayout';
import moment from 'moment';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useFormatters } from '../../../i18n/useFormatters';
import { createDayRangeQuery } from '../../../store/calendar/calendarQueries';
import { selectUserId } from '../../../store/session/sessionSlice';

/** Returns the live query of the weeks that cover the month of `time`, with their `days` and each day's `items`. */
export function useCalendarDays(time) {
  const { firstWeekday } = useFormatters();
  const monthStart = moment(time).startOf('month').valueOf();
  const emptyDays = useMemo(() => listMonthDays(monthStart, firstWeekday), [monthStart, firstWeekday]);
  const query = useLiveQuery(createDayRangeQuery(useSelector(selectUserId), emptyDays));
  const { documents, loadMore } = query;
  const days = useMemo(() => assignItemsToDays(emptyDays, documents), [emptyDays, documents]);

  // The markers need the whole month, so a full page loads the next one.
  useEffect(() => loadMore(), [loadMore]);

  return { ...query, days };
}
