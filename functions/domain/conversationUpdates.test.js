import { createConversation, getInboundUpdate, getReplyUpdate, getThreadTime } from './conversationUpdates.js';
import { createMessage } from './messages.js';

function createTestMessage(direction, at) {
  return createMessage({ id: 'message', conversationId: 'conversation', direction, at });
}

test('the SLA age runs from the oldest unanswered message', () => {
  const conversation = createConversation({ slaStartedAt: 1000, lastInboundAt: 1000 });

  expect(getInboundUpdate(conversation, createTestMessage('in', 5000)).slaStartedAt).toBe(1000);
});

test('a delayed inbound message does not shorten the reply window', () => {
  const conversation = createConversation({ lastInboundAt: 9000 });

  expect(getInboundUpdate(conversation, createTestMessage('in', 5000)).lastInboundAt).toBe(9000);
});

test('a customer message that arrives during a send restarts the SLA age', () => {
  const conversation = createConversation({ slaStartedAt: 1000, lastInboundAt: 6000 });

  expect(getReplyUpdate(conversation, createTestMessage('out', 5000)).slaStartedAt).toBe(6000);
});

test('a message in the same second as the last one sorts after it', () => {
  expect(getThreadTime({ lastMessageAt: 5400 }, 5000)).toBe(5401);
});

test('a message from an earlier second keeps the provider time', () => {
  expect(getThreadTime({ lastMessageAt: 6400 }, 5000)).toBe(5000);
});
