import { createFakeSystemNotifications } from '../../../dev/fakes/createFakeSystemNotifications';
import { syncReminders } from './syncReminders';

const HOUR_MS = 3600000;

function createTask(hoursFromNow) {
  return {
    id: String(hoursFromNow),
    title: `In ${hoursFromNow} h`,
    start: Date.now() + hoursFromNow * HOUR_MS,
    reminderMin: 0,
  };
}

function createFixture() {
  const systemNotifications = createFakeSystemNotifications();
  const services = { systemNotifications, sessionServices: {} };
  const state = { session: {} };
  return {
    state,
    systemNotifications,
    syncItems: (items) => syncReminders(items, () => 'Due')(jest.fn(), () => state, services),
    listTitles: () => systemNotifications.controls.listNotifications().map(({ title }) => title),
  };
}

afterEach(() => jest.restoreAllMocks());

test('schedules only the next 60 reminders', async () => {
  const { syncItems, listTitles } = createFixture();
  const tasks = Array.from({ length: 70 }, (_, index) => createTask(index + 1));

  await syncItems([...tasks].reverse());

  expect(listTitles()).toEqual(tasks.slice(0, 60).map(({ title }) => title));
});

test('does not schedule an unchanged reminder again', async () => {
  const { syncItems, systemNotifications } = createFixture();
  const scheduleSpy = jest.spyOn(systemNotifications, 'scheduleNotification');
  const tasks = [createTask(1)];

  await Promise.all([syncItems(tasks), syncItems(tasks)]);

  expect(scheduleSpy).toHaveBeenCalledTimes(1);
});

test('cancels only reminders among the notifications of an earlier launch', async () => {
  const { syncItems, systemNotifications, listTitles } = createFixture();
  const at = Date.now() + HOUR_MS;
  await systemNotifications.scheduleNotification({ id: 'reminder-deleted', title: 'Deleted', at });
  await systemNotifications.scheduleNotification({ id: 'unsent-entries', title: 'Not sent yet', at });

  await syncItems([]);

  expect(listTitles()).toEqual(['Not sent yet']);
});

test.each([
  [false, ['In 1 h']],
  [true, []],
])('with done %s, a delivered reminder leaves %j on screen', async (done, expected) => {
  const { syncItems, listTitles } = createFixture();
  const task = createTask(1);
  await syncItems([task]);
  jest.spyOn(Date, 'now').mockReturnValue(task.start + 1);

  await syncItems([{ ...task, done }]);

  expect(listTitles()).toEqual(expected);
});

test('schedules nothing once the session has ended', async () => {
  const { state, syncItems, listTitles } = createFixture();

  const pendingSync = syncItems([createTask(1)]);
  state.session = {};
  await pendingSync;

  expect(listTitles()).toEqual([]);
});
