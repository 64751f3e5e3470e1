import { AppState } from 'react-native';

import { connectivityChanged, foregroundChanged } from './deviceSlice';

/** Returns the function that stops watching. */
export function watchDevice() {
  return (dispatch, getState, { connectivity }) => {
    const unsubscribe = connectivity.subscribeToConnectivity((isOnline) => dispatch(connectivityChanged(isOnline)));
    const subscription = AppState.addEventListener('change', (appState) =>
      dispatch(foregroundChanged(appState !== 'background')),
    );
    return () => {
      unsubscribe();
      subscription.remove();
    };
  };
}
