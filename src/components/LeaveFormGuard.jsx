import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from './ConfirmDialog';

/** Asks before the user leaves a screen while `isActive`. Pass false while saving, so that the save can navigate. */
export default function LeaveFormGuard({ isActive }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function leaveScreen() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    blockedAction && (
      <ConfirmDialog
        icon="create-outline"
        title={t('leaveForm.title')}
        message={t('leaveForm.message')}
        confirmLabel={t('leaveForm.confirm')}
        onConfirm={leaveScreen}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
