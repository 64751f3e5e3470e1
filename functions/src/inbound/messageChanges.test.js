import { createWhatsappWebhook } from '../../../dev/servers/meta/whatsappPayloads.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();
const CUSTOMER = { name: 'Elif Şahin', waId: '905551112233' };
const ORIGINAL = { id: 'wamid.original', body: 'Two towels' };
const EDIT = {
  content: {
    type: 'edit',
    edit: { original_message_id: ORIGINAL.id, message: { type: 'text', text: { body: 'Three towels' } } },
  },
};
const DELETION = { content: { type: 'revoke', revoke: { original_message_id: ORIGINAL.id } } };

function createReaction(emoji, at) {
  return { at, content: { type: 'reaction', reaction: { message_id: ORIGINAL.id, emoji } } };
}

async function receiveInOrder(...messages) {
  const { receiveMessage, listDocuments, listMessages } = await backend.createWorkspace();
  for (const message of messages) {
    await receiveMessage({ ...CUSTOMER, ...message });
  }
  const [conversation] = await listDocuments('conversations');
  return { conversation, messages: await listMessages(conversation.id) };
}

test('a reaction appears on its message', async () => {
  const { messages } = await receiveInOrder(ORIGINAL, createReaction('👍'));

  expect(messages).toMatchObject([{ body: 'Two towels', reactions: [{ emoji: '👍' }] }]);
});

test('a reaction that arrives after its removal stays removed', async () => {
  const { messages } = await receiveInOrder(
    ORIGINAL,
    createReaction(undefined),
    createReaction('👍', Date.now() - 5000),
  );

  expect(messages[0].reactions).toMatchObject([{ emoji: '' }]);
});

test('a reaction to an unknown message becomes a message', async () => {
  const { messages } = await receiveInOrder(createReaction('👍'));

  expect(messages).toMatchObject([{ type: 'reaction', body: '👍' }]);
});

test('an edit changes the message and the Inbox row', async () => {
  expect(await receiveInOrder(ORIGINAL, EDIT)).toMatchObject({
    conversation: { lastMessage: { body: 'Three towels' } },
    messages: [{ body: 'Three towels', editedAt: expect.any(Number) }],
  });
});

test('an edit that arrives before its original leaves one edited message', async () => {
  expect((await receiveInOrder(EDIT, ORIGINAL)).messages).toMatchObject([{ body: 'Three towels' }]);
});

test('a deletion erases the text from the message and the Inbox row', async () => {
  expect(await receiveInOrder(ORIGINAL, DELETION)).toMatchObject({
    conversation: { lastMessage: { type: 'deleted', body: '' } },
    messages: [{ type: 'deleted', body: '' }],
  });
});

test('a reply quotes its message', async () => {
  const reply = { content: { type: 'text', text: { body: 'In blue' }, context: { id: ORIGINAL.id } } };

  const { messages } = await receiveInOrder(ORIGINAL, reply);

  expect(messages[1].quotedMessage).toMatchObject({ id: messages[0].id, body: 'Two towels' });
});

test('a reply from the WhatsApp Business app is stored as outbound and stops the SLA age', async () => {
  const { channel, createConversation, readDocument } = await backend.createWorkspace();
  const { id, customer } = await createConversation();
  const echo = {
    id: 'wamid.echo',
    from: '902125550100',
    to: customer.waId,
    type: 'text',
    text: { body: 'On its way' },
  };

  await backend.fakeMeta.deliverWebhook(
    createWhatsappWebhook(channel, [{ message_echoes: [echo] }], 'smb_message_echoes'),
  );

  expect(await readDocument(`conversations/${id}`)).toMatchObject({
    slaStartedAt: null,
    lastMessage: { direction: 'out', body: 'On its way', sentById: null },
  });
});
