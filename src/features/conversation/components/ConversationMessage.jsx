import { memo } from 'react';

import Bubble from '../../../components/thread/Bubble';
import { BUBBLE_PALETTES } from '../../../components/thread/bubblePalettes';
import SendFailure from '../../../components/thread/SendFailure';
import EventNotice from './EventNotice';
import MessageContent from './MessageContent';
import MessageContext from './MessageContext';

// The `body` of these types only repeats their card, for previews and search.
const CARD_ONLY_TYPES = ['location', 'contactCards'];

function ConversationMessage({ message, isFirstInGroup, onSelect, onOpenUrl, onRetry, onDiscard }) {
  if (message.type === 'event') {
    return <EventNotice message={message} />;
  }
  const palette = BUBBLE_PALETTES[message.direction];
  const text = CARD_ONLY_TYPES.includes(message.type) ? '' : message.body;

  return (
    <>
      <Bubble
        message={message}
        text={text}
        isFirstInGroup={isFirstInGroup}
        onLongPress={onSelect}
        onOpenUrl={onOpenUrl}
      >
        <MessageContext message={message} palette={palette} isFirstInGroup={isFirstInGroup} />
        <MessageContent message={message} palette={palette} onOpenUrl={onOpenUrl} />
      </Bubble>
      {message.deliveryStatus === 'failed' && <SendFailure message={message} onRetry={onRetry} onDiscard={onDiscard} />}
    </>
  );
}

export default memo(ConversationMessage);
