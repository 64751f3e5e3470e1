import { getSlaLevel } from '@dostika/domain/sla';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import StatusPill from '../../../components/StatusPill';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectSlaTargetMinutes } from '../../../store/workspace/workspaceSelectors';

export default function SlaPill({ slaStartedAt, now }) {
  const { t } = useTranslation();
  const { formatShortDuration } = useFormatters();
  const targetMinutes = useSelector(selectSlaTargetMinutes);
  const duration = formatShortDuration(now - slaStartedAt);

  return (
    <View role="timer" aria-label={t('inbox.waitingFor', { duration })}>
      <StatusPill icon="time-outline" label={duration} tone={getSlaLevel(slaStartedAt, targetMinutes, now)} />
    </View>
  );
}
