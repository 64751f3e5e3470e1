import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { FAKE_SIP_PASSWORD } from '../../dev/fakes/calls/createFakePbx';
import { createWorkspace } from '../support/app/devBackend';
import { launchSoftphone } from '../support/app/launchSoftphone';
import { holdNextRequest } from '../support/app/network';
import { launchSignedIn } from '../support/app/phone';
import { fillField, pressControl } from '../support/app/userActions';

async function enterKeys(keys) {
  await pressControl('Dialpad');
  for (const key of keys) {
    await pressControl(key);
  }
}

async function dialKeys(keys) {
  await enterKeys(keys);
  await pressControl('Call');
}

test('a pasted national number is dialled in E.164 and linked to its contact', async () => {
  const { contactId, waitForCall } = await launchSoftphone();
  getStringAsync.mockResolvedValueOnce('0 (555) 111-22-33');
  await pressControl('Dialpad');
  await pressControl('Paste');
  await screen.findByText('0555 111 22 33');

  await pressControl('Call');
  await screen.findByRole('heading', { name: 'Elif Şahin' });
  await pressControl('End');

  expect(await waitForCall('wrapUpPending')).toMatchObject({ direction: 'out', number: '+905551112233', contactId });
});

test('a call that ends before its lookup is linked to its contact', async () => {
  const { contactId, waitForCall, listDocuments } = await launchSoftphone();
  const releaseRequest = holdNextRequest('getCallerDetails');
  getStringAsync.mockResolvedValueOnce('05551112233');
  await pressControl('Dialpad');
  await pressControl('Paste');
  await screen.findByText('0555 111 22 33');
  await pressControl('Call');
  await pressControl('End');
  await waitForCall('wrapUpPending');

  releaseRequest();

  await waitFor(async () => expect(await listDocuments('calls')).toMatchObject([{ contactId }]));
});

test('a suggested contact is called', async () => {
  const { pbx } = await launchSoftphone();
  await enterKeys('555');

  await pressControl(/Elif Şahin/);

  await waitFor(() => expect(pbx.listCalls()).toMatchObject([{ to: '+905551112233' }]));
});

test.each([
  ['486', /The line is busy/],
  ['404', /This number doesn’t exist/],
])('a call to %s says why it failed', async (keys, expectedMessage) => {
  await launchSoftphone();

  await dialKeys(keys);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a call without a connection says so', async () => {
  const { phone } = await launchSoftphone();
  await phone.setOnline(false);

  await dialKeys('9');

  expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
});

test('a denied microphone links to the system settings', async () => {
  const { systemCalls } = await launchSoftphone();
  systemCalls.controls.denyMicrophone();
  await dialKeys('9');

  await pressControl('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a password that an admin changes to a wrong one is reported on Calls', async () => {
  const { admin, agent, runOperationAs } = await launchSoftphone();

  await runOperationAs(admin, 'saveSipAccount', { userId: agent.id, extension: '1001', password: 'wrong' });

  expect(await screen.findByText(/refused your extension’s password/)).toBeOnTheScreen();
});

test('a ticket created from a call is linked to it', async () => {
  const { contactId, ringExtension, waitForCall, listDocuments } = await launchSoftphone();
  await ringExtension();
  await pressControl('Decline');
  const { id: callId } = await waitForCall('missed');
  await pressControl(/^Elif Şahin, Missed call/);

  await pressControl('New ticket');
  await pressControl('Save');

  await waitFor(async () => expect(await listDocuments('tickets')).toMatchObject([{ callId, contactId }]));
});

test('an admin sets up the phone system until their extension is ready', async () => {
  const { admin } = await createWorkspace();
  await launchSignedIn(admin);
  await pressControl('Calls', 'tab');
  await screen.findByText(/has no phone system yet/);
  await pressControl('Set up');
  await pressControl('Connect phone system');
  await fillField('PBX address', 'wss://pbx.shop.example/ws');
  await fillField('SIP domain', 'pbx.shop.example');
  await pressControl('Save');

  await pressControl(/Derin Admin/);
  await fillField('SIP password', FAKE_SIP_PASSWORD);
  await pressControl('Save');
  await pressControl('Back');

  expect(await screen.findByText('Extension 1004 · Ready')).toBeOnTheScreen();
});
