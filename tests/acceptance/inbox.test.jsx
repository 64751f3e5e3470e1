import { screen, waitFor, within } from '@testing-library/react-native';

import { createChannel } from '../../dev/seed/factories';
import { createWorkspace, services } from '../support/app/devBackend';
import { interceptOperation } from '../support/app/network';
import { launchSignedIn } from '../support/app/phone';
import { fireWhenPresent, pressControl, scrollToListEnd } from '../support/app/userActions';

const MINUTE_MS = 60000;

// The swipe gesture and this accessibility action run the same callback.
async function swipeRow(contactName) {
  await fireWhenPresent(() => screen.queryByRole('button', { name: contactName }), 'accessibilityAction', {
    nativeEvent: { actionName: 'swipe' },
  });
}

function listCustomerNames() {
  return screen.getAllByText(/^Customer /).map((element) => element.props.children);
}

// The teammate's take over commits while the agent's request is on its way.
async function loseTakeOverRace() {
  const { agent, otherAgent, createConversation, runOperationAs } = await createWorkspace();
  const { id } = await createConversation({ name: 'Elif Şahin' });
  await launchSignedIn(agent);
  await pressControl('Unassigned', 'tab');
  interceptOperation('takeOverConversation', async (sendRequest) => {
    await runOperationAs(otherAgent, 'takeOverConversation', { conversationId: id });
    return sendRequest();
  });
  await swipeRow('Elif Şahin');
}

test('acceptance 2: a refused take over names the assignee, and the row shows them', async () => {
  await loseTakeOverRace();

  expect(await screen.findByText('Already taken by Bora Agent')).toBeOnTheScreen();
  expect(
    await within(screen.getByRole('button', { name: 'Elif Şahin' })).findByLabelText('Assigned to Bora Agent'),
  ).toBeOnTheScreen();
});

