import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // NetInfo's reachability test polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToConnectivity(listener) {
      // `isConnected` is null while it is unknown; a request is then worth trying.
      return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
  };
}
