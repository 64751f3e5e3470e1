import { listTimeZones } from './listTimeZones.js';

const context = { getNow: () => Date.UTC(2027, 0, 15) };

test.each([
  ['ru', { id: 'Europe/Istanbul', name: 'Турция', offsetText: 'GMT+3' }],
  ['de', { id: 'Europe/Berlin', name: 'Mitteleuropäische Zeit', offsetText: 'GMT+1' }],
])('names the time zones in %s', (language, expectedTimeZone) => {
  const { timeZones } = listTimeZones.handleRequest({ language }, context);

  expect(timeZones).toContainEqual(expectedTimeZone);
});
