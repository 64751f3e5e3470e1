import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

const RELOADED_DIRECTION_KEY = 'reloadedLayoutDirection';

export function createLayoutDirection(keyValueStorage) {
  return {
    /** React Native reads the direction at start, so a change reloads the app. */
    async applyDirection(direction) {
      const isRtl = direction === 'rtl';
      I18nManager.allowRTL(isRtl);
      I18nManager.forceRTL(isRtl);
      if (I18nManager.isRTL === isRtl) {
        await keyValueStorage.removeItem(RELOADED_DIRECTION_KEY);
        return;
      }
      // A host that ignores forceRTL would otherwise reload forever.
      if ((await keyValueStorage.getItem(RELOADED_DIRECTION_KEY)) !== direction) {
        await keyValueStorage.setItem(RELOADED_DIRECTION_KEY, direction);
        await reloadAppAsync(`The layout direction changed to ${direction}`);
      }
    },
  };
}
