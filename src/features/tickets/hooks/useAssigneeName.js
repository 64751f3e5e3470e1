import { useTranslation } from 'react-i18next';

import { useUserName } from '../../../hooks/useUserName';

export function useAssigneeName(assigneeId) {
  const { t } = useTranslation();
  const name = useUserName(assigneeId);
  return assigneeId ? name : t('tickets.unassigned');
}
