import { listAutoReplyKinds } from './autoReplyRules.js';
import { createConversation, getInboundUpdate } from './conversationUpdates.js';
import { createMessage } from './messages.js';

const NOW = Date.parse('2027-01-08T12:00Z');
const HOUR_MS = 60 * 60 * 1000;
const QUESTION = createMessage({ id: 'question', direction: 'in', body: 'Is this covered?', at: NOW });

function applyInboundMessage(conversation, message) {
  return { ...conversation, ...getInboundUpdate(conversation, message) };
}

function listKindsForQuestion(conversation) {
  return listAutoReplyKinds({ channel: { aiEnabled: true }, conversation, message: QUESTION }, NOW);
}

test('the AI answers a question that a photo without a caption follows', () => {
  const photo = createMessage({ id: 'photo', direction: 'in', type: 'image', at: NOW });

  expect(listKindsForQuestion([QUESTION, photo].reduce(applyInboundMessage, createConversation()))).toEqual(['ai']);
});

test.each([
  ['an hour ago', { lastReplyAt: NOW - HOUR_MS }, []],
  ['25 hours ago', { lastReplyAt: NOW - 25 * HOUR_MS }, ['ai']],
  ['before Close', { lastReplyAt: NOW - 2 * HOUR_MS, closedAt: NOW - HOUR_MS }, ['ai']],
  ['after Close', { lastReplyAt: NOW - HOUR_MS, closedAt: NOW - 2 * HOUR_MS }, []],
])("a person's reply %s decides whether the AI answers", (description, fields, expectedKinds) => {
  expect(listKindsForQuestion(applyInboundMessage(createConversation(fields), QUESTION))).toEqual(expectedKinds);
});
