import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useRefreshOnReturn } from '../../../hooks/useRefreshOnReturn';
import { useRequest } from '../../../hooks/useRequest';
import { selectIsInForeground } from '../../../store/device/deviceSlice';

/** A useRequest that repeats every `intervalMs` while its screen is visible. */
export function usePolledRequest(createRequest, input, intervalMs) {
  const request = useRequest(createRequest, input);
  const isFocused = useIsFocused();
  const isInForeground = useSelector(selectIsInForeground);
  const { retryLoad } = request;
  useRefreshOnReturn(retryLoad);

  useEffect(() => {
    if (!isFocused || !isInForeground) {
      return undefined;
    }
    const timer = setInterval(retryLoad, intervalMs);
    return () => clearInterval(timer);
  }, [isFocused, isInForeground, retryLoad, intervalMs]);

  return request;
}
