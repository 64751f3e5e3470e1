import { createListenerSet } from './createListenerSet.js';

export function createFakeConnectivity(isInitiallyOnline = true) {
  const { addListener, notifyListeners } = createListenerSet();
  let isOnline = isInitiallyOnline;

  return {
    subscribeToConnectivity(listener) {
      listener(isOnline);
      return addListener(listener);
    },
    controls: {
      setOnline(value) {
        isOnline = value;
        notifyListeners(value);
      },
    },
  };
}
