import { findCountry } from './countries';

test.each([
  ['de', 'DE'],
  ['DEU', 'DE'],
  ['Almanya', 'DE'],
  ['TÜRKİYE', 'TR'],
  ['Turkey', 'TR'],
  ['U.K.', 'GB'],
  ['+90', 'TR'],
  ['1', 'US'],
  ['Atlantis', undefined],
])('the country %j is %s', (text, expectedCountry) => {
  expect(findCountry(text)).toBe(expectedCountry);
});
