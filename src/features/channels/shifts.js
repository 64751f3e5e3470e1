import moment from 'moment';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const TIME_FORMAT = 'HH:mm';

export const WEEK_LENGTH = WEEKDAYS.length;
export const DEFAULT_INTERVAL = { open: '09:00', close: '18:00' };
export const DEFAULT_WORKING_HOURS = [1, 2, 3, 4, 5].map((day) => ({ ...DEFAULT_INTERVAL, day }));

/** Returns `{ day, name }` for each weekday, in the order of the language's week. */
export function listWeekdays({ firstWeekday, formatWeekday }) {
  return WEEKDAYS.map((offset) => (firstWeekday + offset) % WEEK_LENGTH).map((day) => ({
    day,
    name: formatWeekday(day),
  }));
}

/** A picker takes an instant. In mid-January no clock change removes an hour. */
export function parseClockTime(clockTime) {
  return moment(`01-15 ${clockTime}`, `MM-DD ${TIME_FORMAT}`).valueOf();
}

export function formatClockTime(time) {
  return moment(time).format(TIME_FORMAT);
}

export function createIntervalAfter({ close }) {
  const addHours = (hourCount) => formatClockTime(moment(parseClockTime(close)).add(hourCount, 'hours'));
  return { open: addHours(1), close: addHours(3) };
}

export function replaceDayShifts(workingHours, day, intervals) {
  const shifts = [
    ...workingHours.filter((shift) => shift.day !== day),
    ...intervals.map((interval) => ({ ...interval, day })),
  ];
  return shifts.sort((first, second) => first.day - second.day);
}

export function copyToAllDays(intervals) {
  return WEEKDAYS.flatMap((day) => intervals.map((interval) => ({ ...interval, day })));
}
