import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './createConnectivity';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as online %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribeToConnectivity(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test("turns off NetInfo's requests to a third-party host", () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
