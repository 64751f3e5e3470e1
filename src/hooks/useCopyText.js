import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from './useAsyncAction';
import { useToast } from './useToast';

/** Returns a function that copies a text and confirms it. */
export function useCopyText() {
  const { t } = useTranslation();
  const showToast = useToast();

  const { runAction } = useAsyncAction(async (text) => {
    await setStringAsync(text);
    showToast(t('common.copied'));
  });
  return runAction;
}
