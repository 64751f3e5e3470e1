import { getMemberState, getTeamMessagesPath } from '@dostika/domain/teamChat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import CountBadge from '../../../components/CountBadge';
import Icon from '../../../components/Icon';
import RecordRow from '../../../components/RecordRow';
import { describeMessage, prefixAuthorName } from '../../../components/thread/messageLabels';
import { removeFormatting } from '../../../components/thread/parseFormattedText';
import { useUserNameLookup } from '../../../hooks/useUserNameLookup';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectDraft } from '../../../store/drafts/draftsSlice';
import { selectQueueEntries } from '../../../store/outbox/outboxSlice';
import { selectUserId } from '../../../store/session/sessionSlice';
import { SPACING } from '../../../theme/metrics';
import { useEventText } from '../hooks/useEventText';
import { useThreadIdentity } from '../hooks/useThreadIdentity';
import TeamAvatar from './TeamAvatar';

function usePreviewText(thread, userId) {
  const { t } = useTranslation();
  const getUserName = useUserNameLookup();
  const getEventText = useEventText();
  const messagesPath = getTeamMessagesPath(thread.id);
  const draft = useSelector((state) => selectDraft(state, messagesPath));
  const entries = useSelector((state) => selectQueueEntries(state, messagesPath), shallowEqual);
  const message = entries.at(-1)?.document ?? thread.lastMessage;

  if (entries.some(({ status }) => status !== 'pending')) {
    return t('inbox.notSent');
  }
  if (draft) {
    return `${t('inbox.draft')} ${draft}`;
  }
  if (!message) {
    return t('thread.emptyTitle');
  }
  if (message.type === 'event') {
    return getEventText(message);
  }
  const value = removeFormatting(describeMessage(t, message).text);
  const isOwn = message.authorId === userId;
  const label = isOwn ? t('conversation.you') : getUserName(message.authorId);
  return isOwn || thread.kind === 'group' ? prefixAuthorName(t, label, value) : value;
}

export default function TeamThreadRow({ thread, now, onPress }) {
  const { t } = useTranslation();
  const { formatListTime } = useFormatters();
  const userId = useSelector(selectUserId);
  const { title, teammate } = useThreadIdentity(thread);
  const previewText = usePreviewText(thread, userId);
  const { unreadCount, isMuted } = getMemberState(thread, userId);

  const status = (
    <View style={styles.status}>
      <AppText size="caption" color={unreadCount > 0 ? 'accentText' : 'textSecondary'}>
        {formatListTime(thread.lastMessageAt, now)}
      </AppText>
      <View style={styles.marks}>
        {isMuted && (
          <View role="img" aria-label={t('teamChat.muted')}>
            <Icon name="notifications-off" size={16} color="textSecondary" />
          </View>
        )}
        {unreadCount > 0 && (
          <View role="img" aria-label={t('inbox.unreadCount', { count: unreadCount })}>
            <CountBadge count={unreadCount} />
          </View>
        )}
      </View>
    </View>
  );

  return (
    <RecordRow
      leading={<TeamAvatar threadId={thread.id} teammate={teammate} />}
      title={title}
      subtitle={previewText}
      trailing={status}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 54, alignItems: 'flex-end', justifyContent: 'center', gap: SPACING.xs },
  marks: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
