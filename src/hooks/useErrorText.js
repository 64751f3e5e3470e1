import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { translateError } from '../i18n/translateError';
import { selectUserName } from '../store/workspace/workspaceSelectors';

/** Returns a function that translates a RequestError, naming the assignee when its details have one. */
export function useErrorText() {
  const { t } = useTranslation();
  const store = useStore();

  return useCallback(
    ({ reason, details }) => {
      const assigneeName = selectUserName(store.getState(), details?.assigneeId) ?? t('common.teammate');
      return translateError(t, { reason, details: { ...details, assigneeName } });
    },
    [t, store],
  );
}
