import { getMessagesPath } from '@dostika/domain/messages';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ActionSheet from '../../../components/ActionSheet';
import { playSelectionHaptic } from '../../../components/haptics';
import DiscardEntryDialog from '../../../components/thread/DiscardEntryDialog';
import MessageList from '../../../components/thread/MessageList';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDiscardEntry } from '../../../hooks/useDiscardEntry';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useThread } from '../../../hooks/useThread';
import { retryMessage } from '../../../store/messages/messageThunks';
import { useMarkRead } from '../hooks/useMarkRead';
import ConversationMessage from './ConversationMessage';

export default function ConversationThread({ conversation, now }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const copyText = useCopyText();
  const openUrl = useOpenUrl();
  const thread = useThread(getMessagesPath(conversation.id));
  const [selectedMessage, setSelectedMessage] = useState(null);
  const { requestDiscard, dialogProps } = useDiscardEntry();
  useMarkRead(conversation, thread.status === 'ready');

  const retry = useAsyncAction((message) => dispatch(retryMessage(message)));

  const selectMessage = useCallback((message) => {
    if (message.body) {
      playSelectionHaptic();
      setSelectedMessage(message);
    }
  }, []);

  function renderMessage({ message, isFirstInGroup }) {
    return (
      <ConversationMessage
        message={message}
        isFirstInGroup={isFirstInGroup}
        onSelect={selectMessage}
        onOpenUrl={openUrl}
        onRetry={retry.runAction}
        onDiscard={requestDiscard}
      />
    );
  }

  return (
    <>
      <MessageList thread={thread} now={now} renderMessage={renderMessage} />
      {selectedMessage && (
        <ActionSheet
          actions={[{ label: t('thread.copy'), icon: 'copy-outline', onPress: () => copyText(selectedMessage.body) }]}
          onClose={() => setSelectedMessage(null)}
        />
      )}
      <DiscardEntryDialog {...dialogProps} />
    </>
  );
}
