import { MAX_APPOINTMENT_MS } from '@dostika/domain/calendarItems';

import { createOfflineQuery } from '../cache/createOfflineQuery';

const OFFLINE_ITEM_COUNT = 1000;
const RANGE_PAGE_SIZE = 1000;
const TASK_PAGE_SIZE = 100;

function createScheduleQuery(userId, filters, limit) {
  return {
    collectionPath: 'calendarItems',
    filters: [['ownerId', '==', userId], ...filters],
    orderBy: [['start', 'asc']],
    limit,
  };
}

/** Also finds the appointments that begin before `days` and may reach into them. */
export function createDayRangeQuery(userId, days) {
  const filters = [
    ['start', '>=', days[0].start - MAX_APPOINTMENT_MS],
    ['start', '<', days.at(-1).end],
  ];
  return createScheduleQuery(userId, filters, RANGE_PAGE_SIZE);
}

export function createOpenTasksQuery(userId, dueBefore) {
  const filters = [
    ['kind', '==', 'task'],
    ['done', '==', false],
    ['start', '<', dueBefore],
  ];
  return createScheduleQuery(userId, filters, TASK_PAGE_SIZE);
}

export function createUpcomingItemsQuery(userId, from, limit = OFFLINE_ITEM_COUNT) {
  return createScheduleQuery(userId, [['start', '>=', from]], limit);
}

export function createChangedItemsQuery(userId, limit = OFFLINE_ITEM_COUNT) {
  return {
    ...createOfflineQuery('calendarItems', { filters: [['ownerId', '==', userId]], limit }),
    shouldDetectDeletions: true,
  };
}
