import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import TransferSheet from '../../../components/transfer/TransferSheet';
import { useTransfer } from '../../../hooks/useTransfer';
import { transferConversations } from '../../../store/conversations/bulkThunks';

export default function BulkTransferSheet({ conversations, onFinish, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [{ assigneeId }] = conversations;
  const hasOneAssignee = conversations.every((conversation) => conversation.assigneeId === assigneeId);
  const transfer = useTransfer(hasOneAssignee ? assigneeId : null, (target) =>
    dispatch(transferConversations(conversations, target)).then(onFinish),
  );

  return (
    <TransferSheet
      title={t('selection.transferTitle', { number: conversations.length })}
      transfer={transfer}
      onClose={onClose}
    />
  );
}
