import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { joinLabels } from '../../../components/joinLabels';
import { useListener } from '../../../hooks/useListener';
import { useNow } from '../../../hooks/useNow';
import { useStableValue } from '../../../hooks/useStableValue';
import { useFormatters } from '../../../i18n/useFormatters';
import { createChangedItemsQuery, createUpcomingItemsQuery } from '../../../store/calendar/calendarQueries';
import { syncReminders } from '../../../store/calendar/syncReminders';
import { getQuerySelector } from '../../../store/documents/documentSelectors';
import { watchQuery } from '../../../store/documents/documentThunks';
import { selectUserId } from '../../../store/session/sessionSlice';
import { formatItemTime } from '../itemLabels';

const HOUR_MS = 60 * 60 * 1000;
// An earlier item's reminder may still be in the notification centre, to be removed when the item is done.
const LOOKBACK_MS = 24 * HOUR_MS;
// Each listener costs this many reads at launch. The cache's periodic refresh covers what both miss.
const LISTENER_LIMIT = 2;

/** Keeps the phone's reminders equal to the user's calendar for the whole session, whichever device edits it. */
export default function ReminderTasks() {
  const dispatch = useDispatch();
  const formatters = useFormatters();
  const userId = useSelector(selectUserId);
  const startOfHour = Math.floor(useNow() / HOUR_MS) * HOUR_MS;
  const items = useSelector(
    useMemo(() => getQuerySelector(createUpcomingItemsQuery(userId, startOfHour - LOOKBACK_MS)), [userId, startOfHour]),
  );

  // The first reports each edit, and the second the deletion of one of the next items.
  useListener(watchQuery, useStableValue(createChangedItemsQuery(userId, LISTENER_LIMIT)));
  useListener(watchQuery, useStableValue(createUpcomingItemsQuery(userId, startOfHour, LISTENER_LIMIT)));

  useEffect(() => {
    const describeItem = (item, now) =>
      joinLabels([formatItemTime(formatters, item, { now, shouldShowDay: true }), item.contactName]);
    dispatch(syncReminders(items, describeItem));
  }, [dispatch, formatters, items]);

  return null;
}
