import { encodeFields } from '@dostika/domain/documentCodec';
import { createMessage, getMessagesPath } from '@dostika/domain/messages';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createWorkspace } from '../support/app/devBackend';
import { openOwnConversation } from '../support/app/openOwnConversation';
import { launchSignedIn } from '../support/app/phone';
import { fillField, pressControl, sendReply } from '../support/app/userActions';

const QUESTION = { id: 'wamid.question', body: 'Is it in stock?' };

function createDocumentContent(filename) {
  return { type: 'document', document: { id: 'sample-document', mime_type: 'application/pdf', filename } };
}

test('a note outside the reply window notifies the mentioned teammate', async () => {
  const { otherAgent, listPushes } = await openOwnConversation({ at: Date.now() - 25 * 3600000 });

  await pressControl('Add note');
  await fillField('Internal note', 'Please check @bo');
  await pressControl('Bora Agent');
  await pressControl('Send');

  expect(await screen.findByRole('article', { name: 'Internal note · You' })).toHaveTextContent(/@Bora Agent/);
  await waitFor(async () => {
    const mentionPushes = (await listPushes()).filter(({ payload }) => payload.kind === 'mention');
    expect(mentionPushes).toMatchObject([{ userId: otherAgent.id }]);
  });
});

test('a reply quotes the chosen message', async () => {
  const { listDeliveredMessages } = await openOwnConversation(QUESTION);

  fireEvent(screen.getByRole('article', { name: QUESTION.body }), 'longPress');
  await pressControl('Reply');
  await sendReply('Yes');

  await waitFor(async () =>
    expect(await listDeliveredMessages()).toMatchObject([{ context: { message_id: QUESTION.id } }]),
  );
});

test('markup in a sender name and a file name is shown as text', async () => {
  const { agent, createConversation } = await createWorkspace();
  const name = '<b>Eve</b> *Admin* $t(common.save) {{name}}';
  const filename = '<img src=x onerror=alert(1)> _a_ evil.example.pdf';
  await createConversation({ name, assignee: agent, content: createDocumentContent(filename) });
  await launchSignedIn(agent);

  await pressControl(name);

  expect(await screen.findByRole('heading', { name })).toHaveProp('children', name);
  expect(await screen.findByText(filename)).toHaveProp('children', filename);
});

test("a screen reader opens the menu of a document's bubble with a button", async () => {
  const { conversation, receiveMessage } = await openOwnConversation();
  await receiveMessage({ ...conversation.customer, content: createDocumentContent('Order.pdf') });

  await pressControl(/^Message options/);

  expect(await screen.findByRole('button', { name: 'Reply' })).toBeOnTheScreen();
});

test('a long press on a document opens the menu of its bubble', async () => {
  const { conversation, receiveMessage } = await openOwnConversation();
  await receiveMessage({ ...conversation.customer, content: createDocumentContent('Order.pdf') });

  await userEvent.longPress(await screen.findByRole('button', { name: 'Order.pdf' }), { duration: 700 });

  expect(await screen.findByRole('button', { name: 'Reply' })).toBeOnTheScreen();
});

// The quoted message is 200 messages earlier, so the thread leaves its newest messages to show it.
async function showOldQuotedMessage() {
  const at = Date.now() - 3600000;
  const { agent, services, workspaceRef, createConversation, receiveMessage } = await createWorkspace();
  const conversation = await createConversation({ ...QUESTION, assignee: agent, at });
  const batch = services.firestore.batch();
  for (let index = 1; index <= 200; index += 1) {
    const message = createMessage({
      conversationId: conversation.id,
      direction: 'in',
      body: `Item ${index}`,
      at: at + index * 1000,
    });
    batch.create(workspaceRef.collection(getMessagesPath(conversation.id)).doc(), encodeFields(message));
  }
  await batch.commit();
  await receiveMessage({
    ...conversation.customer,
    content: { type: 'text', text: { body: 'Well?' }, context: { id: QUESTION.id } },
  });
  const phone = await launchSignedIn(agent);
  await pressControl('Well?');
  await pressControl(QUESTION.body);
  await screen.findByText(/^Item 1\s*$/);
  return { phone, conversation, receiveMessage };
}

test('a tap on a quote shows the quoted message, 200 messages earlier', async () => {
  await showOldQuotedMessage();

  expect(screen.getByRole('article', { name: QUESTION.body })).not.toHaveTextContent(/Well/);
});

test('Close is refused after a message that arrived while older ones were shown', async () => {
  const { phone, conversation, receiveMessage } = await showOldQuotedMessage();
  await receiveMessage({ ...conversation.customer, body: 'One more thing' });
  await phone.waitUntilCached('One more thing');

  await pressControl('Close conversation');
  await pressControl('Close');

  expect(await screen.findByText(/^The customer just wrote again/)).toBeOnTheScreen();
});

test("a customer's reaction appears on its message", async () => {
  const { conversation, receiveMessage } = await openOwnConversation(QUESTION);

  await receiveMessage({
    ...conversation.customer,
    content: { type: 'reaction', reaction: { message_id: QUESTION.id, emoji: '👍' } },
  });

  expect(await screen.findByRole('img', { name: 'Reactions: 👍' })).toBeOnTheScreen();
});

test('Return to Unassigned gives the conversation up', async () => {
  const { readConversation } = await openOwnConversation();

  await pressControl('More options');
  await pressControl('Return to Unassigned');

  await waitFor(async () => expect(await readConversation()).toMatchObject({ status: 'unassigned' }));
});

test('Reopen brings the composer back', async () => {
  const { agent, conversation, runOperationAs } = await openOwnConversation();
  await runOperationAs(agent, 'closeConversation', { conversationId: conversation.id });

  await pressControl('Reopen');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('Close is refused when the customer wrote while its sheet was open', async () => {
  const { conversation, receiveMessage } = await openOwnConversation();
  await pressControl('Close conversation');
  await receiveMessage({ ...conversation.customer, body: 'One more thing' });

  await pressControl('Close');

  expect(await screen.findByText(/The customer just wrote again/)).toBeOnTheScreen();
});
