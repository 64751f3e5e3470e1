import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectUserName } from '../store/workspace/workspaceSelectors';

export function useUserName(userId) {
  const { t } = useTranslation();
  return useSelector((state) => selectUserName(state, userId)) ?? t('common.teammate');
}
