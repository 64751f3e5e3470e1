import { getMessagesPath } from '@dostika/domain/messages';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Quote from '../../../components/thread/Quote';
import { useUserName } from '../../../hooks/useUserName';
import { selectDocument } from '../../../store/documents/documentSelectors';

export default function QuotedMessage({ conversationId, quotedMessage, palette }) {
  const { t } = useTranslation();
  // The loaded message reflects later edits and deletion; the stored summary stands in for an older one.
  const message =
    useSelector((state) => selectDocument(state, getMessagesPath(conversationId), quotedMessage.id)) ?? quotedMessage;
  const contactName = useSelector((state) => selectDocument(state, 'conversations', conversationId)?.contactName);
  const userName = useUserName(message.sentById);
  const customerName = (message.senderName ?? contactName) || t('common.unnamedCustomer');

  return (
    <Quote authorName={message.direction === 'in' ? customerName : userName} message={message} palette={palette} />
  );
}
