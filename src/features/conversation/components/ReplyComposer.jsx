import { getChannelPolicy } from '@dostika/domain/channelPolicies';
import { convertMarkdownToMessage } from '@dostika/domain/markdownText';
import { getMessagesPath } from '@dostika/domain/messages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import IconButton from '../../../components/IconButton';
import { useMessageDraft } from '../../../hooks/useMessageDraft';
import { sendReply } from '../../../store/messages/messageThunks';
import ArticlePicker from './ArticlePicker';
import ConversationComposer from './ConversationComposer';
import ReplyLimitNotice from './ReplyLimitNotice';

export default function ReplyComposer({ conversation, quotedMessage, onClearQuote, onChooseTemplate, onWriteNote }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isPickingArticle, setIsPickingArticle] = useState(false);
  const policy = getChannelPolicy(conversation.channelType);
  const draft = useMessageDraft({
    draftId: getMessagesPath(conversation.id),
    policy,
    onSend: (content) => dispatch(sendReply(conversation, { ...content, quotedMessage })).then(onClearQuote),
  });

  function appendMarkdown(markdown) {
    const articleText = convertMarkdownToMessage(markdown, conversation.channelType);
    draft.setText(`${draft.text.trimEnd()}\n\n${articleText}`.trimStart());
  }

  const articleTile = {
    label: t('articlePicker.tile'),
    icon: 'book',
    tone: 'info',
    onPress: () => setIsPickingArticle(true),
  };
  const templateTile = { label: t('messageTypes.template'), icon: 'flash', tone: 'accent', onPress: onChooseTemplate };
  const shortcuts = (
    <>
      {policy.hasTemplates && (
        <IconButton
          icon="flash-outline"
          size={21}
          color="textSecondary"
          label={t('templatePicker.title')}
          onPress={onChooseTemplate}
        />
      )}
      <IconButton
        icon="lock-closed-outline"
        size={21}
        color="textSecondary"
        label={t('internalNotes.add')}
        onPress={onWriteNote}
      />
    </>
  );
  return (
    <>
      <ConversationComposer
        draft={draft}
        placeholder={t('conversation.replyPlaceholder')}
        quotedMessage={quotedMessage}
        header={<ReplyLimitNotice conversation={conversation} text={draft.text.trim()} />}
        extraTiles={[policy.hasTemplates && templateTile, articleTile]}
        trailing={draft.text === '' && !draft.hasUnsentMedia && shortcuts}
        onClearQuote={onClearQuote}
      />
      {isPickingArticle && (
        <ArticlePicker
          conversationId={conversation.id}
          onInsert={appendMarkdown}
          onClose={() => setIsPickingArticle(false)}
        />
      )}
    </>
  );
}
