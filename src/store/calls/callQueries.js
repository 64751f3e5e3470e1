import { FINISHED_CALL_STATUSES } from '@dostika/domain/calls';
import { MAX_OUTCOME_CODES } from '@dostika/domain/callSchemas';

import { createOfflineQuery } from '../cache/createOfflineQuery';

const PAGE_SIZE = 30;
const MAX_UNRETURNED_CALLS = 100;

export const OUTCOME_CODES_QUERY = {
  collectionPath: 'outcomeCodes',
  filters: [],
  orderBy: [['createdAt', 'asc']],
  limit: MAX_OUTCOME_CODES,
};

/** Without a `status`, it lists every call that is over. */
export function createRecentCallsQuery(userId, status) {
  return {
    collectionPath: 'calls',
    filters: [['userId', '==', userId], status ? ['status', '==', status] : ['status', 'in', FINISHED_CALL_STATUSES]],
    orderBy: [['startedAt', 'desc']],
    limit: PAGE_SIZE,
  };
}

export function createChangedCallsQuery(userId, limit) {
  return createOfflineQuery('calls', { filters: [['userId', '==', userId]], limit });
}

export function createUnreturnedCallsQuery(userId) {
  return {
    collectionPath: 'calls',
    filters: [
      ['userId', '==', userId],
      ['isCallbackPending', '==', true],
    ],
    orderBy: [],
    limit: MAX_UNRETURNED_CALLS,
  };
}
