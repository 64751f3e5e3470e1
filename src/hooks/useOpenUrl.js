import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from './useToast';

/** Returns `openUrl(url, failureText?)`, which shows a toast when no app handles the URL. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const showToast = useToast();

  return useCallback(
    (url, failureText = t('common.linkFailed')) =>
      Linking.openURL(url).catch(() => showToast(failureText, { isError: true })),
    [t, showToast],
  );
}
