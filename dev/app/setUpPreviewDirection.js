import { getLocales } from 'expo-localization';
import { I18nManager, Platform } from 'react-native';

const FORCED_DIRECTION_KEY = 'previewDirection';

// react-native-web's I18nManager is a stub. As on a phone, libraries read `isRTL` when they load, so the entry imports
// this module before them, and a forced direction applies from the next start.
if (Platform.OS === 'web') {
  const direction = localStorage.getItem(FORCED_DIRECTION_KEY) ?? getLocales()[0].textDirection ?? 'ltr';
  I18nManager.isRTL = direction === 'rtl';
  I18nManager.forceRTL = (isRtl) => localStorage.setItem(FORCED_DIRECTION_KEY, isRtl ? 'rtl' : 'ltr');
  // A Modal renders into the body, outside PreviewFrame.
  document.body.dir = direction;
}
