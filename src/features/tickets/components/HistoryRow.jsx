import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useUserNameLookup } from '../../../hooks/useUserNameLookup';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme/metrics';
import { useDueTimeFormatter } from '../hooks/useDueTimeFormatter';

export default function HistoryRow({ entry: { authorId, change, at }, now }) {
  const { t } = useTranslation();
  const { formatListTime } = useFormatters();
  const formatDueTime = useDueTimeFormatter(now);
  const getUserName = useUserNameLookup();
  const { field, to } = change;

  const valueFormatters = {
    status: (status) => t(`tickets.statuses.${status}`),
    priority: (priority) => t(`tickets.priorities.${priority}`),
    assigneeId: getUserName,
    dueAt: formatDueTime,
    contactId: () => change.contactName,
  };
  const actor = getUserName(authorId);
  const text =
    to === null
      ? t(`tickets.removals.${field}`, { actor })
      : t(`tickets.changes.${field}`, { actor, value: valueFormatters[field]?.(to) });

  return (
    <View accessible style={styles.row}>
      <Icon name="git-commit-outline" size={16} color="textSecondary" />
      <AppText size="label" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
      <AppText size="caption" color="textSecondary">
        {formatListTime(at, now)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingStart: SPACING.xl,
    paddingEnd: SPACING.lg,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
