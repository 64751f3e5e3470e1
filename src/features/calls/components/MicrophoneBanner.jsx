import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import Banner from '../../../components/Banner';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { requestMicrophone } from '../../../store/calls/callThunks';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Asks before the first call, because the system cannot ask when a call is answered on the lock screen. */
export default function MicrophoneBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { systemCalls } = usePlatformAdapters();
  const isGranted = useSyncExternalStore(subscribeToAppState, systemCalls.hasMicrophonePermission);
  const request = useAsyncAction(() => dispatch(requestMicrophone()));

  return (
    !isGranted && (
      <Banner
        tone="warning"
        icon="mic-off-outline"
        message={t('calls.microphoneNeeded')}
        action={{ label: t('calls.allowMicrophone'), onPress: request.runAction }}
      />
    )
  );
}
