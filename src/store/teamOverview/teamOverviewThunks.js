import { runOperation } from '../operations/runOperation';

export function fetchTeamWorkload() {
  return runOperation('getTeamWorkload');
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
