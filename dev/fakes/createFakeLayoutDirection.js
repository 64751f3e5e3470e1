import { createListenerSet } from './createListenerSet.js';

export function createFakeLayoutDirection() {
  const { addListener, notifyListeners } = createListenerSet();
  let currentDirection = 'ltr';

  return {
    async applyDirection(direction) {
      currentDirection = direction;
      notifyListeners();
    },
    controls: { getDirection: () => currentDirection, subscribeToDirection: addListener },
  };
}
