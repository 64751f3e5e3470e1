import { getReplyRefusalReason } from '@dostika/domain/conversationRules';
import { useSelector } from 'react-redux';

import KeyboardAvoidingArea from '../../../components/KeyboardAvoidingArea';
import Screen from '../../../components/Screen';
import Wallpaper from '../../../components/thread/Wallpaper';
import { useNow } from '../../../hooks/useNow';
import { selectUserId } from '../../../store/session/sessionSlice';
import ConversationHeader from './ConversationHeader';
import ConversationThread from './ConversationThread';
import ReplyBlockedBar from './ReplyBlockedBar';
import ReplyComposer from './ReplyComposer';

export default function ConversationView({ conversation }) {
  const now = useNow();
  const refusalReason = getReplyRefusalReason(conversation, useSelector(selectUserId), now);

  return (
    <Screen>
      <ConversationHeader conversation={conversation} now={now} />
      <KeyboardAvoidingArea>
        <Wallpaper />
        <ConversationThread conversation={conversation} now={now} />
        {refusalReason ? (
          <ReplyBlockedBar conversation={conversation} refusalReason={refusalReason} />
        ) : (
          <ReplyComposer conversation={conversation} />
        )}
      </KeyboardAvoidingArea>
    </Screen>
  );
}
