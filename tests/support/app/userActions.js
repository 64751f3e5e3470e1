import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { generateTotpCode } from '../../../dev/seed/generateTotpCode';

// Each action waits for its control. A string matches a whole label or text; a RegExp, a part.

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitPassword({ email, password }) {
  await fillField('Work email', email);
  await fillField('Password', password);
  await pressControl('Continue');
}

export async function signIn(member) {
  await submitPassword(member);
  await fillField('6-digit code', generateTotpCode(member.totpSecret));
  await screen.findAllByRole('tab');
}

export async function completeEnrolment() {
  await pressControl('Copy setup key');
  await fillField('6-digit code', generateTotpCode(setStringAsync.mock.lastCall[0]));
  await pressControl('I’ve saved them');
}

export async function signOut() {
  await pressControl('More', 'tab');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await screen.findByText('Sign in to your workspace');
}

export async function sendReply(text) {
  await fillField('Message', text);
  await pressControl('Send');
  await screen.findByRole('article', { name: text });
}
