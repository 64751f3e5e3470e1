import { getReplyWindowRemainingMs } from '@dostika/domain/channelPolicies';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import ConversationAvatar from '../../../components/ConversationAvatar';
import ScreenHeader from '../../../components/ScreenHeader';
import { getConversationTitle } from '../../../components/thread/messageLabels';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectUserId } from '../../../store/session/sessionSlice';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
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

  const assignedText = isOwn ? t('conversation.you') : assigneeName;
  const assignee = conversation.status === 'unassigned' ? t('conversation.unassigned') : assignedText;
  const remainingMs = getReplyWindowRemainingMs(conversation, now);
  if (remainingMs === Infinity) {
    return assignee;
  }
  return remainingMs === 0
    ? t('conversation.windowClosedSubtitle', { assignee })
    : t('conversation.windowOpenSubtitle', { assignee, duration: formatShortDuration(remainingMs) });
}

export default function ConversationHeader({ conversation, now }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const subtitle = useSubtitle(conversation, now);
  const { contactId } = conversation;

  return (
    <View style={[styles.header, { borderColor: colors.border }]}>
      <ScreenHeader
        actions={
          <>
            <ContactCallButton contactId={contactId} />
            <ConversationActions conversation={conversation} />
          </>
        }
        onBack={navigation.goBack}
      >
        <Touchable
          accessibilityHint={t('conversation.viewContact')}
          disabled={!contactId}
          style={styles.identity}
          onPress={() => navigation.navigate('Contact', { contactId })}
        >
          <ConversationAvatar conversation={conversation} size={40} />
          <View style={styles.text}>
            <UserText role="heading" size="title" weight="semibold" numberOfLines={1}>
              {getConversationTitle(t, conversation)}
            </UserText>
            <AppText size="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          </View>
        </Touchable>
      </ScreenHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: StyleSheet.hairlineWidth },
  identity: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
