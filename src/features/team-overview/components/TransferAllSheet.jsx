import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { playSuccessHaptic } from '../../../components/haptics';
import TransferSheet from '../../../components/transfer/TransferSheet';
import { useToast } from '../../../hooks/useToast';
import { useTransfer } from '../../../hooks/useTransfer';
import { transferAllConversations } from '../../../store/teamOverview/teamOverviewThunks';

/** `onChanged` also runs after a failure, because some conversations may have moved before it. */
export default function TransferAllSheet({ user, onChanged, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const transfer = useTransfer(user.id, async (target, targetName) => {
    await dispatch(transferAllConversations({ fromUserId: user.id, ...target })).finally(onChanged);
    playSuccessHaptic();
    showToast(t('transfer.done', { name: targetName }));
    onClose();
  });

  return (
    <TransferSheet
      title={t('teamOverview.transferAllFrom', { name: user.name })}
      transfer={transfer}
      onClose={onClose}
    />
  );
}
