import { getChannelPolicy } from '@dostika/domain/channelPolicies';
import { convertMarkdownToMessage } from '@dostika/domain/markdownText';
import { getMessagesPath } from '@dostika/domain/messages';
import { findShortcutQuery } from '@dostika/domain/savedReplies';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import IconButton from '../../../components/IconButton';
import LeaveFormGuard from '../../../components/LeaveFormGuard';
import { useMessageDraft } from '../../../hooks/useMessageDraft';
import { sendReply } from '../../../store/messages/messageThunks';
import { useScreenSize } from '../../../theme/useScreenSize';
import { useReplyTools } from '../hooks/useReplyTools';
import ConversationComposer from './ConversationComposer';
import ReplyLimitNotice from './ReplyLimitNotice';
import ReplyToolSheet from './replyTools/ReplyToolSheet';
import SavedReplySuggestions from './replyTools/SavedReplySuggestions';

/** While `isHidden`, it shows nothing and keeps its picked files and voice note. */
export default function ReplyComposer({
  conversation,
  quotedMessage,
  isHidden,
  autoFocus,
  onClearQuote,
  onChooseTemplate,
  onWriteNote,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isNarrow } = useScreenSize();
  const policy = getChannelPolicy(conversation.channelType);
  const draft = useMessageDraft({
    draftId: getMessagesPath(conversation.id),
    policy,
    isHidden,
    onSend: (content) => dispatch(sendReply(conversation, { ...content, quotedMessage })).then(onClearQuote),
  });
  const tools = useReplyTools({ conversationId: conversation.id, text: draft.text });
  const shortcutQuery = findShortcutQuery(draft.text);

  if (isHidden) {
    return <LeaveFormGuard isActive={draft.hasUnsentMedia} />;
  }

  function appendText(text) {
    draft.setText(`${draft.text.trimEnd()}\n\n${text}`.trimStart());
  }

  const templateTile = { label: t('messageTypes.template'), icon: 'flash', tone: 'accent', onPress: onChooseTemplate };
  // A narrow screen fits two shortcuts, so it offers templates only in the attach sheet.
  const shortcuts = (
    <>
      {policy.hasTemplates && !isNarrow && (
        <IconButton
          icon="flash-outline"
          size={21}
          color="textSecondary"
          label={t('templatePicker.title')}
          onPress={onChooseTemplate}
        />
      )}
      <IconButton
        icon="bookmark-outline"
        size={21}
        color="textSecondary"
        label={t('savedReplies.title')}
        onPress={() => tools.setToolName('savedReply')}
      />
      <IconButton
        icon="lock-closed-outline"
        size={21}
        color="textSecondary"
        label={t('internalNotes.add')}
        onPress={onWriteNote}
      />
    </>
  );
  const translateButton = tools.canTranslate && !shortcutQuery && (
    <IconButton
      icon="language-outline"
      size={21}
      color="textSecondary"
      label={t('assistant.translateDraft')}
      onPress={() => tools.setToolName('translation')}
    />
  );
  return (
    <>
      <ConversationComposer
        draft={draft}
        autoFocus={autoFocus}
        placeholder={t('conversation.replyPlaceholder')}
        quotedMessage={quotedMessage}
        header={
          <>
            {shortcutQuery && (
              <SavedReplySuggestions
                conversationId={conversation.id}
                shortcutQuery={shortcutQuery}
                onSelect={({ body }) => draft.setText(shortcutQuery.precedingText + body)}
              />
            )}
            <ReplyLimitNotice conversation={conversation} text={draft.text.trim()} />
          </>
        }
        extraTiles={[policy.hasTemplates && templateTile, ...tools.tiles]}
        trailing={draft.text === '' && !draft.hasUnsentMedia ? shortcuts : translateButton}
        onClearQuote={onClearQuote}
      />
      <ReplyToolSheet
        tools={tools}
        conversationId={conversation.id}
        text={draft.text}
        onInsertMarkdown={(markdown) => appendText(convertMarkdownToMessage(markdown, conversation.channelType))}
        onInsertText={appendText}
        onReplaceText={draft.setText}
      />
    </>
  );
}
