import { getReadByAllTime, getTeamMessagesPath } from '@dostika/domain/teamChat';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ActionSheet from '../../../components/ActionSheet';
import DiscardEntryDialog from '../../../components/thread/DiscardEntryDialog';
import MessageList from '../../../components/thread/MessageList';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCopyText } from '../../../hooks/useCopyText';
import { useDiscardEntry } from '../../../hooks/useDiscardEntry';
import { useNow } from '../../../hooks/useNow';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useThread } from '../../../hooks/useThread';
import { retryOutboxEntry } from '../../../store/outbox/outboxThunks';
import { selectUserId } from '../../../store/session/sessionSlice';
import { useMarkThreadRead } from '../hooks/useMarkThreadRead';
import TeamMessage from './TeamMessage';

function splitGroupsByAuthor(rows) {
  return rows.map((row, index) => ({
    ...row,
    isFirstInGroup: row.isFirstInGroup || row.message.authorId !== rows[index - 1].message.authorId,
  }));
}

export default function TeamMessageList({ thread, onQuote }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const now = useNow();
  const openUrl = useOpenUrl();
  const copyText = useCopyText();
  const userId = useSelector(selectUserId);
  const messages = useThread(getTeamMessagesPath(thread.id));
  const rows = useMemo(() => splitGroupsByAuthor(messages.rows), [messages.rows]);
  const [selectedMessage, selectMessage] = useState(null);
  const { requestDiscard, dialogProps } = useDiscardEntry();
  const { runAction: retrySend } = useAsyncAction(({ id }) => dispatch(retryOutboxEntry(id)));
  const readByAllTime = getReadByAllTime(thread, userId);
  const actions = useMemo(
    () => ({ openUrl, retrySend, requestDiscard, selectMessage, quoteMessage: onQuote }),
    [openUrl, retrySend, requestDiscard, onQuote],
  );

  useMarkThreadRead(thread, messages.status === 'ready');

  function renderMessage({ message, isFirstInGroup }) {
    const isOwn = message.authorId === userId;
    return (
      <TeamMessage
        message={message}
        isOwn={isOwn}
        isRead={isOwn && message.at <= readByAllTime}
        isFirstInGroup={isFirstInGroup}
        shouldShowAuthor={isFirstInGroup && !isOwn && thread.kind === 'group'}
        actions={actions}
      />
    );
  }

  return (
    <>
      <MessageList thread={{ ...messages, rows }} now={now} renderMessage={renderMessage} />
      {selectedMessage && (
        <ActionSheet
          actions={[
            !selectedMessage.isInOutbox && {
              label: t('thread.reply'),
              icon: 'arrow-undo-outline',
              onPress: () => onQuote(selectedMessage),
            },
            selectedMessage.body && {
              label: t('thread.copy'),
              icon: 'copy-outline',
              onPress: () => copyText(selectedMessage.body),
            },
            selectedMessage.isInOutbox && {
              label: t('common.discard'),
              icon: 'trash-outline',
              isDanger: true,
              onPress: () => requestDiscard(selectedMessage),
            },
          ]}
          onClose={() => selectMessage(null)}
        />
      )}
      <DiscardEntryDialog {...dialogProps} />
    </>
  );
}
