import { screen, waitFor } from '@testing-library/react-native';

import { createWorkspace } from '../support/app/devBackend';
import { interceptOperation } from '../support/app/network';
import { openFromMore } from '../support/app/openFromMore';
import { openOwnConversation } from '../support/app/openOwnConversation';
import { launchSignedIn } from '../support/app/phone';
import { fillField, fireWhenPresent, pressControl } from '../support/app/userActions';

test('a supervisor creates a saved reply with a variable', async () => {
  const { supervisor, listDocuments } = await createWorkspace();
  await launchSignedIn(supervisor);
  await openFromMore('Saved replies');

  await pressControl('New saved reply');
  await fillField('Shortcut', 'hello');
  await fillField('Reply text', 'Hi ');
  await pressControl('Customer’s first name');
  await pressControl('Save');

  expect(await screen.findByText('/hello')).toBeOnTheScreen();
  expect(await listDocuments('savedReplies')).toMatchObject([{ body: 'Hi {contact_first_name}' }]);
});

test('after a restart offline, a slash inserts a saved reply with its names', async () => {
  const { agent, supervisor, createConversation, runOperationAs } = await createWorkspace();
  const body = 'Hi {contact_first_name}, this is {agent_name}';
  await runOperationAs(supervisor, 'saveSavedReply', { replyId: 'one', shortcut: 'greeting', body });
  await createConversation({ name: 'Elif Şahin', assignee: agent });
  const phone = await launchSignedIn(agent);
  await phone.waitUntilCached(body);
  await phone.setOnline(false);
  await phone.restartApp();
  await pressControl('Elif Şahin');

  await fillField('Message', '/gre');
  await pressControl('/greeting');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi Elif, this is Ada Agent');
});

test('a suggested reply and its translation change only the draft', async () => {
  const { conversation, listMessages } = await openOwnConversation();

  await pressControl(/^Attach/);
  await pressControl('Suggest a reply');
  await pressControl('Add to my message');
  await pressControl('Translate my message');
  await pressControl('Replace my message');

  await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(/^\[Translated] Thanks for asking/));
  expect((await listMessages(conversation.id)).filter(({ direction }) => direction === 'out')).toEqual([]);
});

test("an agent translates a customer's message", async () => {
  await openOwnConversation({ body: 'Wo ist mein Paket?' });

  await fireWhenPresent(() => screen.queryByRole('article', { name: 'Wo ist mein Paket?' }), 'longPress');
  await pressControl('Translate');

  expect(await screen.findByText('[Translated] Wo ist mein Paket?')).toBeOnTheScreen();
});

test('without an AI endpoint, the AI actions are hidden', async () => {
  interceptOperation('getDeploymentCapabilities', async () => ({
    status: 200,
    json: async () => ({ result: { hasAi: false } }),
  }));
  const { phone } = await openOwnConversation({ body: 'Hallo' });
  await phone.waitUntilCached('hasAi');

  await fillField('Message', 'Hello');
  await fireWhenPresent(() => screen.queryByRole('article', { name: 'Hallo' }), 'longPress');
  await pressControl(/^Attach/);

  expect(await screen.findByText('Saved replies')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /Translate|Suggest/ })).toHaveLength(0);
});
