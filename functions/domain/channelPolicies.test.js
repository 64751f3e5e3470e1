import { getReplyWindowRemainingMs } from './channelPolicies.js';

const HOUR_MS = 3600000;
const NOW = Date.parse('2027-03-28T12:00:00Z');

test.each([
  [23 * HOUR_MS, HOUR_MS],
  [24 * HOUR_MS - 1, 1],
  [24 * HOUR_MS, 0],
  [25 * HOUR_MS, 0],
])('%i ms after an inbound WhatsApp message leaves %i ms to reply', (ageMs, expected) => {
  expect(getReplyWindowRemainingMs({ channelType: 'whatsapp', lastInboundAt: NOW - ageMs }, NOW)).toBe(expected);
});

test('the WhatsApp window is closed before the first inbound message', () => {
  expect(getReplyWindowRemainingMs({ channelType: 'whatsapp', lastInboundAt: null }, NOW)).toBe(0);
});

test('email has no reply window', () => {
  expect(getReplyWindowRemainingMs({ channelType: 'email', lastInboundAt: 0 }, NOW)).toBe(Infinity);
});
