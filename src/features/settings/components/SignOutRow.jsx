import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ConfirmDialog from '../../../components/ConfirmDialog';
import ListRow from '../../../components/ListRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectOutboxEntries } from '../../../store/outbox/outboxSlice';
import { signOut } from '../../../store/session/sessionEndThunks';

export default function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const unsentCount = useSelector((state) => selectOutboxEntries(state).length);
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutAction = useAsyncAction(() => dispatch(signOut()).finally(() => setIsConfirming(false)));

  return (
    <>
      <ListRow isDanger icon="log-out-outline" title={t('settings.signOut')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          icon="log-out-outline"
          title={t('settings.signOutTitle')}
          message={
            unsentCount > 0 ? t('settings.signOutUnsentMessage', { count: unsentCount }) : t('settings.signOutMessage')
          }
          confirmLabel={t('settings.signOutConfirm')}
          isPending={signOutAction.isPending}
          onConfirm={signOutAction.runAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
