import { formatDialString, normalizeCallerId, normalizeDialString } from './dialStrings.js';

test.each([
  ['0555 111 22 33', '+905551112233'],
  ['tel:+49-151-23456789', '+4915123456789'],
  ['\u202A+90 (555) 111\u201122\u201133\u202C', '+905551112233'],
  ['٠٥٥٥١١١٢٢٣٣', '+905551112233'],
  ['104', '104'],
  ['*97#', '*97#'],
  ['*2105551112233', '*2105551112233'],
])('dials %j as %s', (text, expectedNumber) => {
  expect(normalizeDialString(text, 'TR')).toBe(expectedNumber);
});

test.each(['', '+', 'call me', '104@other.example', '104\r\nX-Header: 1', '1'.repeat(33)])('cannot dial %j', (text) => {
  expect(normalizeDialString(text, 'TR')).toBeNull();
});

test.each([
  ['05551112233', '+905551112233'],
  ['4915123456789', '+4915123456789'],
  ['1002', '1002'],
  ['anonymous', ''],
])('reads caller ID %s as %j', (callerId, expectedNumber) => {
  expect(normalizeCallerId(callerId, 'TR')).toBe(expectedNumber);
});

test.each([
  ['05551112233', '0555 111 22 33'],
  ['5001', '5001'],
  ['*97', '*97'],
])('formats %s as %s', (dialString, expectedText) => {
  expect(formatDialString(dialString, 'TR')).toBe(expectedText);
});
