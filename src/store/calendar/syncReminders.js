import { getReminderTime } from '@dostika/domain/calendarItems';
import isDeepEqual from 'fast-deep-equal';

import { reportError } from '../../services/reportError';

const ID_PREFIX = 'reminder-';
// iOS keeps 64 pending notifications, and the app schedules a few others.
const MAX_SCHEDULED_COUNT = 60;

function listReminders(items) {
  return items
    .map((item) => ({ id: `${ID_PREFIX}${item.id}`, at: getReminderTime(item), item }))
    .filter(({ at }) => at !== null)
    .sort((first, second) => first.at - second.at);
}

function createNotification({ id, at, item }, describeItem) {
  const route = { name: 'CalendarItem', params: { itemId: item.id } };
  return {
    id,
    at,
    title: item.title,
    body: describeItem(item, at),
    data: { route, userId: item.ownerId, shouldShowInForeground: true },
  };
}

async function applyReminders({ systemNotifications, sessionServices }, { items, describeItem, isSessionActive }) {
  const previousById = sessionServices.remindersById ?? new Map();
  const scheduledIds = (await systemNotifications.listScheduledIds()).filter((id) => id.startsWith(ID_PREFIX));
  const now = Date.now();
  const reminders = listReminders(items);
  const notifications = reminders
    .filter(({ at }) => at > now)
    .slice(0, MAX_SCHEDULED_COUNT)
    .map((reminder) => createNotification(reminder, describeItem));
  // A reminder whose time has come is on screen, or about to be. It stays unless its time was changed.
  const dueReminders = reminders.filter(({ id, at }) => at <= now && (previousById.get(id)?.at ?? at) === at);
  const currentById = new Map([...dueReminders, ...notifications].map((reminder) => [reminder.id, reminder]));

  for (const id of new Set([...scheduledIds, ...previousById.keys()])) {
    if (!currentById.has(id)) {
      await systemNotifications.removeNotification(id);
    }
  }
  for (const notification of notifications) {
    const { id } = notification;
    const isScheduled = scheduledIds.includes(id) && isDeepEqual(previousById.get(id), notification);
    if (!isScheduled && isSessionActive()) {
      await systemNotifications.scheduleNotification(notification);
    }
  }
  sessionServices.remindersById = currentById;
}

/**
 * Makes the phone's scheduled reminders equal those of `items`. `describeItem(item, at)` returns the text of a reminder
 * that appears at time `at`. Calls run one after another.
 */
export function syncReminders(items, describeItem) {
  return (dispatch, getState, services) => {
    const { sessionServices } = services;
    const { session } = getState();
    const isSessionActive = () => getState().session === session;

    sessionServices.reminderSync = Promise.resolve(sessionServices.reminderSync)
      .then(() => applyReminders(services, { items, describeItem, isSessionActive }))
      .catch(reportError);
    return sessionServices.reminderSync;
  };
}
