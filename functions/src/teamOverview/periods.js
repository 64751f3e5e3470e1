import { getLocalTime } from '@dostika/domain/workingHours';

/** Every time zone's offset is a multiple of 15 minutes, so a slot never spans two local hours. */
export const SLOT_MS = 15 * 60 * 1000;
export const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the times from `start` to `end`, inclusive, at which the local `unit` ('day' or 'hour') changes. */
function listBoundaries(timeZone, unit, start, end) {
  const { format } = new Intl.DateTimeFormat('en', { timeZone, [unit]: 'numeric' });
  const slotTimes = Array.from({ length: (end - start) / SLOT_MS + 1 }, (_, index) => start + index * SLOT_MS);
  return slotTimes.filter((time) => format(time) !== format(time - SLOT_MS));
}

/** Returns `{ start, end, date, time }` for each of the last `dayCount` local days, or for each hour of a single day. */
export function listIntervals(timeZone, dayCount, now) {
  const slotTime = now - (now % SLOT_MS);
  const midnights = listBoundaries(timeZone, 'day', slotTime - (dayCount + 1) * DAY_MS, slotTime + 2 * DAY_MS);
  const tomorrowIndex = midnights.findIndex((time) => time > now);
  const dayBoundaries = midnights.slice(tomorrowIndex - dayCount, tomorrowIndex + 1);
  const boundaries = dayCount === 1 ? listBoundaries(timeZone, 'hour', ...dayBoundaries) : dayBoundaries;
  return boundaries
    .slice(0, -1)
    .map((start, index) => ({ start, end: boundaries[index + 1], ...getLocalTime(timeZone, start) }));
}
