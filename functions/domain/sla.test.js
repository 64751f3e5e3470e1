import { getSlaLevel } from './sla.js';

test.each([
  [14, 'neutral'],
  [15, 'warning'],
  [20, 'warning'],
  [21, 'danger'],
])('an age of %i minutes against a target of 20 is %s', (ageMinutes, expected) => {
  expect(getSlaLevel(0, 20, ageMinutes * 60000)).toBe(expected);
});
