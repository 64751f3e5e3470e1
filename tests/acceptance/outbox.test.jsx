import { screen, waitFor, within } from '@testing-library/react-native';

import { dropNextRequest, dropNextResponse, holdNextRequest, interceptOperation } from '../support/app/network';
import { openOwnConversation } from '../support/app/openOwnConversation';
import { fillField, pressControl, sendReply } from '../support/app/userActions';

function findBubbleWithStatus(text, statusLabel) {
  return waitFor(() => within(screen.getByRole('article', { name: text })).getByLabelText(statusLabel));
}

test('acceptance 10: a reply in airplane mode is pending, and is sent on reconnect', async () => {
  const { phone, listDeliveredTexts } = await openOwnConversation();
  await phone.setOnline(false);

  await sendReply('On its way');
  expect(await findBubbleWithStatus('On its way', 'Pending')).toBeOnTheScreen();
  await phone.setOnline(true);

  expect(await findBubbleWithStatus('On its way', 'Read')).toBeOnTheScreen();
  expect(await listDeliveredTexts()).toEqual(['On its way']);
});

test('the Inbox row shows a queued reply as pending', async () => {
  const { phone } = await openOwnConversation();
  await phone.setOnline(false);
  await sendReply('On its way');

  await pressControl('Back');

  expect(within(await screen.findByRole('button', { name: 'On its way' })).getByLabelText('Pending')).toBeOnTheScreen();
});

test('replies queued before a restart are sent in order', async () => {
  const { phone, listDeliveredTexts } = await openOwnConversation();
  await phone.setOnline(false);
  await sendReply('First');
  await sendReply('Second');
  await sendReply('Third');

  await phone.restartApp();
  await phone.setOnline(true);

  await waitFor(async () => expect(await listDeliveredTexts()).toEqual(['First', 'Second', 'Third']));
});

test('a lost response does not send the reply twice', async () => {
  const { listDeliveredTexts } = await openOwnConversation();
  dropNextResponse('sendMessage');

  await sendReply('First');
  await sendReply('Second');
  await findBubbleWithStatus('Second', 'Read');

  expect(await listDeliveredTexts()).toEqual(['First', 'Second']);
});

test('a reply whose function stopped after claiming it is shown as unconfirmed and not resent', async () => {
  const { phone, agent, conversation, workspaceRef, listDeliveredTexts } = await openOwnConversation();
  await phone.setOnline(false);
  await sendReply('On its way');
  const [entry] = await phone.readOutboxEntries(agent);
  const claim = {
    ...entry.document,
    deliveryStatus: 'pending',
    attemptCount: 1,
    at: new Date(),
    leaseExpiresAt: new Date(0),
  };
  await workspaceRef.collection(`conversations/${conversation.id}/messages`).doc(entry.id).create(claim);

  await phone.setOnline(true);

  expect(await screen.findByText(/Delivery wasn’t confirmed/)).toBeOnTheScreen();
  expect(await listDeliveredTexts()).toEqual([]);
});

test('Retry after 3 network failures reaches the provider once', async () => {
  const { listDeliveredTexts } = await openOwnConversation();
  [1, 2, 3].forEach(() => dropNextRequest('sendMessage'));
  await sendReply('On its way');

  await pressControl('Retry');
  await findBubbleWithStatus('On its way', 'Read');

  expect(await listDeliveredTexts()).toEqual(['On its way']);
});

test('Retry after a provider refusal reaches the provider once', async () => {
  const { injectFault, listDeliveredTexts } = await openOwnConversation();
  await injectFault({ errorCode: 131042 });
  await sendReply('On its way');
  await screen.findByText(/payment problem/);

  await pressControl('Retry');
  await findBubbleWithStatus('On its way', 'Read');

  expect(await listDeliveredTexts()).toEqual(['On its way']);
});

describe('when the provider refuses the reply that Close waits for', () => {
  async function closeAfterRefusedReply() {
    const { injectFault } = await openOwnConversation();
    await injectFault({ errorCode: 131026 });
    const releaseRequest = holdNextRequest('sendMessage');
    await sendReply('Goodbye');
    await pressControl('Close conversation');
    await pressControl('Close');
    releaseRequest();
  }

  test('the conversation stays open with the reason', async () => {
    await closeAfterRefusedReply();

    expect(await screen.findByText(/^The last reply wasn’t delivered/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('a second Close succeeds', async () => {
    await closeAfterRefusedReply();
    await screen.findByText(/^The last reply wasn’t delivered/);

    await pressControl('Close conversation');
    await pressControl('Close');

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });
});

test('Close waits for the reply before it', async () => {
  const { listDeliveredTexts } = await openOwnConversation();
  interceptOperation('sendMessage', async (sendRequest) => {
    await screen.findByRole('button', { name: 'Close', busy: true });
    return sendRequest();
  });

  await sendReply('Goodbye');
  await pressControl('Close conversation');
  await pressControl('Close');
  await screen.findByText('No conversations yet');

  expect(await listDeliveredTexts()).toEqual(['Goodbye']);
});

describe('a reply refused because the conversation moved', () => {
  async function queueReplyThenLoseConversation() {
    const { phone, conversation, supervisor, otherAgent, runOperationAs } = await openOwnConversation();
    await phone.setOnline(false);
    await sendReply('On its way');
    await runOperationAs(supervisor, 'transferConversation', {
      conversationId: conversation.id,
      userId: otherAgent.id,
    });
    await phone.setOnline(true);
    await screen.findByText('This conversation is no longer assigned to you.');
  }

  test('keeps its text, reachable from the Inbox', async () => {
    await queueReplyThenLoseConversation();

    await pressControl('Back');
    await pressControl('Review');

    expect(await screen.findByText('On its way')).toBeOnTheScreen();
  });

  test('is removed by Discard', async () => {
    await queueReplyThenLoseConversation();

    await pressControl('Discard');
    await pressControl('Yes, discard');

    await waitFor(() => expect(screen.queryByText('On its way')).not.toBeOnTheScreen());
  });
});

test('a draft survives a restart', async () => {
  const { phone } = await openOwnConversation();
  await fillField('Message', 'Half a sentence');
  await phone.setAppState('background');

  await phone.restartApp();
  await pressControl('Half a sentence');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a sentence');
});

test('leaving the app with an unsent reply schedules a warning', async () => {
  const { phone } = await openOwnConversation();
  await phone.setOnline(false);
  await sendReply('On its way');

  await phone.setAppState('background');

  expect(phone.adapters.systemNotifications.controls.listNotifications()).toMatchObject([{ title: 'Not sent yet' }]);
});

test('sign-out warns about an unsent reply', async () => {
  const { phone } = await openOwnConversation();
  await phone.setOnline(false);
  await sendReply('On its way');
  await pressControl('Back');

  await pressControl('More', 'tab');
  await pressControl('Sign out');

  expect(screen.getByText(/1 item hasn’t been sent yet/)).toBeOnTheScreen();
});
