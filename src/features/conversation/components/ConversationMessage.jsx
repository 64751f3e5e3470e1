import { truncateText } from '@dostika/domain/truncateText';
import { memo } from 'react';

import UploadProgress from '../../../components/attachments/UploadProgress';
import TemplateButtons from '../../../components/templates/TemplateButtons';
import Bubble from '../../../components/thread/Bubble';
import { BUBBLE_PALETTES } from '../../../components/thread/bubblePalettes';
import Reactions from '../../../components/thread/Reactions';
import SendFailure from '../../../components/thread/SendFailure';
import SwipeToReply from '../../../components/thread/SwipeToReply';
import { useUpload } from '../../../hooks/useUpload';
import OpenEmailButton from './email/OpenEmailButton';
import EventNotice from './EventNotice';
import MessageContent from './MessageContent';
import MessageContext from './MessageContext';

// The `body` of these types only repeats their card, for previews and search.
const CARD_ONLY_TYPES = ['location', 'contactCards', 'template'];

const EMAIL_EXCERPT_LENGTH = 1000;

function getBubbleText({ type, body, email }) {
  if (CARD_ONLY_TYPES.includes(type)) {
    return '';
  }
  return email && body.length > EMAIL_EXCERPT_LENGTH ? `${truncateText(body, EMAIL_EXCERPT_LENGTH)}…` : body;
}

function ConversationMessage({ message, isFirstInGroup, canQuote, actions }) {
  const upload = useUpload(message, actions.requestDiscard);
  if (message.type === 'event') {
    return <EventNotice message={message} />;
  }
  const palette = BUBBLE_PALETTES[message.direction];
  const template = message.type === 'template' ? message.details.content : null;
  const templateButtons = template?.buttons.length > 0 && (
    <TemplateButtons buttons={template.buttons} palette={palette} />
  );
  const emailButton = message.email && !message.isInOutbox && <OpenEmailButton message={message} palette={palette} />;

  return (
    <>
      <SwipeToReply isEnabled={canQuote && !template?.cards.length} onReply={() => actions.quoteMessage(message)}>
        <Bubble
          message={message}
          text={getBubbleText(message)}
          footer={templateButtons || emailButton}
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
