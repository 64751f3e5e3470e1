import { isWithinWorkingHours } from './workingHours.js';

function isOpenAt(isoTime, settings) {
  const channel = { timeZone: 'Europe/Istanbul', workingHours: [], closedDates: [], ...settings };
  return isWithinWorkingHours(channel, Date.parse(isoTime));
}

function createDailyShifts(open, close) {
  return [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
}

const FRIDAY_NIGHT = [{ day: 5, open: '20:00', close: '03:00' }];
const SPLIT_SHIFTS = [...createDailyShifts('09:00', '12:30'), ...createDailyShifts('14:00', '18:00')];

test('a channel without hours is always open', () => {
  expect(isOpenAt('2027-01-10T01:00Z')).toBe(true);
});

test.each([
  ['2027-01-08T16:59Z', false],
  ['2027-01-08T17:00Z', true],
  ['2027-01-08T22:30Z', true],
  ['2027-01-09T00:00Z', false],
  ['2027-01-07T22:30Z', false],
])('a Friday shift from 20:00 to 03:00 in Istanbul at %s is open: %s', (isoTime, isOpen) => {
  expect(isOpenAt(isoTime, { workingHours: FRIDAY_NIGHT })).toBe(isOpen);
});

test.each([
  ['2027-03-26T07:30Z', false],
  ['2027-03-29T07:30Z', true],
])('follows daylight saving in Berlin: %s is open: %s', (isoTime, isOpen) => {
  const settings = { timeZone: 'Europe/Berlin', workingHours: createDailyShifts('09:00', '17:00') };

  expect(isOpenAt(isoTime, settings)).toBe(isOpen);
});

test('takes the weekday from the time zone of the channel', () => {
  const settings = { timeZone: 'Asia/Dubai', workingHours: [{ day: 0, open: '00:00', close: '08:00' }] };

  expect(isOpenAt('2027-01-09T20:30Z', settings)).toBe(true);
});

test('is closed between split shifts', () => {
  expect(isOpenAt('2027-10-28T13:00+03:00', { workingHours: SPLIT_SHIFTS })).toBe(false);
});

test('is closed during a shift on a closed date', () => {
  expect(isOpenAt('2027-10-29T10:00+03:00', { workingHours: SPLIT_SHIFTS, closedDates: ['2027-10-29'] })).toBe(false);
});

test('an overnight shift that would start on a closed date does not open after midnight', () => {
  expect(isOpenAt('2027-01-08T22:30Z', { workingHours: FRIDAY_NIGHT, closedDates: ['2027-01-08'] })).toBe(false);
});

test('a shift from 00:00 to 00:00 covers the whole day', () => {
  expect(isOpenAt('2027-01-08T23:59+03:00', { workingHours: [{ day: 5, open: '00:00', close: '00:00' }] })).toBe(true);
});
