import { DEFAULT_INBOX_FILTERS } from './inboxSlice';

const PAGE_SIZE = 15;

const STATUSES_BY_FILTER = {
  open: ['unassigned', 'assigned'],
  closed: ['closed'],
  any: ['unassigned', 'assigned', 'closed'],
};

const ORDERS_BY_SORT = {
  newest: [['lastMessageAt', 'desc']],
  longestWaiting: [
    ['isAwaitingReply', 'desc'],
    ['slaStartedAt', 'asc'],
    ['lastMessageAt', 'desc'],
  ],
};

export const INBOX_STATUS_FILTERS = Object.keys(STATUSES_BY_FILTER);
export const INBOX_SORTS = Object.keys(ORDERS_BY_SORT);

export function createInboxQuery({ tab, channelType, status, sort }, userId) {
  const filters = [
    tab === 'mine' && ['assigneeId', '==', userId],
    tab === 'unassigned' ? ['status', '==', 'unassigned'] : ['status', 'in', STATUSES_BY_FILTER[status]],
    channelType !== 'all' && ['channelType', '==', channelType],
  ];
  return {
    collectionPath: 'conversations',
    filters: filters.filter(Boolean),
    orderBy: ORDERS_BY_SORT[sort],
    limit: PAGE_SIZE,
  };
}

export function createUnfilteredInboxQuery(tab, userId) {
  return createInboxQuery({ ...DEFAULT_INBOX_FILTERS, tab }, userId);
}
