import { getGroupRefusalReason, getReplyRefusalReason } from '@dostika/domain/conversationRules';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';

import AttachmentProvider from '../../../components/attachments/AttachmentProvider';
import KeyboardAvoidingArea from '../../../components/KeyboardAvoidingArea';
import Screen from '../../../components/Screen';
import Wallpaper from '../../../components/thread/Wallpaper';
import { useAttachmentActions } from '../../../hooks/useAttachmentActions';
import { useNow } from '../../../hooks/useNow';
import { selectDocument } from '../../../store/documents/documentSelectors';
import { selectSessionUser } from '../../../store/session/sessionSlice';
import ConversationHeader from './ConversationHeader';
import ConversationThread from './ConversationThread';
import ConversationTopic from './ConversationTopic';
import EmailReplyBar from './email/EmailReplyBar';
import NoteComposer from './NoteComposer';
import ReplyBlockedBar from './ReplyBlockedBar';
import ReplyComposer from './ReplyComposer';

export default function ConversationView({ conversation, focusedMessageId, shouldFocusComposer }) {
  const navigation = useNavigation();
  const now = useNow();
  const attachmentActions = useAttachmentActions();
  const user = useSelector(selectSessionUser);
  const channel = useSelector((state) => selectDocument(state, 'channels', conversation.channelId));
  const refusalReason =
    getGroupRefusalReason(conversation, channel, user) ?? getReplyRefusalReason(conversation, user.id, now);
  const [isWritingNote, setIsWritingNote] = useState(false);
  const [quotedMessage, setQuotedMessage] = useState(null);
  const [lastSeenMessageId, setLastSeenMessageId] = useState(conversation.lastInboundMessageId);
  const isReplying = !isWritingNote && !refusalReason;

  // A member who cannot reply quotes the message in a note.
  const quoteMessage = useCallback(
    (message) => {
      setQuotedMessage(message);
      setIsWritingNote(!isReplying);
    },
    [isReplying],
  );

  function closeNote() {
    setQuotedMessage(null);
    setIsWritingNote(false);
  }

  const isEmail = conversation.channelType === 'email';
  const composerProps = { conversation, quotedMessage, onClearQuote: () => setQuotedMessage(null) };
  const alternativeActions = {
    onWriteNote: () => setIsWritingNote(true),
    onChooseTemplate: () =>
      navigation.navigate('TemplatePicker', { channelId: conversation.channelId, conversationId: conversation.id }),
  };
  return (
    <Screen>
      <ConversationHeader conversation={conversation} lastSeenMessageId={lastSeenMessageId} now={now} />
      <ConversationTopic conversation={conversation} />
      <AttachmentProvider actions={attachmentActions}>
        <KeyboardAvoidingArea>
          <Wallpaper />
          <ConversationThread
            key={focusedMessageId}
            conversation={conversation}
            focusedMessageId={focusedMessageId}
            now={now}
            canQuoteNotes={!isReplying}
            onQuote={quoteMessage}
            onShowLastInbound={setLastSeenMessageId}
          />
          {isWritingNote && <NoteComposer {...composerProps} onClose={closeNote} />}
          {isEmail && isReplying && <EmailReplyBar conversation={conversation} {...alternativeActions} />}
          {!isEmail && (
            <ReplyComposer
              isHidden={!isReplying}
              autoFocus={shouldFocusComposer}
              {...composerProps}
              {...alternativeActions}
            />
          )}
          {!isWritingNote && refusalReason && (
            <ReplyBlockedBar conversation={conversation} refusalReason={refusalReason} {...alternativeActions} />
          )}
        </KeyboardAvoidingArea>
      </AttachmentProvider>
    </Screen>
  );
}
