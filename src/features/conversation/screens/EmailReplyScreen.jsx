import { getReplySubject } from '@dostika/domain/emails';
import { getMessagesPath } from '@dostika/domain/messages';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectDocument } from '../../../store/documents/documentSelectors';
import { sendEmail } from '../../../store/messages/messageThunks';
import EmailEditor from '../components/email/EmailEditor';

/** Opens above its conversation, whose screen keeps that document loaded. */
export default function EmailReplyScreen({ navigation, route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { conversationId } = route.params;
  const {
    channelId,
    recipientAddress = '',
    ccAddresses = [],
    subject,
  } = useSelector((state) => selectDocument(state, 'conversations', conversationId)) ?? {};
  const signature = useSelector((state) => selectDocument(state, 'channels', channelId)?.signature);

  return (
    <EmailEditor
      title={t('thread.reply')}
      signature={signature}
      conversationId={conversationId}
      draftId={getMessagesPath(conversationId)}
      defaultHeaders={{ to: recipientAddress, cc: ccAddresses.join(', '), subject: getReplySubject(subject) }}
      onSend={(content) => dispatch(sendEmail(conversationId, content)).then(() => navigation.goBack())}
    />
  );
}
