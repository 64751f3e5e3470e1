import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getBasePort, getUrls, PROJECT_ID } from '../../dev/environment';
import { createAccount, createMember, TEST_RECOVERY_CODE } from '../../dev/seed/factories';
import { generateTotpCode } from '../../dev/seed/generateTotpCode';
import { createWorkspace } from '../support/app/devBackend';
import { dropNextRequest } from '../support/app/network';
import { launchSignedIn, launchSignedOut } from '../support/app/phone';
import { completeEnrolment, fillField, pressControl, signOut, submitPassword } from '../support/app/userActions';

function findInbox() {
  return screen.findByRole('tab', { name: 'Inbox', selected: true });
}

async function openEnrolment() {
  const { services, workspaceRef } = await createWorkspace();
  await launchSignedOut();
  await submitPassword(await createMember(services, workspaceRef, { totpSecret: null }));
}

test('acceptance 1: an invited user enrols with the QR code and reaches the Inbox', async () => {
  await openEnrolment();
  expect(await screen.findByRole('img', { name: 'QR code for your authenticator app' })).toBeOnTheScreen();

  await completeEnrolment();

  expect(await findInbox()).toBeOnTheScreen();
});

test('enrolment opens the authenticator app with the enrolment URI', async () => {
  Linking.openURL.mockResolvedValue(true);
  await openEnrolment();

  await pressControl('Open authenticator app');

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^otpauth:\/\/totp\/Dostika:.*secret=/));
});

test('a wrong password shows an error', async () => {
  const { agent } = await createWorkspace();
  await launchSignedOut();

  await submitPassword({ ...agent, password: 'wrong password' });

  expect(await screen.findByRole('alert')).toHaveTextContent('That email or password isn’t right.');
});

test('an invalid email gets a field error', async () => {
  await launchSignedOut();

  await submitPassword({ email: 'ada@', password: 'password' });

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a valid email address.');
});

test('a wrong code can be retried', async () => {
  const { agent } = await createWorkspace();
  await launchSignedOut();
  await submitPassword(agent);
  await fillField('6-digit code', generateTotpCode(agent.totpSecret, 0));
  await screen.findByText(/That code is wrong/);

  await fillField('6-digit code', generateTotpCode(agent.totpSecret));

  expect(await findInbox()).toBeOnTheScreen();
});

test('a recovery code signs in', async () => {
  const { agent } = await createWorkspace();
  await launchSignedOut();
  await submitPassword(agent);

  await pressControl('Use a recovery code');
  await fillField('Recovery code', TEST_RECOVERY_CODE);
  await pressControl('Sign in');

  expect(await findInbox()).toBeOnTheScreen();
});

test('a password reset sends an email to the typed address', async () => {
  const { agent } = await createWorkspace();
  await launchSignedOut();
  await fillField('Work email', agent.email);

  await pressControl('Forgot password?');
  await pressControl('Send link');
  await screen.findByText('Check your email');

  const response = await fetch(`${getUrls(getBasePort()).authUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email: agent.email, requestType: 'PASSWORD_RESET' }),
  );
});

test('an account without a membership sees "No workspace assigned"', async () => {
  const { services } = await createWorkspace();
  await launchSignedOut();

  await submitPassword(await createAccount(services));

  expect(await screen.findByText('No workspace assigned')).toBeOnTheScreen();
});

test('Retry continues after the service was unreachable', async () => {
  const { agent } = await createWorkspace();
  await launchSignedOut();
  dropNextRequest('getSignInState');
  await submitPassword(agent);

  await pressControl('Retry');

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  const { agent, createConversation } = await createWorkspace();
  const phone = await launchSignedIn(agent);

  await phone.restartApp();
  await createConversation({ name: 'Elif Şahin', assignee: agent });

  expect(await screen.findByText('Elif Şahin')).toBeOnTheScreen();
});

test('sign-out lasts across a restart', async () => {
  const { agent } = await createWorkspace();
  const phone = await launchSignedIn(agent);
  await signOut();

  await phone.restartApp();

  expect(await screen.findByText('Sign in to your workspace')).toBeOnTheScreen();
});

test('a revoked session returns to sign-in with the reason', async () => {
  const { agent, workspaceRef } = await createWorkspace();
  await launchSignedIn(agent);

  await workspaceRef.collection('users').doc(agent.id).update({ sessionVersion: 2 });

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});
