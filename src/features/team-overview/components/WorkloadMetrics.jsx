import { isAvailableUser } from '@dostika/domain/conversationRules';
import { getSlaLevel } from '@dostika/domain/sla';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { DEFAULT_INBOX_FILTERS, inboxViewChanged } from '../../../store/inbox/inboxSlice';
import { selectActiveUsers, selectSlaTargetMinutes } from '../../../store/workspace/workspaceSelectors';
import { NO_VALUE } from '../chartValues';
import MetricGrid from './MetricGrid';

export default function WorkloadMetrics({ workload }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const now = useNow();
  const { formatNumber, formatShortDuration } = useFormatters();
  const targetMinutes = useSelector(selectSlaTargetMinutes);
  const users = useSelector(selectActiveUsers);
  const { queueCount, longestWait, assignedCount } = workload;

  function openQueue() {
    dispatch(inboxViewChanged({ ...DEFAULT_INBOX_FILTERS, tab: 'unassigned', sort: 'longestWaiting' }));
    navigation.popTo('MainTabs', { screen: 'Inbox' });
  }

  const waitMetric = longestWait && {
    value: formatShortDuration(now - longestWait.startedAt),
    tone: getSlaLevel(longestWait.startedAt, targetMinutes, now),
    onPress: () => navigation.navigate('Conversation', { conversationId: longestWait.conversationId }),
  };
  return (
    <MetricGrid
      metrics={[
        { label: t('teamOverview.queue'), value: formatNumber(queueCount), onPress: openQueue },
        { label: t('teamOverview.longestWait'), value: NO_VALUE, ...waitMetric },
        { label: t('teamOverview.assigned'), value: formatNumber(assignedCount) },
        { label: t('teamOverview.availableMembers'), value: formatNumber(users.filter(isAvailableUser).length) },
      ]}
    />
  );
}
