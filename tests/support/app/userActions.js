import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { generateTotpCode } from '../../../dev/seed/generateTotpCode';

// Each action waits for its control. A string matches a whole label or text; a RegExp, a part.

// A `getBy…` query would format the whole tree at each failed attempt.
function printTree(error) {
  screen.debug();
  return error;
}

/** Fires in the same task as the query. After `await findBy…` the element may be unmounted, and ignores events. */
export async function fireWhenPresent(queryElement, eventName, ...eventData) {
  function fireOnElement() {
    const element = queryElement();
    if (!element) {
      throw new Error(`No element is present for event ${eventName}`);
    }
    fireEvent(element, eventName, ...eventData);
  }
  await waitFor(fireOnElement, { onTimeout: printTree });
}

export function pressControl(name, role = 'button') {
  return fireWhenPresent(() => screen.queryByRole(role, { name, disabled: false }), 'press');
}

export function fillField(label, text) {
  return fireWhenPresent(() => screen.queryByLabelText(label), 'changeText', text);
}

/** Scrolls to the end of a list that has 15 rows. */
export function scrollToListEnd(label) {
  return fireWhenPresent(() => screen.queryByLabelText(label), 'scroll', {
    nativeEvent: { contentOffset: { x: 0, y: 400 }, contentSize: { height: 1150 }, layoutMeasurement: { height: 844 } },
  });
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
