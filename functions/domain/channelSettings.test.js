import { CHANNEL_SETTING_SCHEMAS, DEFAULT_CHANNEL_SETTINGS, originSchema, shiftSchema } from './channelSettings.js';

test.each(Object.entries(DEFAULT_CHANNEL_SETTINGS))('accepts the default of %s', (name, value) => {
  expect(CHANNEL_SETTING_SCHEMAS[name].parse(value)).toEqual(value);
});

test.each([
  ['Shop.example', 'https://shop.example'],
  ['https://shop.example:443/cart?step=2', 'https://shop.example'],
  ['http://localhost:8080/', 'http://localhost:8080'],
])('reads %s as the origin %s', (text, expectedOrigin) => {
  expect(originSchema.parse(text)).toBe(expectedOrigin);
});

test.each(['*', 'ftp://shop.example', 'my shop', 'https://'])('rejects the origin %s', (text) => {
  expect(originSchema.safeParse(text).error.issues[0].message).toBe('invalid-origin');
});

test('accepts an overnight shift', () => {
  expect(shiftSchema.safeParse({ day: 5, open: '20:00', close: '03:00' }).success).toBe(true);
});

test('rejects a closed date that does not exist', () => {
  expect(CHANNEL_SETTING_SCHEMAS.closedDates.safeParse(['2027-02-30']).success).toBe(false);
});
