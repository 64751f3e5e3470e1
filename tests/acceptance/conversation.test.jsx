import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { createTeam } from '../../dev/seed/factories';
import { createWorkspace } from '../support/app/devBackend';
import { setDaytimeTimeZone } from '../support/app/deviceTimeZone';
import { openOwnConversation } from '../support/app/openOwnConversation';
import { launchSignedIn } from '../support/app/phone';
import { fillField, pressControl, sendReply } from '../support/app/userActions';

test('a WhatsApp message is taken over and answered, and the reply shows as read', async () => {
  const { agent, sendCustomerMessage, listDeliveredTexts } = await createWorkspace();
  await launchSignedIn(agent);
  await sendCustomerMessage({ name: 'Ayşe Yıldız', waId: '905321234567', body: 'Siparişim nerede?' });

  await pressControl('Unassigned', 'tab');
  await pressControl('Ayşe Yıldız');
  await pressControl('Take over');
  await sendReply('Bugün kargoda.');

  expect(await screen.findByRole('img', { name: 'Read' })).toBeOnTheScreen();
  expect(await listDeliveredTexts()).toEqual(['Bugün kargoda.']);
});

test('from the Inbox, answering an unassigned customer takes three taps', async () => {
  const { agent, createConversation, listDeliveredTexts } = await createWorkspace();
  await createConversation({ name: 'Elif Şahin' });
  await launchSignedIn(agent);

  await pressControl('Unassigned', 'tab');
  await pressControl('Take over: Elif Şahin');
  await fillField('Message', 'It ships today.');
  await pressControl('Send');

  expect(screen.getByLabelText('Message')).toHaveProp('autoFocus', true);
  await waitFor(async () => expect(await listDeliveredTexts()).toEqual(['It ships today.']));
});

test("the assignee's reading clears unread", async () => {
  const { readConversation } = await openOwnConversation();

  await waitFor(async () => expect(await readConversation()).toMatchObject({ unread: 0 }));
});

test('a transfer to a teammate removes the conversation from Mine', async () => {
  const { otherAgent, readConversation } = await openOwnConversation();

  await pressControl('More options');
  await pressControl('Transfer conversation');
  await pressControl('Bora Agent', 'radio');
  await pressControl('Transfer to Bora Agent');

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  expect(await readConversation()).toMatchObject({ assigneeId: otherAgent.id });
});

test('a refused team transfer says why and keeps the note', async () => {
  const { agent, workspaceRef } = await openOwnConversation();
  await createTeam(workspaceRef, { name: 'Night shift', members: [agent] });

  await pressControl('More options');
  await pressControl('Transfer conversation');
  await pressControl('Teams', 'tab');
  await pressControl('Night shift', 'radio');
  await fillField(/^Note/, 'Call before noon');
  await pressControl('Transfer to Night shift');

  expect(await screen.findByText('No one else in that team is available right now.')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('Call before noon');
});

test('Close stores the tag', async () => {
  const { readConversation } = await openOwnConversation();

  await pressControl('Close conversation');
  await fillField('Tag (optional)', 'Delivery');
  await pressControl('Close');

  await waitFor(async () => expect(await readConversation()).toMatchObject({ status: 'closed', closeTag: 'Delivery' }));
});

test('outside the 24-hour window the reason replaces the composer', async () => {
  await openOwnConversation({ at: Date.now() - 25 * 3600000 });

  expect(screen.getByText(/last wrote over 24 hours ago/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('text over the limit names the limit and cannot be sent', async () => {
  await openOwnConversation();

  await fillField('Message', 'x'.repeat(4097));

  expect(screen.getByRole('alert')).toHaveTextContent(/limit is 4096/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a long press copies a message', async () => {
  await openOwnConversation({ body: 'Order 58214' });

  fireEvent(screen.getByRole('article', { name: 'Order 58214' }), 'longPress');
  await pressControl('Copy text');

  expect(setStringAsync).toHaveBeenLastCalledWith('Order 58214');
});

test('a link opens its address', async () => {
  Linking.openURL.mockResolvedValue(true);
  await openOwnConversation({ body: 'See https://shop.example/a_b_c.' });

  await pressControl('https://shop.example/a_b_c', 'link');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://shop.example/a_b_c');
});

test('an unknown message type shows a placeholder', async () => {
  await openOwnConversation({ content: { type: 'hologram' } });

  expect(screen.getByRole('article', { name: 'This message can’t be shown' })).toBeOnTheScreen();
});

test('the thread shows the day and the take over', async () => {
  setDaytimeTimeZone();
  await openOwnConversation();

  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(screen.getByText('You took over this conversation')).toBeOnTheScreen();
});