test('the row of a refused take over is gone after leaving the tab', async () => {
  await loseTakeOverRace();
  await screen.findByText('Already taken by Bora Agent');

  await pressControl('Mine', 'tab');
  await pressControl('Unassigned', 'tab');

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

test('acceptance 5: a conversation taken on the desktop moves to Mine', async () => {
  const { agent, createConversation, runOperationAs } = await createWorkspace();
  const { id } = await createConversation({ name: 'Elif Şahin' });
  await launchSignedIn(agent);
  await screen.findByText('No conversations yet');

  await runOperationAs(agent, 'takeOverConversation', { conversationId: id });

  expect(await screen.findByText('Elif Şahin')).toBeOnTheScreen();
});

test('an agent has no All tab', async () => {
  const { agent } = await createWorkspace();

  await launchSignedIn(agent);

  expect(screen.queryByRole('tab', { name: 'All' })).not.toBeOnTheScreen();
});

test("a supervisor sees an agent's conversation in All", async () => {
  const { agent, supervisor, createConversation } = await createWorkspace();
  await createConversation({ assignee: agent });
  await launchSignedIn(supervisor);

  await pressControl('All', 'tab');

  expect(await screen.findByLabelText('Assigned to Ada Agent')).toBeOnTheScreen();
});

test('a row shows the last message, unread count and SLA age', async () => {
  const { agent, createConversation } = await createWorkspace();
  await createConversation({
    name: 'Elif Şahin',
    assignee: agent,
    body: 'Is it *ready*?',
    at: Date.now() - 150 * MINUTE_MS,
  });
  await launchSignedIn(agent);

  const row = within(await screen.findByRole('button', { name: 'Elif Şahin' }));

  expect(row.getByText('Is it ready?')).toBeOnTheScreen();
  expect(row.getByLabelText('1 unread message')).toBeOnTheScreen();
  expect(row.getByLabelText('Waiting for 2h')).toBeOnTheScreen();
});

test('longest waiting lists the oldest unanswered conversation first and answered ones last', async () => {
  const { agent, createConversation, runOperationAs } = await createWorkspace();
  await createConversation({ name: 'Customer Recent', assignee: agent, at: Date.now() - MINUTE_MS });
  await createConversation({ name: 'Customer Oldest', assignee: agent, at: Date.now() - 30 * MINUTE_MS });
  const answered = await createConversation({
    name: 'Customer Answered',
    assignee: agent,
    at: Date.now() - 60 * MINUTE_MS,
  });
  await runOperationAs(agent, 'sendMessage', { conversationId: answered.id, messageId: 'reply', body: 'Done' });
  await launchSignedIn(agent);

  await pressControl('Sort: Newest first');
  await pressControl('Longest waiting', 'radio');

  await waitFor(() => expect(listCustomerNames()).toEqual(['Customer Oldest', 'Customer Recent', 'Customer Answered']));
});

test('the status filter lists only closed conversations', async () => {
  const { agent, createConversation, runOperationAs } = await createWorkspace();
  await createConversation({ name: 'Customer Open', assignee: agent });
  const { id } = await createConversation({ name: 'Customer Closed', assignee: agent });
  await runOperationAs(agent, 'closeConversation', { conversationId: id });
  await launchSignedIn(agent);

  await pressControl('Status: Open');
  await pressControl('Closed', 'radio');

  await waitFor(() => expect(listCustomerNames()).toEqual(['Customer Closed']));
});

test('the channel filter hides the other channels', async () => {
  const { agent, services, workspaceRef, createConversation } = await createWorkspace();
  await createChannel(services, workspaceRef, { type: 'instagram' });
  await createConversation({ assignee: agent });
  await launchSignedIn(agent);

  await pressControl('Channel: All channels');
  await pressControl('Instagram', 'radio');

  expect(await screen.findByText('No matching conversations')).toBeOnTheScreen();
});

describe('with more conversations than one page', () => {
  async function openLongQueue() {
    const { agent, workspaceRef, createConversation } = await createWorkspace();
    const { id } = await createConversation({ name: 'Customer 0' });
    const conversations = workspaceRef.collection('conversations');
    const fields = (await conversations.doc(id).get()).data();
    // Copies add no jobs. The Functions emulator starts one process for each concurrent job.
    const copyRefs = await Promise.all(
      Array.from({ length: 29 }, (_, index) =>
        conversations.add({
          ...fields,
          contactName: `Customer ${index + 1}`,
          lastMessageAt: new Date(Date.now() - (index + 1) * MINUTE_MS),
        }),
      ),
    );
    const phone = await launchSignedIn(agent);
    await pressControl('Unassigned', 'tab');
    return { phone, copyRefs };
  }

  test('the tab counts all of them', async () => {
    await openLongQueue();

    expect(await within(screen.getByRole('tab', { name: 'Unassigned' })).findByText('30')).toBeOnTheScreen();
  });

  test('cached rows of the second page do not return after teammates have closed them', async () => {
    const { phone, copyRefs } = await openLongQueue();
    await phone.waitUntilCached('Customer 29');
    await screen.findByText('Customer 1');
    const batch = services.firestore.batch();
    copyRefs.forEach((copyRef) => batch.update(copyRef, { status: 'closed' }));

    await batch.commit();

    await waitFor(() => expect(listCustomerNames()).toHaveLength(1));
  });

  test('scrolling to the end loads the next page', async () => {
    await openLongQueue();

    await scrollToListEnd('Conversations');

    expect(await screen.findByText('Customer 16')).toBeOnTheScreen();
  });
});

test('an admin without channels sees the hint to connect one', async () => {
  const { admin, channel, workspaceRef } = await createWorkspace();
  await workspaceRef.collection('channels').doc(channel.id).delete();

  await launchSignedIn(admin);

  expect(await screen.findByText(/^Connect WhatsApp, Instagram/)).toBeOnTheScreen();
});

test("swiping the user's own conversation closes it after confirmation", async () => {
  const { agent, createConversation, readDocument } = await createWorkspace();
  const { id } = await createConversation({ name: 'Elif Şahin', assignee: agent });
  await launchSignedIn(agent);

  await swipeRow('Elif Şahin');
  await pressControl('Close');
  await screen.findByText('No conversations yet');

  expect(await readDocument(`conversations/${id}`)).toMatchObject({ status: 'closed' });
});
