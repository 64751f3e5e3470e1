import moment from 'moment';

const PART_FORMATS = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };

/** Returns the wall clock of `timeZone` at `now`: `date` as YYYY-MM-DD and `time` as HH:mm. */
export function getLocalTime(timeZone, now) {
  const parts = new Intl.DateTimeFormat('en', { ...PART_FORMATS, hourCycle: 'h23', timeZone }).formatToParts(now);
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function listShiftsStartingOn({ workingHours, closedDates }, date) {
  return closedDates.includes(date) ? [] : workingHours.filter(({ day }) => day === moment.utc(date).day());
}

export function isOvernightShift({ open, close }) {
  return close <= open;
}

/** A channel without `workingHours` is open at all times, except on its `closedDates`. */
export function isWithinWorkingHours(channel, now) {
  const { date, time } = getLocalTime(channel.timeZone, now);
  if (channel.closedDates.includes(date)) {
    return false;
  }
  const previousDate = moment.utc(date).subtract(1, 'day').toISOString().slice(0, 10);
  return (
    channel.workingHours.length === 0 ||
    listShiftsStartingOn(channel, date).some(
      (shift) => time >= shift.open && (isOvernightShift(shift) || time < shift.close),
    ) ||
    listShiftsStartingOn(channel, previousDate).some((shift) => isOvernightShift(shift) && time < shift.close)
  );
}
