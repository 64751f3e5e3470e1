import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { playSuccessHaptic } from '../../../components/haptics';
import TransferSheet from '../../../components/transfer/TransferSheet';
import { useToast } from '../../../hooks/useToast';
import { useTransfer } from '../../../hooks/useTransfer';
import { transferConversation } from '../../../store/conversations/conversationThunks';
import { selectUsersById } from '../../../store/workspace/workspaceSelectors';

export default function ConversationTransferSheet({ conversation, onTransferred, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const usersById = useSelector(selectUsersById);
  const transfer = useTransfer(conversation.assigneeId, async (target, targetName) => {
    const { assigneeId } = await dispatch(transferConversation({ conversationId: conversation.id, ...target }));
    playSuccessHaptic();
    showToast(t('transfer.done', { name: usersById[assigneeId]?.name ?? targetName }));
    onTransferred();
  });

  return <TransferSheet title={t('transfer.title')} transfer={transfer} onClose={onClose} />;
}
