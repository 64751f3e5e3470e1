import { createCalendarItem } from '@dostika/domain/calendarItems';
import { act, screen, waitFor } from '@testing-library/react-native';

import { encodeWithUpdatedAt } from '../../functions/src/database/documents';
import { createWorkspace } from '../support/app/devBackend';
import { setDaytimeTimeZone, setDeviceTimeZone } from '../support/app/deviceTimeZone';
import { launchSoftphone } from '../support/app/launchSoftphone';
import { openFromMore } from '../support/app/openFromMore';
import { openOwnConversation } from '../support/app/openOwnConversation';
import { launchSignedIn } from '../support/app/phone';
import { fillField, pressControl, signOut } from '../support/app/userActions';
import { waitUntil } from '../support/waitUntil';

const HOUR_MS = 3600000;

/** Stores the agent's task "Send the quote", as another device would. */
function storeTask({ agent, workspaceRef }, start) {
  const task = createCalendarItem({ kind: 'task', title: 'Send the quote', start, reminderMin: 0, ownerId: agent.id });
  return workspaceRef.collection('calendarItems').doc('quote').set(encodeWithUpdatedAt(task));
}

function listReminders({ adapters }) {
  return adapters.systemNotifications.controls.listNotifications().filter(({ id }) => id.startsWith('reminder-'));
}

async function launchWithReminder() {
  const workspace = await createWorkspace();
  await storeTask(workspace, Date.now() + HOUR_MS);
  const phone = await launchSignedIn(workspace.agent);
  const reminder = await waitUntil(() => listReminders(phone)[0]);
  const tapReminder = () => act(async () => phone.adapters.systemNotifications.controls.tapNotification(reminder.data));
  return { workspace, phone, tapReminder };
}

async function openEmptyCalendar() {
  const workspace = await createWorkspace();
  const phone = await launchSignedIn(workspace.agent);
  await openFromMore('Calendar');
  return { ...workspace, phone };
}

async function pickTime(fieldName, text) {
  await pressControl(fieldName);
  await fillField('YYYY-MM-DD HH:mm', text);
  await pressControl('Done');
}

test('a reminder one day before keeps its local time across a daylight saving change', async () => {
  setDeviceTimeZone('Europe/Berlin');
  const { phone } = await openEmptyCalendar();
  await pressControl('Create');

  await fillField('Title', 'Showroom visit');
  await pickTime(/^Starts/, '2060-03-28 09:00');
  await pressControl(/^Reminder/);
  await pressControl('1 day before', 'radio');
  await pressControl('Save');

  await waitFor(() =>
    expect(listReminders(phone)).toMatchObject([{ title: 'Showroom visit', at: Date.parse('2060-03-27T09:00+01:00') }]),
  );
});

test('an empty title and an end before the start each get a field error', async () => {
  await openEmptyCalendar();
  await pressControl('Create');

  await pickTime(/^Ends/, '2020-01-01 09:00');
  await pressControl('Save');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
});

test('a task that was created offline is stored after a restart and a reconnect', async () => {
  const { agent, phone, listDocuments } = await openEmptyCalendar();
  await phone.setOnline(false);
  await pressControl('Create');
  await pressControl('Task', 'tab');
  await fillField('Title', 'Count the stock');
  await pressControl('Save');
  await waitFor(async () => expect(await phone.readOutboxEntries(agent)).toHaveLength(1));

  await phone.restartApp();
  await screen.findAllByRole('tab');
  await phone.setOnline(true);

  await waitFor(async () =>
    expect(await listDocuments('calendarItems')).toMatchObject([
      { kind: 'task', title: 'Count the stock', end: null, ownerId: agent.id },
    ]),
  );
});

test('an overdue task of an earlier month stays visible until it is done', async () => {
  const workspace = await openEmptyCalendar();
  await storeTask(workspace, Date.now() - 90 * 24 * HOUR_MS);
  await pressControl('Review');

  await pressControl('Send the quote', 'checkbox');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  await waitFor(async () => expect(await workspace.readDocument('calendarItems/quote')).toMatchObject({ done: true }));
});

test("the day view shows today's items and the current time", async () => {
  setDaytimeTimeZone();
  await storeTask(await openEmptyCalendar(), Date.now());

  await pressControl('Day', 'tab');

  expect(await screen.findByLabelText(/^Send the quote ·/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Current time')).toBeOnTheScreen();
});

test('a reminder follows an edit and a deletion on another device', async () => {
  const { workspace, phone } = await launchWithReminder();
  const at = Date.now() + 5 * HOUR_MS;

  await storeTask(workspace, at);
  await waitFor(() => expect(listReminders(phone)).toMatchObject([{ at }]));

  await workspace.workspaceRef.collection('calendarItems').doc('quote').delete();
  await waitFor(() => expect(listReminders(phone)).toEqual([]));
});

test('saving a new title keeps a time that another device has changed meanwhile', async () => {
  const { workspace, phone, tapReminder } = await launchWithReminder();
  const start = Date.now() + 5 * HOUR_MS;
  await tapReminder();
  await pressControl('Edit');
  await fillField('Title', 'Send the offer');
  await storeTask(workspace, start);
  await waitUntil(() => listReminders(phone)[0]?.at === start);

  await pressControl('Save');

  await waitFor(async () =>
    expect(await workspace.readDocument('calendarItems/quote')).toMatchObject({ title: 'Send the offer', start }),
  );
});

test.each([
  ['done', ['Mark as done']],
  ['deleted', ['Delete from calendar', 'Delete']],
])('a reminder is cancelled when its task is %s', async (description, buttonNames) => {
  const { phone, tapReminder } = await launchWithReminder();
  await tapReminder();

  for (const name of buttonNames) {
    await pressControl(name);
  }

  await waitFor(() => expect(listReminders(phone)).toEqual([]));
});

test('signing out cancels the reminders', async () => {
  const { phone } = await launchWithReminder();

  await signOut();

  await waitFor(() => expect(listReminders(phone)).toEqual([]));
});

test('an item that is planned from a contact is linked to it', async () => {
  const { agent, runOperationAs, listDocuments } = await createWorkspace();
  const { contactId } = await runOperationAs(agent, 'createContact', { name: 'Ece Kaya' });
  await launchSignedIn(agent);
  await pressControl('Contacts', 'tab');
  await pressControl('Ece Kaya');

  await pressControl('Plan');
  await fillField('Title', 'Fitting');
  await pressControl('Save');

  await waitFor(async () =>
    expect(await listDocuments('calendarItems')).toMatchObject([{ contactId, contactName: 'Ece Kaya' }]),
  );
});

test('the wrap-up sheet creates a callback task', async () => {
  const { answerCall, waitForCall, listDocuments } = await launchSoftphone();
  await answerCall();
  await pressControl('End');

  await pressControl('Resolved', 'radio');
  await pressControl('Remind me to call back', 'switch');
  await pressControl('Save');

  const { number } = await waitForCall('ended');
  await waitFor(async () =>
    expect(await listDocuments('calendarItems')).toMatchObject([
      { kind: 'task', title: 'Call back Elif Şahin', callbackNumber: number },
    ]),
  );
});

test("an item that is added from a conversation starts with the conversation's contact", async () => {
  await openOwnConversation();

  await pressControl('More options');
  await pressControl('Add to calendar');

  expect(await screen.findByLabelText('Contact: Elif Şahin')).toBeOnTheScreen();
});
