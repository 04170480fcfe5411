import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test("turns off NetInfo's requests to a reachability server", () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ type: 'wifi', isInternetReachable: false }, 'wifi'],
  [{ type: 'unknown', isConnected: null }, 'other'],
  [{ type: 'vpn' }, 'other'],
  [{ type: 'none' }, 'none'],
])('reports %j as %s', async (state, expectedType) => {
  NetInfo.fetch.mockResolvedValueOnce(state);

  expect(await createNetworkMonitor().getNetworkType()).toBe(expectedType);
});
