import { canManageConversation } from '@dostika/domain/conversationRules';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import ConversationAvatar from '../../../components/ConversationAvatar';
import CountBadge from '../../../components/CountBadge';
import StatusPill from '../../../components/StatusPill';
import { getConversationTitle } from '../../../components/thread/messageLabels';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectSessionUser } from '../../../store/session/sessionSlice';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import AssigneeMark from './AssigneeMark';
import MessagePreview from './MessagePreview';
import SelectedMark from './SelectedMark';
import SlaPill from './SlaPill';
import SwipeAction from './SwipeAction';
import TakeOverButton from './TakeOverButton';

function ConversationRow({
  conversation,
  tab,
  now,
  isSelecting,
  isSelected,
  isTakingOver,
  onToggle,
  onOpen,
  onTakeOver,
  onClose,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatListTime } = useFormatters();
  const user = useSelector(selectSessionUser);
  const { id, status, assigneeId, unread, slaStartedAt } = conversation;
  const title = getConversationTitle(t, conversation);
  const hasTakeOverButton = tab === 'unassigned' && status === 'unassigned' && !isSelecting;
  const slaPill = slaStartedAt !== null && <SlaPill slaStartedAt={slaStartedAt} now={now} />;
  // Beside the button, the waiting time replaces the time of day, which leaves room for the preview.
  const isSlaOnFirstLine = hasTakeOverButton && slaStartedAt !== null;

  function getSwipeAction() {
    if (status === 'unassigned') {
      return {
        label: t('conversation.takeOver'),
        icon: 'hand-right-outline',
        onPerform: () => onTakeOver(conversation),
      };
    }
    if (status === 'assigned' && canManageConversation(user, conversation)) {
      return { label: t('close.confirm'), icon: 'checkmark-circle-outline', onPerform: () => onClose(conversation) };
    }
    return null;
  }
  const swipeAction = isSelecting ? null : getSwipeAction();

  const toggleSelection = () => onToggle(conversation);
  const accessibilityActions = [
    ...(swipeAction ? [{ name: 'swipe', label: swipeAction.label }] : []),
    { name: 'select', label: t('selection.select') },
  ];

  function handleAccessibilityAction({ nativeEvent }) {
    return nativeEvent.actionName === 'select' ? toggleSelection() : swipeAction?.onPerform();
  }

  return (
    <SwipeAction rowId={id} action={swipeAction}>
      <Touchable
        hasHighlight
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityActions={accessibilityActions}
        style={[styles.row, isSelected && { backgroundColor: colors.accentContainer }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLongPress={toggleSelection}
        onPress={isSelecting ? toggleSelection : () => onOpen(conversation)}
      >
        {isSelected ? <SelectedMark /> : <ConversationAvatar conversation={conversation} />}
        <View style={styles.lines}>
          <View style={styles.line}>
            <UserText size="title" weight="semibold" numberOfLines={1} style={styles.title}>
              {title}
            </UserText>
            {tab !== 'mine' && assigneeId && (
              <AssigneeMark assigneeId={assigneeId} isNameVisible={tab === 'unassigned'} />
            )}
            {isSlaOnFirstLine ? (
              slaPill
            ) : (
              <AppText
                size="caption"
                weight={unread > 0 ? 'medium' : 'regular'}
                color={unread > 0 ? 'accentText' : 'textSecondary'}
              >
                {formatListTime(conversation.lastMessageAt, now)}
              </AppText>
            )}
          </View>
          <View style={styles.line}>
            <View style={styles.preview}>
              <MessagePreview conversation={conversation} />
            </View>
            {status === 'closed' && (
              <StatusPill icon="checkmark" label={conversation.closeTag ?? t('conversation.closed')} maxWidth="50%" />
            )}
            {!isSlaOnFirstLine && slaPill}
            {unread > 0 && (
              <View role="img" aria-label={t('inbox.unreadCount', { count: unread })}>
                <CountBadge count={unread} />
              </View>
            )}
          </View>
        </View>
      </Touchable>
      {hasTakeOverButton && (
        <TakeOverButton name={title} isPending={isTakingOver} onPress={() => onTakeOver(conversation)} />
      )}
    </SwipeAction>
  );
}

export default memo(ConversationRow);

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: 3 },
  line: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  preview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
