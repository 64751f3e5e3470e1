import { memo } from 'react';

import UploadProgress from '../../../components/attachments/UploadProgress';
import TemplateButtons from '../../../components/templates/TemplateButtons';
import Bubble from '../../../components/thread/Bubble';
import { BUBBLE_PALETTES } from '../../../components/thread/bubblePalettes';
import Reactions from '../../../components/thread/Reactions';
import SendFailure from '../../../components/thread/SendFailure';
import SwipeToReply from '../../../components/thread/SwipeToReply';
import { useUpload } from '../../../hooks/useUpload';
import EventNotice from './EventNotice';
import MessageContent from './MessageContent';
import MessageContext from './MessageContext';

// The `body` of these types only repeats their card, for previews and search.
const CARD_ONLY_TYPES = ['location', 'contactCards', 'template'];

function ConversationMessage({ message, isFirstInGroup, canQuote, actions }) {
  const upload = useUpload(message);
  if (message.type === 'event') {
    return <EventNotice message={message} />;
  }
  const palette = BUBBLE_PALETTES[message.direction];
  const template = message.type === 'template' ? message.details.content : null;

  return (
    <>
      <SwipeToReply isEnabled={canQuote && !template?.cards.length} onReply={() => actions.quoteMessage(message)}>
        <Bubble
          message={message}
          text={CARD_ONLY_TYPES.includes(message.type) ? '' : message.body}
          footer={template?.buttons.length > 0 && <TemplateButtons buttons={template.buttons} palette={palette} />}
          isFirstInGroup={isFirstInGroup}
          onLongPress={actions.selectMessage}
          onOpenUrl={actions.openUrl}
        >
          <MessageContext message={message} palette={palette} isFirstInGroup={isFirstInGroup} actions={actions} />
          <MessageContent message={message} palette={palette} actions={actions} />
          {upload && <UploadProgress {...upload} palette={palette} />}
        </Bubble>
        <Reactions message={message} />
      </SwipeToReply>
      {message.deliveryStatus === 'failed' && (
        <SendFailure message={message} onRetry={actions.retrySend} onDiscard={actions.requestDiscard} />
      )}
    </>
  );
}

export default memo(ConversationMessage);
