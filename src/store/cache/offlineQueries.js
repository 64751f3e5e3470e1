import { hasMinimumRole } from '@dostika/domain/roles';

import { ALL_ARTICLES_QUERY } from '../articles/articleQueries';
import { createChangedItemsQuery } from '../calendar/calendarQueries';
import { createChangedCallsQuery } from '../calls/callQueries';
import { SAVED_REPLIES_QUERY } from '../savedReplies/savedReplyQueries';
import { createChangedThreadsQuery } from '../teamChat/teamChatQueries';
import { ALL_USERS_QUERY } from '../workspace/workspaceQueries';
import { createOfflineQuery } from './createOfflineQuery';

/**
 * Lists what is readable offline whether or not its screen was opened. A feature registers here. Its documents need
 * `updatedAt`, and a query with filters needs an index.
 */
export function listOfflineQueries({ id: userId, role }) {
  const queueFilters = hasMinimumRole(role, 'supervisor') ? [] : [['status', '==', 'unassigned']];
  return [
    ALL_USERS_QUERY,
    createOfflineQuery('conversations', { filters: [['assigneeId', '==', userId]] }),
    createOfflineQuery('conversations', { filters: queueFilters }),
    createOfflineQuery('contacts'),
    createOfflineQuery('companies'),
    createOfflineQuery('contactNotes'),
    createOfflineQuery('tickets'),
    createOfflineQuery('templates'),
    ALL_ARTICLES_QUERY,
    SAVED_REPLIES_QUERY,
    createChangedCallsQuery(userId),
    createChangedItemsQuery(userId),
    createChangedThreadsQuery(userId),
  ];
}
