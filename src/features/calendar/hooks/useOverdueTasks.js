import { isTaskOverdue } from '@dostika/domain/calendarItems';
import moment from 'moment';
import { useSelector } from 'react-redux';

import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { createOpenTasksQuery } from '../../../store/calendar/calendarQueries';
import { selectUserId } from '../../../store/session/sessionSlice';

/** Returns the live query of the user's overdue tasks, oldest first. */
export function useOverdueTasks(now) {
  // This bound changes once a day, so the listener does not restart with each tick of `now`.
  const endOfToday = moment(now).endOf('day').valueOf();
  const query = useLiveQuery(createOpenTasksQuery(useSelector(selectUserId), endOfToday));
  return { ...query, documents: query.documents.filter((task) => isTaskOverdue(task, now)) };
}
