import { screen, waitFor } from '@testing-library/react-native';

import { DARK_COLORS } from '../../src/theme/colors';
import { createWorkspace } from '../support/app/devBackend';
import { launchSignedIn } from '../support/app/phone';
import { pressControl } from '../support/app/userActions';

async function openMore() {
  const { agent, readDocument } = await createWorkspace();
  const phone = await launchSignedIn(agent);
  await pressControl('More', 'tab');
  await screen.findByText('Ada Agent');
  return { phone, readUser: () => readDocument(`users/${agent.id}`) };
}

test('availability chosen offline shows at once and is stored on reconnect', async () => {
  const { phone, readUser } = await openMore();
  await phone.setOnline(false);

  await pressControl('Busy', 'tab');
  await screen.findByRole('tab', { name: 'Busy', selected: true });
  await phone.setOnline(true);

  await waitFor(async () => expect(await readUser()).toMatchObject({ availability: 'busy' }));
});

test('turning off a kind of notification is stored', async () => {
  const { readUser } = await openMore();
  await pressControl('Settings');

  await pressControl('Transfers to me', 'switch');

  await waitFor(async () =>
    expect(await readUser()).toMatchObject({ notificationPreferences: { mutedKinds: ['transfer'] } }),
  );
});

test('without a relay, Settings says that alerts arrive only while the app is open', async () => {
  await openMore();

  await pressControl('Settings');

  expect(await screen.findByText(/arrive only while Dostika is open/)).toBeOnTheScreen();
});

test('the dark appearance applies from the first frame of the next launch', async () => {
  const { phone } = await openMore();
  await pressControl('Settings');
  await pressControl('Appearance');
  await pressControl('Dark', 'radio');

  await phone.restartApp();

  expect(await screen.findByText('Mine')).toHaveStyle({ color: DARK_COLORS.textPrimary });
});

test('acceptance 11: in Arabic the Inbox is right to left, with Arabic labels', async () => {
  const { phone } = await openMore();
  await pressControl('Settings');
  await pressControl('Language');
  await pressControl('العربية', 'radio');
  await screen.findByText('الإعدادات');

  await phone.restartApp();

  expect(await screen.findByRole('tab', { name: 'محادثاتي' })).toBeOnTheScreen();
  expect(phone.adapters.layoutDirection.controls.getDirection()).toBe('rtl');
});
