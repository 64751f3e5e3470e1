import { screen, waitFor } from '@testing-library/react-native';

import { launchSoftphone } from '../support/app/launchSoftphone';
import { fillField, pressControl } from '../support/app/userActions';
import { waitUntil } from '../support/waitUntil';

// The operating system passes the call push to the system call screen before JavaScript starts.
async function ringClosedApp() {
  const fixture = await launchSoftphone();
  await fixture.phone.stopApp();
  await fixture.ringExtension();
  const [{ payload }] = await fixture.listPushes();
  const { incomingCall } = payload;
  return {
    ...fixture,
    callId: incomingCall.serverCallId,
    deliverPush: () => fixture.systemCalls.reportIncomingCall(incomingCall),
  };
}

test('acceptance 6: a closed app rings, and an answer that precedes the INVITE connects the audio', async () => {
  const { phone, pbx, systemCalls, callId, deliverPush, waitForCall } = await ringClosedApp();
  await deliverPush();
  expect(systemCalls.controls.listCalls()).toMatchObject([{ status: 'ringing', displayName: 'Elif Şahin' }]);

  await systemCalls.answerCall(callId);
  await phone.launchApp();

  expect(await waitForCall('active')).toMatchObject({ id: callId, contactName: 'Elif Şahin' });
  expect(pbx.listCalls()).toMatchObject([{ status: 'connected' }]);
  expect(systemCalls.controls.listCalls()).toMatchObject([{ status: 'connected' }]);
});

test('a cancel that precedes the ring stops it and leaves one missed call', async () => {
  const { phone, pbx, systemCalls, deliverPush, listDocuments } = await ringClosedApp();
  await pbx.hangUpCalls();

  await deliverPush();
  await phone.launchApp();

  await waitFor(() => expect(systemCalls.controls.listCalls()).toEqual([]));
  expect(await listDocuments('calls')).toMatchObject([{ status: 'missed' }]);
});

test('a missed call stays marked until it is returned', async () => {
  const { pbx, ringExtension, waitForCall } = await launchSoftphone();
  await ringExtension();
  await pbx.hangUpCalls();
  await screen.findByText('Missed · Not called back');

  await pressControl('Call Elif Şahin');
  await pressControl('Minimize call');
  await waitUntil(async () => !(await waitForCall('missed')).isCallbackPending);

  expect(await screen.findByRole('button', { name: /Missed call, Missed, / })).toBeOnTheScreen();
});

test('from the Inbox, returning a missed call takes two taps', async () => {
  const { pbx, ringExtension, waitForCall } = await launchSoftphone();
  await ringExtension();
  await pbx.hangUpCalls();
  await waitForCall('missed');
  await pressControl('Inbox', 'tab');

  await pressControl('Calls', 'tab');
  await pressControl('Call Elif Şahin');

  expect(await screen.findByRole('timer')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Elif Şahin' })).toBeOnTheScreen();
});

test("the call screen shows the caller's company and open ticket", async () => {
  const { agent, contactId, runOperationAs, answerCall } = await launchSoftphone();
  const { companyId } = await runOperationAs(agent, 'createCompany', { name: 'Marmara Tekstil' });
  await runOperationAs(agent, 'updateContact', { contactId, changes: { companyId } });
  await runOperationAs(agent, 'createTicket', { contactId, subject: 'Wrong billing address' });

  await answerCall();

  expect(await screen.findByText('Marmara Tekstil')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Wrong billing address/ })).toBeOnTheScreen();
});

test('the in-call controls reach the PBX and the system', async () => {
  const { pbx, systemCalls, answerCall } = await launchSoftphone();
  await answerCall();

  await pressControl('Mute', 'switch');
  await pressControl('Hold', 'switch');
  await pressControl('Speaker', 'switch');
  await pressControl('Keypad');
  await pressControl('#');

  await waitFor(() => {
    expect(pbx.listCalls()).toMatchObject([{ isMuted: true, isHeld: true, digits: '#' }]);
    expect(systemCalls.controls.listCalls()).toMatchObject([{ isMuted: true, isSpeakerOn: true }]);
  });
});

test('a new layout direction waits until the call has ended', async () => {
  const { agent, phone, workspaceRef, answerCall } = await launchSoftphone();
  await answerCall();

  await workspaceRef.collection('users').doc(agent.id).update({ language: 'ar' });
  await screen.findByRole('button', { name: 'إنهاء' });

  expect(phone.adapters.layoutDirection.controls.getDirection()).toBe('ltr');
});

test('a call is transferred to a teammate and then wrapped up', async () => {
  const { pbx, answerCall } = await launchSoftphone();
  await answerCall();

  await pressControl('Transfer');
  await pressControl('Bora Agent', 'radio');
  await pressControl('Transfer');

  expect(await screen.findByText('The call was transferred.')).toBeOnTheScreen();
  expect(pbx.listCalls().at(-1)).toMatchObject({ from: '05551112233', to: '1002', status: 'connected' });
});

test('after a transfer to a busy number, the call is resumed', async () => {
  const { pbx, answerCall } = await launchSoftphone();
  await answerCall();

  await pressControl('Transfer');
  await fillField('Teammate or number', '486');
  await pressControl('Transfer');

  expect(await screen.findByText('That line is busy. The call is still with you.')).toBeOnTheScreen();
  expect(pbx.listCalls()[0]).toMatchObject({ status: 'connected', isHeld: false });
});
