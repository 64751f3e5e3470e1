import { listTeammateIds } from '@dostika/domain/teamChat';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectUserId } from '../../../store/session/sessionSlice';
import { selectUsersById } from '../../../store/workspace/workspaceSelectors';

/** Returns a thread's `title`, and for a direct thread also its `teammate`. */
export function useThreadIdentity(thread) {
  const { t } = useTranslation();
  const [teammateId] = listTeammateIds(thread, useSelector(selectUserId));
  const teammate = useSelector((state) => selectUsersById(state)[teammateId]);
  return thread.kind === 'group' ? { title: thread.name } : { title: teammate?.name ?? t('common.teammate'), teammate };
}
