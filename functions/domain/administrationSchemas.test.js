import { splitEmailAddresses } from './administrationSchemas.js';

test.each([
  'ece@example.org, ali@example.org',
  'ECE@example.org;\r\nali@example.org\n\nece@example.org ',
  '"Kaya, Ece" <ece@example.org>; Ali Öz <ali@example.org>',
])('splits the pasted addresses %j', (text) => {
  expect(splitEmailAddresses(text)).toEqual(['ece@example.org', 'ali@example.org']);
});
