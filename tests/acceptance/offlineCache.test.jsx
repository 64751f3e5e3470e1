import { screen, waitFor } from '@testing-library/react-native';

import { createWorkspace } from '../support/app/devBackend';
import { openOwnConversation } from '../support/app/openOwnConversation';
import { launchSignedIn } from '../support/app/phone';
import { fillField, pressControl, sendReply, signIn, signOut } from '../support/app/userActions';
import { waitUntil } from '../support/waitUntil';

async function expireIdToken({ keyValueStorage }) {
  const key = (await keyValueStorage.getAllKeys()).find((candidate) => candidate.startsWith('firebase:authUser'));
  const user = JSON.parse(await keyValueStorage.getItem(key));
  user.stsTokenManager.expirationTime = 1;
  await keyValueStorage.setItem(key, JSON.stringify(user));
}

async function readEverythingStored({ keyValueStorage, database }) {
  return (await keyValueStorage.multiGet(await keyValueStorage.getAllKeys())).join() + database.controls.readFileText();
}

test('an offline cold start with an expired ID token shows a conversation that was never opened', async () => {
  const { agent, createConversation, receiveMessage } = await createWorkspace();
  const { customer } = await createConversation({ name: 'Elif Şahin', assignee: agent, body: 'Earlier message' });
  await receiveMessage({ ...customer, body: 'Latest message' });
  const phone = await launchSignedIn(agent);
  await phone.waitUntilCached('Earlier message');
  await phone.stopApp();
  await expireIdToken(phone.adapters);
  await phone.setOnline(false);

  await phone.launchApp();
  await pressControl('Elif Şahin');

  expect(await screen.findByRole('article', { name: 'Earlier message' })).toBeOnTheScreen();
});

test('a cached conversation that was transferred meanwhile leaves Mine', async () => {
  const { agent, otherAgent, createConversation, runOperationAs } = await createWorkspace();
  const { id } = await createConversation({ name: 'Elif Şahin', assignee: agent });
  const phone = await launchSignedIn(agent);
  await screen.findByText('Elif Şahin');
  await phone.stopApp();
  await runOperationAs(agent, 'transferConversation', { conversationId: id, userId: otherAgent.id });

  await phone.launchApp();

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

test('a conversation below the first page that was transferred meanwhile leaves the badge', async () => {
  const { agent, otherAgent, createConversation, runOperationAs } = await createWorkspace();
  const { id } = await createConversation({ assignee: agent, at: Date.now() - 60000 });
  await Promise.all(Array.from({ length: 15 }, () => createConversation({ assignee: agent })));
  const phone = await launchSignedIn(agent);
  const { controls } = phone.adapters.systemNotifications;
  await waitUntil(() => controls.getBadgeCount() === 16);
  await phone.waitUntilCached(id);
  await phone.stopApp();
  await runOperationAs(agent, 'transferConversation', { conversationId: id, userId: otherAgent.id });

  await phone.launchApp();

  await waitFor(() => expect(controls.getBadgeCount()).toBe(15));
});

test('a corrupt cache is rebuilt, and the queued reply is still sent', async () => {
  const { phone, listDeliveredTexts } = await openOwnConversation();
  await phone.setOnline(false);
  await sendReply('On its way');
  await phone.stopApp();
  phone.adapters.database.controls.corruptFile();
  await phone.setOnline(true);

  await phone.launchApp();
  await phone.waitUntilCached('Elif Şahin');

  await waitFor(async () => expect(await listDeliveredTexts()).toEqual(['On its way']));
});

test("a second user on the phone finds none of the first user's messages, drafts or unsent replies", async () => {
  const { phone, otherAgent, listDeliveredTexts, receiveMessage, conversation } = await openOwnConversation();
  await receiveMessage({ ...conversation.customer, body: 'Private message' });
  await phone.waitUntilCached('Private message');
  await phone.setOnline(false);
  await sendReply('Private reply');
  await fillField('Message', 'Private draft');
  await pressControl('Back');
  await signOut();
  await phone.setOnline(true);

  await signIn(otherAgent);

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  expect(await readEverythingStored(phone.adapters)).not.toContain('Private');
  expect(await listDeliveredTexts()).toEqual([]);
});

test('a revoked session erases the cache and keeps the unsent reply', async () => {
  const { phone, agent, workspaceRef } = await openOwnConversation();
  await phone.setOnline(false);
  await sendReply('On its way');
  await workspaceRef.collection('users').doc(agent.id).update({ sessionVersion: 2 });

  await phone.setOnline(true);
  await screen.findByText('Sign in to your workspace');

  await waitFor(() => expect(phone.adapters.database.controls.readFileText()).not.toContain('Elif'));
  expect(await phone.readOutboxEntries(agent)).toMatchObject([{ status: 'pending', input: { body: 'On its way' } }]);
});
