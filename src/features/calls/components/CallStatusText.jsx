import moment from 'moment';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import { joinLabels } from '../../../components/joinLabels';
import { useNow } from '../../../hooks/useNow';

const TICK_INTERVAL_MS = 500;
const HOUR_MS = 60 * 60 * 1000;

function formatTimer(elapsedMs) {
  return moment.utc(Math.max(0, elapsedMs)).format(elapsedMs < HOUR_MS ? 'mm:ss' : 'H:mm:ss');
}

/** The phase of a call, or its timer once the audio is connected. */
export default function CallStatusText({ call, ...textProps }) {
  const { t } = useTranslation();
  const now = useNow(TICK_INTERVAL_MS);

  if (call.phase !== 'connected' || call.isTransferPending) {
    return (
      <AppText aria-live="polite" {...textProps}>
        {call.isTransferPending ? t('callTransfer.pending') : t(`calls.phases.${call.phase}`)}
      </AppText>
    );
  }
  return (
    <AppText role="timer" {...textProps}>
      {joinLabels([call.isHeld && t('calls.onHold'), formatTimer(now - call.connectedAt)])}
    </AppText>
  );
}
