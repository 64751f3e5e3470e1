import { isAvailableUser } from '@dostika/domain/conversationRules';
import { normalizeSearchText } from '@dostika/domain/searchText';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { fetchOpenConversationCounts } from '../store/conversations/conversationThunks';
import { selectUsersByAvailability } from '../store/workspace/workspaceSelectors';
import { useAsyncAction } from './useAsyncAction';
import { useRequest } from './useRequest';
import { useTeams } from './useTeams';

// More rows would push the note and the button out of view.
const MAX_VISIBLE_COUNT = 5;

/** Returns the `transfer` prop of TransferSheet, which calls `performTransfer({ userId or teamId, note }, targetName)`. */
export function useTransfer(excludedUserId, performTransfer) {
  const [searchText, setSearchText] = useState('');
  const teams = useTeams();
  const users = useSelector(selectUsersByAvailability).filter(({ id }) => id !== excludedUserId);
  const matches = users.filter(({ name }) => normalizeSearchText(name).includes(normalizeSearchText(searchText)));
  const teammates = matches.slice(0, MAX_VISIBLE_COUNT);
  const { result } = useRequest(
    fetchOpenConversationCounts,
    teammates.map(({ id }) => id),
  );
  const action = useAsyncAction(performTransfer, { isErrorInline: true });

  return {
    action,
    teammateChoices: {
      teammates,
      openCountsByUserId: result?.countsByUserId,
      isSearchable: users.length > MAX_VISIBLE_COUNT,
      hasMore: matches.length > MAX_VISIBLE_COUNT,
      onChangeSearchText: setSearchText,
    },
    teams: teams.map((team) => ({
      ...team,
      availableCount: users.filter((user) => isAvailableUser(user) && team.memberIds.includes(user.id)).length,
    })),
  };
}
