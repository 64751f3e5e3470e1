import { getSafeFileName, normalizeMime } from './attachments.js';

test.each([
  [{ name: '../../cache.db', mime: 'text/plain' }, '_.._cache.db'],
  [{ name: 'Sipariş #7.pdf', mime: 'application/pdf' }, 'Sipariş_7.pdf'],
  [{ name: null, mime: 'audio/ogg' }, 'audio.ogg'],
])('%j is stored as %s', (attachment, expected) => {
  expect(getSafeFileName(attachment)).toBe(expected);
});

test.each([
  ['audio/ogg; codecs=opus', 'audio/ogg'],
  ['not a type', 'application/octet-stream'],
  [undefined, 'application/octet-stream'],
])('the type %j is normalized to %s', (mime, expected) => {
  expect(normalizeMime(mime)).toBe(expected);
});
