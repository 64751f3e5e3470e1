import moment from 'moment';

// A day is `{ start, end }` in the device's time zone, with an exclusive `end`.

export const DAYS_PER_WEEK = 7;

const MINUTES_PER_DAY = 24 * 60;
// A task has no duration, and a shorter block could not be read or pressed.
const MIN_BLOCK_MINUTES = 30;

/** Returns the days of the whole weeks that cover the month of `time`. `firstWeekday` is 0 for Sunday. */
export function listMonthDays(time, firstWeekday) {
  const monthStart = moment(time).startOf('month');
  const leadingDayCount = (monthStart.day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + monthStart.daysInMonth()) / DAYS_PER_WEEK);
  const getDayStart = (index) => new Date(monthStart.year(), monthStart.month(), 1 + index - leadingDayCount).getTime();

  return Array.from({ length: weekCount * DAYS_PER_WEEK }, (_, index) => ({
    start: getDayStart(index),
    end: getDayStart(index + 1),
  }));
}

export function isWithinDay(day, time) {
  return time >= day.start && time < day.end;
}

/** Adds `items` to each day. An appointment belongs to every day that it overlaps. */
export function assignItemsToDays(days, items) {
  return days.map((day) => ({
    ...day,
    items: items.filter(({ start, end }) => start < day.end && (start >= day.start || end > day.start)),
  }));
}

/** Counts by the clock, which on the day of a daylight saving change differs from the elapsed time. */
export function getMinuteOfDay(time) {
  const date = new Date(time);
  return date.getHours() * 60 + date.getMinutes();
}

function createBlock(day, item) {
  const end = item.end ?? item.start;
  const startMinute = Math.min(
    item.start < day.start ? 0 : getMinuteOfDay(item.start),
    MINUTES_PER_DAY - MIN_BLOCK_MINUTES,
  );
  const endMinute = end >= day.end ? MINUTES_PER_DAY : getMinuteOfDay(end);
  return { item, startMinute, endMinute: Math.max(endMinute, startMinute + MIN_BLOCK_MINUTES) };
}

/** Returns `{ item, startMinute, endMinute, columnIndex, columnCount }` blocks. Overlapping ones share the width. */
export function layOutDay(day) {
  const blocks = day.items
    .map((item) => createBlock(day, item))
    .sort((first, second) => first.startMinute - second.startMinute || second.endMinute - first.endMinute);
  const clusters = [];

  for (const block of blocks) {
    const isColumnFree = (endMinute) => endMinute <= block.startMinute;
    if (clusters.length === 0 || clusters.at(-1).columnEnds.every(isColumnFree)) {
      clusters.push({ blocks: [], columnEnds: [] });
    }
    const cluster = clusters.at(-1);
    const freeIndex = cluster.columnEnds.findIndex(isColumnFree);
    const columnIndex = freeIndex === -1 ? cluster.columnEnds.length : freeIndex;
    cluster.columnEnds[columnIndex] = block.endMinute;
    cluster.blocks.push({ ...block, columnIndex });
  }
  return clusters.flatMap((cluster) =>
    cluster.blocks.map((block) => ({ ...block, columnCount: cluster.columnEnds.length })),
  );
}
