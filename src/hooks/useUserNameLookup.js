import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectUsersById } from '../store/workspace/workspaceSelectors';

/** Returns `getUserName(userId)`, for text in which the named users vary. */
export function useUserNameLookup() {
  const { t } = useTranslation();
  const usersById = useSelector(selectUsersById);
  return useCallback((userId) => usersById[userId]?.name ?? t('common.teammate'), [t, usersById]);
}
