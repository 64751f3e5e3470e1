import { getChannelPolicy, isTextTooLong } from '@dostika/domain/channelPolicies';
import { getMessagesPath } from '@dostika/domain/messages';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { playSelectionHaptic } from '../../../components/haptics';
import Composer from '../../../components/thread/Composer';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDraft } from '../../../hooks/useDraft';
import { sendReply } from '../../../store/messages/messageThunks';

export default function ReplyComposer({ conversation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { id: conversationId, channelType } = conversation;
  const { text, setText, submitDraft } = useDraft(getMessagesPath(conversationId));

  const sending = useAsyncAction(async () => {
    await submitDraft((body) => dispatch(sendReply({ conversationId, body })));
    playSelectionHaptic();
  });

  const errorText = isTextTooLong(channelType, text)
    ? t('errors.text-too-long', { limit: getChannelPolicy(channelType).maxTextLength })
    : null;
  return (
    <Composer
      text={text}
      placeholder={t('conversation.replyPlaceholder')}
      errorText={errorText}
      onChangeText={setText}
      onSend={sending.runAction}
    />
  );
}
