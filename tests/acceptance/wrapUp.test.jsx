import { screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { launchSoftphone } from '../support/app/launchSoftphone';
import { fillField, pressControl } from '../support/app/userActions';
import { waitUntil } from '../support/waitUntil';

async function openWrapUp() {
  const fixture = await launchSoftphone();
  await fixture.answerCall();
  await pressControl('End');
  await screen.findByText('How did the call go?');
  return fixture;
}

async function saveOfflineWrapUp(phone) {
  await phone.setOnline(false);
  await pressControl('Sale', 'radio');
  await fillField('Note (optional)', 'Two towels');
  await pressControl('Save');
  await screen.findByText(/s · Sale$/);
}

test('acceptance 7: the wrap-up stays open, and saving is blocked until a code is picked', async () => {
  const { waitForCall } = await openWrapUp();

  await pressControl('Dismiss');
  DeviceEventEmitter.emit('hardwareBackPress');
  await pressControl('Save');
  expect(await screen.findByText('Pick an outcome to save this call.')).toBeOnTheScreen();
  await waitForCall('wrapUpPending');
  await pressControl('Resolved', 'radio');
  await pressControl('Save');

  expect(await waitForCall('ended')).toMatchObject({ outcomeCodeId: 'resolved' });
});

test('a wrap-up saved offline is sent on reconnect', async () => {
  const { phone, waitForCall } = await openWrapUp();
  await saveOfflineWrapUp(phone);

  await phone.setOnline(true);

  expect(await waitForCall('ended')).toMatchObject({ outcomeCodeId: 'sale', note: 'Two towels' });
});

test('Save cannot be pressed again while the sheet closes', async () => {
  const { phone } = await openWrapUp();

  await saveOfflineWrapUp(phone);

  await waitFor(() => expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(''));
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('sign-out is refused during a call', async () => {
  const { answerCall } = await launchSoftphone();
  await answerCall();
  await pressControl('Minimize call');

  await pressControl('More', 'tab');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  expect(await screen.findByText('End your current call first.')).toBeOnTheScreen();
});

test('the unsent record of a call schedules no warning', async () => {
  const { agent, phone, answerCall } = await launchSoftphone();
  await answerCall();
  await phone.setOnline(false);
  await pressControl('End');
  await waitUntil(async () => (await phone.readOutboxEntries(agent)).length > 0);

  await phone.setAppState('background');

  expect(phone.adapters.systemNotifications.controls.listNotifications()).toEqual([]);
});

test('a wrap-up whose code was deactivated meanwhile is pending again, with its note', async () => {
  const { admin, phone, runOperationAs } = await openWrapUp();
  await saveOfflineWrapUp(phone);
  await runOperationAs(admin, 'updateOutcomeCode', { outcomeCodeId: 'sale', active: false });

  await phone.setOnline(true);
  await pressControl('Finish');

  expect(await screen.findByDisplayValue('Two towels')).toBeOnTheScreen();
});

test('after a kill during a call, the next launch shows "Wrap-up pending"', async () => {
  const { phone, answerCall } = await launchSoftphone();
  await answerCall();

  await phone.restartApp();

  expect(await screen.findByText('Wrap-up pending')).toBeOnTheScreen();
});

test('after a kill during the wrap-up, the next launch resumes it with its note', async () => {
  const { phone } = await openWrapUp();
  await fillField('Note (optional)', 'Call after 16:00');

  await phone.restartApp();
  await pressControl('Finish');

  expect(await screen.findByDisplayValue('Call after 16:00')).toBeOnTheScreen();
});

test('an open wrap-up does not block answering', async () => {
  const { pbx, answerCall } = await openWrapUp();

  await answerCall();

  expect(pbx.listCalls()).toMatchObject([{ status: 'ended' }, { status: 'connected' }]);
});

test("a call opens from the contact's timeline, and its outcome can be changed", async () => {
  const { phone, listDocuments } = await openWrapUp();
  await pressControl('Resolved', 'radio');
  await pressControl('Save');
  await screen.findByText(/s · Resolved$/);
  // Under Jest a sheet has no layout, so it never finishes closing.
  await phone.restartApp();
  await pressControl('Contacts', 'tab');
  await pressControl(/^Elif Şahin/);
  await pressControl(/Incoming call/);

  await pressControl('Edit');
  await pressControl('Sale', 'radio');
  await pressControl('Save');

  await waitFor(async () => expect(await listDocuments('calls')).toMatchObject([{ outcomeCodeId: 'sale' }]));
});
