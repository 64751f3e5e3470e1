import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';

import { reportError } from '../services/reportError';
import { selectIsInForeground } from '../store/device/deviceSlice';
import { useAsyncAction } from './useAsyncAction';
import { usePlatformAdapters } from './usePlatformAdapters';

/** `enableNotifications` asks for the permission, or opens the system settings once the system no longer asks. */
export function useNotificationPermission() {
  const { systemNotifications } = usePlatformAdapters();
  const isInForeground = useSelector(selectIsInForeground);
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    systemNotifications.getPermission().then(setPermission, reportError);
  }, [systemNotifications, isInForeground]);

  const { runAction: enableNotifications } = useAsyncAction(async () => {
    const currentPermission = await systemNotifications.getPermission();
    if (currentPermission.isGranted || currentPermission.canAskAgain) {
      setPermission(await systemNotifications.requestPermission());
    } else {
      await Linking.openSettings();
    }
  });

  return { areNotificationsOff: permission?.isGranted === false, enableNotifications };
}
