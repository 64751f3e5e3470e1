import { assignItemsToDays, layOutDay, listMonthDays } from './calendarLayout.js';

const DAY = { start: Date.parse('2027-01-08T00:00'), end: Date.parse('2027-01-09T00:00') };

function createAppointment(startTime, endTime) {
  return { start: Date.parse(`2027-01-08T${startTime}`), end: Date.parse(`2027-01-08T${endTime}`) };
}

test.each([
  [0, '2026-12-27T00:00', 42],
  [1, '2026-12-28T00:00', 35],
  [6, '2026-12-26T00:00', 42],
])('with firstWeekday %i, the weeks of January 2027 start on %s', (firstWeekday, expectedStart, expectedCount) => {
  const days = listMonthDays(DAY.start, firstWeekday);

  expect([days[0].start, days.length]).toEqual([Date.parse(expectedStart), expectedCount]);
});

test.each([
  ['2027-01-09T01:00', 2],
  ['2027-01-09T00:00', 1],
])('an evening appointment that ends at %s is on %i days', (end, expectedCount) => {
  const item = { start: Date.parse('2027-01-08T22:00'), end: Date.parse(end) };

  const days = assignItemsToDays(listMonthDays(DAY.start, 1), [item]);

  expect(days.filter(({ items }) => items.length > 0)).toHaveLength(expectedCount);
});

test('only overlapping items share the width', () => {
  const items = [
    createAppointment('09:00', '11:00'),
    createAppointment('09:30', '10:00'),
    createAppointment('10:00', '10:30'),
    createAppointment('11:00', '12:00'),
  ];

  const columns = layOutDay({ ...DAY, items }).map(
    ({ columnIndex, columnCount }) => `${columnIndex + 1}/${columnCount}`,
  );

  expect(columns).toEqual(['1/2', '2/2', '2/2', '1/1']);
});

test('a task just before midnight stays within the day', () => {
  const items = [{ start: Date.parse('2027-01-08T23:55'), end: null }];

  expect(layOutDay({ ...DAY, items })).toMatchObject([{ startMinute: 1410, endMinute: 1440 }]);
});

test('a block is at its clock time on the day of a daylight saving change', () => {
  const day = { start: Date.parse('2016-03-27T00:00+02:00'), end: Date.parse('2016-03-28T00:00+03:00') };
  const items = [{ start: Date.parse('2016-03-27T09:00+03:00'), end: null }];

  expect(layOutDay({ ...day, items })).toMatchObject([{ startMinute: 9 * 60 }]);
});
