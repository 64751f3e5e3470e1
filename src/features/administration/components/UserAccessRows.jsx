import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ConfirmDialog from '../../../components/ConfirmDialog';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useToast } from '../../../hooks/useToast';
import { runOperation } from '../../../store/operations/runOperation';
import { selectUserId } from '../../../store/session/sessionSlice';
import DeactivateSheet from './DeactivateSheet';
import ResetCodeSheet from './ResetCodeSheet';

export default function UserAccessRows({ user }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const isSelf = useSelector(selectUserId) === user.id;
  const [confirmation, setConfirmation] = useState(null);
  const [resetCode, setResetCode] = useState(null);
  const [isDeactivating, setIsDeactivating] = useState(false);
  const runUserOperation = (operationName) => dispatch(runOperation(operationName, { userId: user.id }));

  const reactivation = useAsyncAction(() => runUserOperation('reactivateUser'));
  const confirmedAction = useAsyncAction(
    async () => {
      await confirmation.performAction();
      setConfirmation(null);
    },
    { isErrorInline: true },
  );

  const signOutConfirmation = {
    dialog: {
      icon: 'log-out-outline',
      title: t('user.signOutTitle'),
      message: t('user.signOutMessage'),
      confirmLabel: t('user.signOutConfirm'),
    },
    async performAction() {
      await runUserOperation('signOutUser');
      showToast(t('user.signedOut'));
    },
  };
  const resetConfirmation = {
    dialog: {
      icon: 'key-outline',
      title: t('user.resetMfaTitle'),
      message: t('user.resetMfaMessage'),
      confirmLabel: t('user.resetMfaConfirm'),
    },
    performAction: async () => setResetCode((await runUserOperation('resetUserMfa')).code),
  };

  const isActive = user.status === 'active';
  return (
    <RowGroup label={t('user.access')}>
      {isActive && (
        <ListRow
          icon="log-out-outline"
          title={t('user.signOut')}
          onPress={() => setConfirmation(signOutConfirmation)}
        />
      )}
      {isActive && !isSelf && (
        <ListRow icon="key-outline" title={t('user.resetMfa')} onPress={() => setConfirmation(resetConfirmation)} />
      )}
      {isActive && (
        <ListRow
          isDanger
          icon="person-remove-outline"
          title={t('user.deactivate')}
          onPress={() => setIsDeactivating(true)}
        />
      )}
      {!isActive && <ListRow icon="person-add-outline" title={t('user.reactivate')} onPress={reactivation.runAction} />}
      {confirmation && (
        <ConfirmDialog
          {...confirmation.dialog}
          isPending={confirmedAction.isPending}
          errorText={confirmedAction.errorText}
          onConfirm={confirmedAction.runAction}
          onCancel={() => setConfirmation(null)}
        />
      )}
      {resetCode && <ResetCodeSheet code={resetCode} userName={user.name} onClose={() => setResetCode(null)} />}
      {isDeactivating && <DeactivateSheet user={user} onClose={() => setIsDeactivating(false)} />}
    </RowGroup>
  );
}
