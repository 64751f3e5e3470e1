import { memo } from 'react';

import MessageAttachments from '../../../components/attachments/MessageAttachments';
import UploadProgress from '../../../components/attachments/UploadProgress';
import Bubble from '../../../components/thread/Bubble';
import BubbleLabel from '../../../components/thread/BubbleLabel';
import { BUBBLE_PALETTES } from '../../../components/thread/bubblePalettes';
import SendFailure from '../../../components/thread/SendFailure';
import SwipeToReply from '../../../components/thread/SwipeToReply';
import ThreadNotice from '../../../components/thread/ThreadNotice';
import { useUpload } from '../../../hooks/useUpload';
import { useUserName } from '../../../hooks/useUserName';
import { useEventText } from '../hooks/useEventText';
import TeamQuote from './TeamQuote';

function TeamMessage({ message, isOwn, isRead, isFirstInGroup, shouldShowAuthor, actions }) {
  const authorName = useUserName(message.authorId);
  const getEventText = useEventText();
  const upload = useUpload(message, actions.requestDiscard);
  if (message.type === 'event') {
    return <ThreadNotice text={getEventText(message)} />;
  }
  const direction = isOwn ? 'out' : 'in';
  const palette = BUBBLE_PALETTES[direction];

  return (
    <>
      <SwipeToReply isEnabled={!message.isInOutbox} onReply={() => actions.quoteMessage(message)}>
        <Bubble
          // A queued message has a `deliveryStatus` of its own.
          message={{ deliveryStatus: isRead ? 'read' : 'sent', ...message, direction }}
          text={message.body}
          isFirstInGroup={isFirstInGroup}
          onLongPress={actions.selectMessage}
          onOpenUrl={actions.openUrl}
        >
          {shouldShowAuthor && <BubbleLabel text={authorName} color={palette.accent} />}
          {message.quotedMessage && <TeamQuote message={message.quotedMessage} palette={palette} />}
          {message.attachments.length > 0 && <MessageAttachments message={message} palette={palette} />}
          {upload && <UploadProgress {...upload} palette={palette} />}
        </Bubble>
      </SwipeToReply>
      {message.deliveryStatus === 'failed' && (
        <SendFailure message={message} onRetry={actions.retrySend} onDiscard={actions.requestDiscard} />
      )}
    </>
  );
}

export default memo(TeamMessage);
