import { MAX_COUNTED_USERS } from '@dostika/domain/schemas';
import { splitIntoChunks } from '@dostika/domain/splitIntoChunks';

import { fetchOpenConversationCounts } from '../conversations/conversationThunks';
import { runOperation } from '../operations/runOperation';

/** Returns the workspace's totals, and `openCountsByUserId` for `userIds`. */
export function fetchTeamWorkload(userIds) {
  return async (dispatch) => {
    const [totals, ...countPages] = await Promise.all([
      dispatch(runOperation('getTeamWorkload')),
      ...splitIntoChunks(userIds, MAX_COUNTED_USERS).map((chunk) => dispatch(fetchOpenConversationCounts(chunk))),
    ]);
    const countEntries = countPages.flatMap(({ countsByUserId }) => Object.entries(countsByUserId));
    return { ...totals, openCountsByUserId: Object.fromEntries(countEntries) };
  };
}

export function fetchTeamStatistics(dayCount) {
  return runOperation('getTeamStatistics', { dayCount });
}

/** `input` is `{ fromUserId, userId or teamId, note }`. */
export function transferAllConversations(input) {
  return async (dispatch) => {
    let page;
    do {
      page = await dispatch(runOperation('transferAllConversations', input));
    } while (page.hasMore);
  };
}
