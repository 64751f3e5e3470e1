import { getCallTitle } from '@dostika/domain/calls';

export function getCallerName(t, call) {
  return getCallTitle(call, t('calls.withheldNumber'));
}

/** Returns "2 min 48 s", or an empty string for a call that never connected. */
export function formatCallDuration(t, durationSec) {
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  if (minutes > 0) {
    return t('calls.durationWithMinutes', { minutes, seconds });
  }
  return seconds > 0 ? t('calls.durationInSeconds', { seconds }) : '';
}

export function getCallKindLabel(t, { status, direction }) {
  return t(`calls.kinds.${status === 'missed' ? status : direction}`);
}
