import { getChannelPolicy } from '@dostika/domain/channelPolicies';
import { getMessagesPath } from '@dostika/domain/messages';
import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';

import { playSelectionHaptic } from '../../../components/haptics';
import DiscardEntryDialog from '../../../components/thread/DiscardEntryDialog';
import MessageList from '../../../components/thread/MessageList';
import { useAnchoredThread } from '../../../hooks/useAnchoredThread';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDiscardEntry } from '../../../hooks/useDiscardEntry';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useThread } from '../../../hooks/useThread';
import { retryAttachmentDownload, retryMessage } from '../../../store/messages/messageThunks';
import { useMarkRead } from '../hooks/useMarkRead';
import { useThreadFocus } from '../hooks/useThreadFocus';
import ConversationMessage from './ConversationMessage';
import MessageMenu from './MessageMenu';
import MessageTranslationSheet from './replyTools/MessageTranslationSheet';

function AnchoredMessageList({ collectionPath, anchor, ...listProps }) {
  return <MessageList thread={useAnchoredThread(collectionPath, anchor.at)} focus={anchor.focus} {...listProps} />;
}

export default function ConversationThread({
  conversation,
  focusedMessageId,
  now,
  canQuoteNotes,
  onQuote,
  onShowLastInbound,
}) {
  const dispatch = useDispatch();
  const openUrl = useOpenUrl();
  const collectionPath = getMessagesPath(conversation.id);
  const thread = useThread(collectionPath);
  const { latestFocus, anchor, showMessage, showNewest } = useThreadFocus(collectionPath, thread, focusedMessageId);
  const [selectedMessage, setSelectedMessage] = useState(null);
  const [translatedMessage, setTranslatedMessage] = useState(null);
  const { requestDiscard, dialogProps } = useDiscardEntry();
  const { runAction: retrySend } = useAsyncAction((message) => dispatch(retryMessage(message)));
  const { runAction: retryDownload } = useAsyncAction((message) => dispatch(retryAttachmentDownload(message)));
  useMarkRead(conversation, thread.status === 'ready' && !anchor);

  const actions = useMemo(
    () => ({
      openUrl,
      showMessage,
      retrySend,
      retryDownload,
      requestDiscard,
      quoteMessage: onQuote,
      selectMessage(message) {
        if (message.type !== 'deleted') {
          playSelectionHaptic();
          setSelectedMessage(message);
        }
      },
    }),
    [openUrl, showMessage, retrySend, retryDownload, requestDiscard, onQuote],
  );

  function canQuote({ isInOutbox, type, direction }) {
    const canQuoteInReply = direction !== 'internal' && getChannelPolicy(conversation.channelType).hasQuotes;
    return !isInOutbox && type !== 'deleted' && (canQuoteInReply || canQuoteNotes);
  }

  function renderMessage({ message, isFirstInGroup }) {
    return (
      <ConversationMessage
        message={message}
        isFirstInGroup={isFirstInGroup}
        canQuote={canQuote(message)}
        actions={actions}
      />
    );
  }

  const listProps = { now, renderMessage, lastInboundId: conversation.lastInboundMessageId, onShowLastInbound };
  return (
    <>
      {anchor ? (
        <AnchoredMessageList
          key={anchor.focus.messageId}
          collectionPath={collectionPath}
          anchor={anchor}
          onShowNewest={showNewest}
          {...listProps}
        />
      ) : (
        <MessageList thread={thread} focus={latestFocus} {...listProps} />
      )}
      {selectedMessage && (
        <MessageMenu
          message={selectedMessage}
          canQuote={canQuote(selectedMessage)}
          actions={actions}
          onTranslate={setTranslatedMessage}
          onClose={() => setSelectedMessage(null)}
        />
      )}
      {translatedMessage && (
        <MessageTranslationSheet message={translatedMessage} onClose={() => setTranslatedMessage(null)} />
      )}
      <DiscardEntryDialog {...dialogProps} />
    </>
  );
}
