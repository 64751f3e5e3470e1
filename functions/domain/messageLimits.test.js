import { BYTES_PER_MEGABYTE } from './attachments.js';
import { getChannelPolicy, INTERNAL_POLICY } from './channelPolicies.js';
import { findDraftViolation, splitIntoMessages } from './messageLimits.js';

const POLICY = getChannelPolicy('whatsapp');
const PHOTO = { name: 'a.jpg', mime: 'image/jpeg', size: 1 };
const AUDIO = { name: 'a.mp3', mime: 'audio/mpeg', size: 1 };

test('an emoji counts as one character of the text limit', () => {
  expect(findDraftViolation(POLICY, { body: '😀'.repeat(4096), attachments: [] })).toBeNull();
});

test('a caption has a lower limit than a text', () => {
  expect(findDraftViolation(POLICY, { body: 'x'.repeat(1025), attachments: [PHOTO] }).details.limit).toBe(1024);
});

test.each([
  ['image/jpeg', 5],
  ['video/mp4', 16],
  ['application/pdf', 25],
])('a file of type %s is limited to %i MB', (mime, limit) => {
  const attachments = [{ name: 'file', mime, size: limit * BYTES_PER_MEGABYTE + 1 }];

  expect(findDraftViolation(POLICY, { body: '', attachments })).toEqual({
    reason: 'file-too-large',
    details: { name: 'file', limit },
  });
});

test('each WhatsApp file is a message, and the first that allows a caption has the text', () => {
  expect(splitIntoMessages(POLICY, { body: 'Look', attachments: [AUDIO, PHOTO] })).toEqual([
    { body: '', attachments: [AUDIO] },
    { body: 'Look', attachments: [PHOTO] },
  ]);
});

test('text beside audio becomes a message of its own', () => {
  expect(splitIntoMessages(POLICY, { body: 'Listen', attachments: [AUDIO] })[1]).toEqual({
    body: 'Listen',
    attachments: [],
  });
});

test('a note keeps its files together', () => {
  expect(splitIntoMessages(INTERNAL_POLICY, { body: 'See', attachments: [AUDIO, PHOTO] })).toHaveLength(1);
});
