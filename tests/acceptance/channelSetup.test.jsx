import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { REFUSED_MAIL_PASSWORD } from '../../dev/fakes/mail/fakeMailAccounts';
import { launchEmptyWorkspace } from '../support/app/launchEmptyWorkspace';
import { interceptOperation } from '../support/app/network';
import { pickDateTime } from '../support/app/sheetActions';
import { fillField, pressControl } from '../support/app/userActions';

async function connectMetaChannel(typeName) {
  const workspace = await launchEmptyWorkspace();
  await pressControl('Connect a channel');
  await pressControl(typeName);
  await pressControl('Connect');
  await screen.findByText('Connected');
  return workspace;
}

test('a cancelled, denied, expired or offline attempt says so and leaves no channel', async () => {
  const { phone, listChannels } = await launchEmptyWorkspace();
  await pressControl('Connect a channel');

  for (const [answer, expectedText] of [
    [null, /closed before/],
    [{ decision: 'deny' }, /wasn’t allowed/],
    [{ decision: 'expire' }, /has expired/],
  ]) {
    phone.adapters.oauthBrowser.controls.setAnswer(answer);
    await pressControl('WhatsApp');
    await screen.findByText(expectedText);
  }
  await phone.setOnline(false);
  await pressControl('WhatsApp');
  await screen.findByText(/Connect to the internet/);

  expect(await listChannels()).toEqual([]);
});

test('a disconnected channel is reconnected as the same channel', async () => {
  const { listChannels } = await connectMetaChannel('Facebook');
  await pressControl('Disconnect');
  await pressControl('Yes, disconnect');

  await pressControl('Reconnect');
  await pressControl('Connect');

  await waitFor(async () => expect(await listChannels()).toMatchObject([{ status: 'connected' }]));
});

test('a refused mail password is reported at the servers, and the corrected form connects', async () => {
  await launchEmptyWorkspace();
  await pressControl('Connect a channel');
  await pressControl('Email');
  await fillField('Email address', `${randomUUID()}@shop.example`);
  await fillField('Username', 'shop');
  await fillField('Password', REFUSED_MAIL_PASSWORD);
  await fillField('Incoming server (IMAP)', 'imap.shop.example');
  await fillField('Outgoing server (SMTP)', 'smtp.shop.example');
  await pressControl('Test and connect');
  await screen.findAllByText('This server refused the username or password.');

  await fillField('Password', 'correct-password');
  await pressControl('Test and connect');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
});

test('live chat needs valid websites and then shows its embed code', async () => {
  const { listChannels } = await launchEmptyWorkspace();
  await pressControl('Connect a channel');
  await pressControl('Live chat');
  await fillField('Allowed websites', 'not a site');
  await pressControl('Get the embed code');
  await screen.findByText(/such as shop.example.com/);

  await fillField('Allowed websites', 'Shop.example/cart\n');
  await pressControl('Get the embed code');

  expect(await screen.findByText(/^<script/)).toBeOnTheScreen();
  expect(await listChannels()).toMatchObject([{ allowedOrigins: ['https://shop.example'] }]);
});

test('a split shift is copied to all days and saved with a closed date', async () => {
  const { listChannels } = await connectMetaChannel('WhatsApp');
  await pressControl('Working hours');
  await pressControl('Always open', 'switch');
  await pickDateTime(() => pressControl('Monday closes: 18:00'), '2027-01-15 12:30');
  await pressControl('Add hours on Monday');
  await pressControl('Copy Monday to all days');
  await pickDateTime(() => pressControl('Add date'), '2027-10-29 00:00');

  await pressControl('Save');

  await waitFor(async () => expect(await listChannels()).toMatchObject([{ closedDates: ['2027-10-29'] }]));
  expect((await listChannels())[0].workingHours.filter(({ day }) => day === 0)).toEqual([
    { day: 0, open: '09:00', close: '12:30' },
    { day: 0, open: '13:30', close: '15:30' },
  ]);
});

test('the comment filter saves one keyword a line', async () => {
  const { listChannels } = await connectMetaChannel('Instagram');
  await pressControl('Comment filter');
  await fillField('Keywords', 'free followers\n\n scam ');
  await pressControl('Hide it', 'radio');

  await pressControl('Save');

  const commentFilter = { keywords: ['free followers', 'scam'], action: 'hide' };
  await waitFor(async () => expect(await listChannels()).toMatchObject([{ commentFilter }]));
});

test('without an AI endpoint the switch is disabled with the reason', async () => {
  interceptOperation('getDeploymentCapabilities', async () => ({
    status: 200,
    json: async () => ({ result: { hasAi: false } }),
  }));
  await connectMetaChannel('WhatsApp');

  await pressControl('AI replies');

  expect(await screen.findByRole('switch', { name: /No AI service/ })).toBeDisabled();
});
