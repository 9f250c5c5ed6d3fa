import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from '../networkMonitor';

test('probes our own health endpoint', () => {
  createNetworkMonitor('https://precepta.example.org');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://precepta.example.org/health' }),
  );
});

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports the state %j as connected: %s', (state, expectedIsConnected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementationOnce((handleState) => handleState(state));

  createNetworkMonitor('https://precepta.example.org').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsConnected);
});
