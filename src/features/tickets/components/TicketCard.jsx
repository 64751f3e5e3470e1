import { isTicketOverdue } from '@dostika/domain/tickets';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Icon from '../../../components/Icon';
import { joinLabels } from '../../../components/joinLabels';
import StatusPill from '../../../components/StatusPill';
import TicketStatusPill from '../../../components/TicketStatusPill';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { useFormatters } from '../../../i18n/useFormatters';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { useAssigneeName } from '../hooks/useAssigneeName';
import { useDueTimeFormatter } from '../hooks/useDueTimeFormatter';
import { PRIORITY_ICONS } from '../priorityIcons';

function TicketCard({ ticket, now, onOpen }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatShortDuration } = useFormatters();
  const formatDueTime = useDueTimeFormatter(now);
  const { id, number, subject, status, priority, assigneeId, contactName, dueAt } = ticket;
  const assigneeName = useAssigneeName(assigneeId);
  const isOverdue = isTicketOverdue(ticket, now);

  return (
    <Touchable
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }]}
      onPress={() => onOpen(id)}
    >
      <View style={styles.line}>
        <UserText size="label" weight="medium" color="textSecondary" numberOfLines={1} style={styles.wideText}>
          {joinLabels([`#${number}`, contactName])}
        </UserText>
        {priority !== 'normal' && (
          <StatusPill
            icon={PRIORITY_ICONS[priority]}
            label={t(`tickets.priorities.${priority}`)}
            tone={priority === 'urgent' ? 'danger' : 'neutral'}
          />
        )}
        <TicketStatusPill status={status} />
      </View>
      <UserText size="title" weight="semibold" numberOfLines={2}>
        {subject}
      </UserText>
      <View style={styles.line}>
        {assigneeId ? (
          <Avatar id={assigneeId} name={assigneeName} size={20} />
        ) : (
          <Icon name="person-circle-outline" size={20} color="textSecondary" />
        )}
        <UserText size="caption" color="textSecondary" numberOfLines={1} style={styles.wideText}>
          {assigneeName}
        </UserText>
        {dueAt !== null && (
          <AppText
            size="caption"
            weight={isOverdue ? 'medium' : 'regular'}
            color={isOverdue ? 'danger' : 'textSecondary'}
          >
            {isOverdue
              ? t('tickets.overdueBy', { duration: formatShortDuration(now - dueAt) })
              : t('tickets.due', { time: formatDueTime(dueAt) })}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export default memo(TicketCard);

const styles = StyleSheet.create({
  card: {
    gap: 6,
    marginHorizontal: SPACING.lg,
    marginVertical: 5,
    padding: 14,
    borderWidth: 1,
    borderRadius: RADII.lg,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wideText: { flex: 1 },
});
