import { getReplyWindowRemainingMs } from '@dostika/domain/channelPolicies';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ConversationAvatar from '../../../components/ConversationAvatar';
import { getConversationTitle } from '../../../components/thread/messageLabels';
import ThreadHeader from '../../../components/thread/ThreadHeader';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectUserId } from '../../../store/session/sessionSlice';
import ContactCallButton from './ContactCallButton';
import ConversationActions from './ConversationActions';

function useSubtitle(conversation, now) {
  const { t } = useTranslation();
  const { formatShortDuration } = useFormatters();
  const isOwn = useSelector(selectUserId) === conversation.assigneeId;
  const assigneeName = useUserName(conversation.assigneeId);
  if (conversation.status === 'closed') {
    return t('conversation.closed');
  }

  if (conversation.status === 'assigned' && !isOwn) {
    return assigneeName;
  }
  const assignee = isOwn ? t('conversation.you') : t('conversation.unassigned');
  const remainingMs = getReplyWindowRemainingMs(conversation, now);
  if (remainingMs === Infinity || conversation.lastInboundAt === null) {
    return assignee;
  }
  return remainingMs === 0
    ? t('conversation.windowClosedSubtitle', { assignee })
    : t('conversation.windowOpenSubtitle', { assignee, duration: formatShortDuration(remainingMs) });
}

export default function ConversationHeader({ conversation, lastSeenMessageId, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = useSubtitle(conversation, now);
  const { contactId } = conversation;

  return (
    <ThreadHeader
      avatar={<ConversationAvatar conversation={conversation} size={40} />}
      title={getConversationTitle(t, conversation)}
      subtitle={subtitle}
      hint={t('conversation.viewContact')}
      actions={
        <>
          <ContactCallButton contactId={contactId} />
          <ConversationActions conversation={conversation} lastSeenMessageId={lastSeenMessageId} />
        </>
      }
      onPress={contactId && (() => navigation.navigate('Contact', { contactId }))}
    />
  );
}
