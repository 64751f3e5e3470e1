import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createWorkspace } from '../support/app/devBackend';
import { openFromMore } from '../support/app/openFromMore';
import { openOwnConversation } from '../support/app/openOwnConversation';
import { createPhone, launchSignedIn } from '../support/app/phone';
import { fillField, pressControl, signIn, signOut } from '../support/app/userActions';
import { waitUntil } from '../support/waitUntil';

function tapNotificationFor(phone, conversation) {
  const route = { name: 'Conversation', params: { conversationId: conversation.id } };
  return act(async () => phone.adapters.systemNotifications.controls.tapNotification({ route }));
}

// The agent is in the Inbox, and the notification of the customer's first message has loaded.
async function openInboxWithConversation() {
  const workspace = await createWorkspace();
  const conversation = await workspace.createConversation({ name: 'Elif Şahin', assignee: workspace.agent });
  await workspace.runPendingJobs();
  const phone = await launchSignedIn(workspace.agent);
  await screen.findByLabelText('Notifications, some unread');
  return { ...workspace, conversation, phone, controls: phone.adapters.systemNotifications.controls };
}

test('acceptance 4: a transfer with a note notifies the teammate, who sees the note as an internal message', async () => {
  const { phone, otherAgent, listPushes } = await openOwnConversation();

  await pressControl('More options');
  await pressControl('Transfer conversation');
  await pressControl('Bora Agent', 'radio');
  await fillField(/^Note/, 'Needs delivery by Thursday');
  await pressControl('Transfer to Bora Agent');

  const push = await waitUntil(async () => (await listPushes()).find(({ payload }) => payload.kind === 'transfer'));
  expect(push).toMatchObject({
    userId: otherAgent.id,
    payload: { body: 'Ada Agent transferred this conversation to you' },
  });
  await phone.stopApp();
  await launchSignedIn(otherAgent);
  await pressControl('Elif Şahin');
  expect(await screen.findByRole('article', { name: 'Needs delivery by Thursday' })).toHaveTextContent(
    /Internal note · Ada Agent/,
  );
});

test('a new message shows a banner that opens its conversation', async () => {
  const { conversation, receiveMessage } = await openInboxWithConversation();

  await receiveMessage({ ...conversation.customer, body: 'Any news?' });
  await pressControl('Notification from Elif Şahin: Any news?', 'alert');

  expect(await screen.findByRole('article', { name: 'Any news?' })).toBeOnTheScreen();
});

test('a mention in the open conversation shows no banner', async () => {
  const { agent, otherAgent, phone, conversation, runOperationAs } = await openOwnConversation();
  const note = { messageId: 'note', body: '@Ada Agent, see this', mentionedUserIds: [agent.id] };

  await runOperationAs(otherAgent, 'addConversationNote', { conversationId: conversation.id, ...note });
  await act(() => phone.waitUntilCached('"kind":"mention"'));

  expect(screen.queryByLabelText(/^Notification from/)).not.toBeOnTheScreen();
});

test('a push about the open conversation is marked read without a banner', async () => {
  const { agent, conversation, services, workspaceRef, readDocument } = await openInboxWithConversation();
  await pressControl('Elif Şahin');
  const route = { name: 'Conversation', params: { conversationId: conversation.id } };

  await services.gateways.push.send(agent.id, {
    workspaceId: workspaceRef.id,
    eventId: 'event',
    kind: 'newMessage',
    recordId: 'record',
    route,
    title: 'Elif',
    body: 'Hello',
    at: Date.now(),
  });
  await waitUntil(async () => (await readDocument(`users/${agent.id}/notifications/record`)).isRead);

  expect(screen.queryByLabelText(/^Notification from/)).not.toBeOnTheScreen();
});

test('in the background, two messages of one conversation leave one system notification', async () => {
  const { phone, controls, conversation, receiveMessage } = await openInboxWithConversation();
  await phone.setAppState('background');

  await receiveMessage({ ...conversation.customer, body: 'Hello?' });
  await waitUntil(() => controls.listNotifications().length > 0);
  await receiveMessage({ ...conversation.customer, body: 'Any news?' });

  await waitFor(() => expect(controls.listNotifications()).toMatchObject([{ title: 'Elif Şahin', body: 'Any news?' }]));
});

test('a tap while another conversation is open shows the right one, and Back leads to the Inbox', async () => {
  const { agent, phone, createConversation } = await openOwnConversation();
  const otherConversation = await createConversation({ name: 'Jonas Weber', assignee: agent, body: 'Invoice 2041' });

  await tapNotificationFor(phone, otherConversation);
  await screen.findByRole('article', { name: 'Invoice 2041' });
  await pressControl('Back');

  expect(await screen.findByRole('tab', { name: 'Inbox', selected: true })).toBeOnTheScreen();
});

test('a tap above an unsaved form opens its conversation after the user discards the form', async () => {
  const { phone, conversation } = await openInboxWithConversation();
  await openFromMore('Calendar');
  await pressControl('Create');
  await fillField('Title', 'Showroom visit');

  await tapNotificationFor(phone, conversation);
  await pressControl('Discard changes');

  expect(await screen.findByRole('heading', { name: 'Elif Şahin' })).toBeOnTheScreen();
});

test('Back leads to the Inbox after a tap on another tab', async () => {
  const { phone, conversation } = await openInboxWithConversation();
  await pressControl('More', 'tab');

  await tapNotificationFor(phone, conversation);
  await pressControl('Back');

  expect(await screen.findByRole('tab', { name: /^Inbox/, selected: true })).toBeOnTheScreen();
});

test('a tap that launches the app opens its conversation', async () => {
  const { phone, conversation } = await openInboxWithConversation();
  await phone.stopApp();

  await tapNotificationFor(phone, conversation);
  await phone.launchApp();

  expect(await screen.findByRole('heading', { name: 'Elif Şahin' })).toBeOnTheScreen();
});

test('the list behind the bell opens a conversation', async () => {
  await openInboxWithConversation();

  await pressControl(/^Notifications/);
  await pressControl(/^Elif Şahin/);

  expect(await screen.findByRole('article', { name: 'Where is my order?' })).toBeOnTheScreen();
});

test("the app badge counts the user's unread conversations", async () => {
  const { controls } = await openInboxWithConversation();

  await waitFor(() => expect(controls.getBadgeCount()).toBe(1));
});

test('with the permission denied, the Inbox links to the system settings', async () => {
  const { agent } = await createWorkspace();
  const phone = createPhone();
  phone.adapters.systemNotifications.controls.setPermission({ isGranted: false, canAskAgain: false });
  await phone.launchApp();
  await signIn(agent);

  await pressControl('Turn on');

  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

test('sign-out unregisters the device', async () => {
  const { agent, listDocuments } = await openInboxWithConversation();
  await waitUntil(async () => (await listDocuments(`users/${agent.id}/devices`)).length === 1);

  await signOut();

  expect(await listDocuments(`users/${agent.id}/devices`)).toEqual([]);
});
