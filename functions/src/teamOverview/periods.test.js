import { listIntervals } from './periods.js';

const HOUR_MS = 60 * 60 * 1000;

test('a single day has 24 hours from local midnight', () => {
  const intervals = listIntervals('Asia/Kathmandu', 1, Date.parse('2027-01-08T00:00+05:45'));

  expect(intervals).toHaveLength(24);
  expect(intervals[0]).toMatchObject({ start: Date.parse('2027-01-08T00:00+05:45'), time: '00:00' });
});

test('30 days end with the local date', () => {
  const dates = listIntervals('Europe/Istanbul', 30, Date.parse('2027-01-29T22:10Z')).map(({ date }) => date);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([30, '2027-01-01', '2027-01-30']);
});

test('the day on which daylight saving starts has 23 hours', () => {
  const { start, end } = listIntervals('Europe/Berlin', 7, Date.parse('2027-03-28T12:00Z')).at(-1);

  expect(end - start).toBe(23 * HOUR_MS);
});
