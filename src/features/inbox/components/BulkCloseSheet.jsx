import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import CloseConversationSheet from '../../../components/CloseConversationSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { closeConversations } from '../../../store/conversations/bulkThunks';

export default function BulkCloseSheet({ conversations, onFinish, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const action = useAsyncAction((tag) => dispatch(closeConversations(conversations, tag)).then(onFinish));

  return (
    <CloseConversationSheet
      title={t('selection.closeTitle', { number: conversations.length })}
      action={action}
      onClose={onClose}
    />
  );
}
