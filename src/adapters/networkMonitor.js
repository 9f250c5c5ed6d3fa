import NetInfo from '@react-native-community/netinfo';

const FIRST_SERVER_ERROR_STATUS = 500;

/**
 * Reports whether the phone can reach our server. NetInfo's default probe address is one that
 * hospital networks may block.
 *
 * @param {string} apiBaseUrl
 */
export function createNetworkMonitor(apiBaseUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'HEAD',
    // A 5xx is a busy server, not a missing connection.
    reachabilityTest: async (response) =>
      response.ok || response.status >= FIRST_SERVER_ERROR_STATUS,
    useNativeReachability: false,
  });

  return {
    /**
     * @param {(isConnected: boolean) => void} listener An unknown state counts as connected.
     * @returns {() => void} Unsubscribes.
     */
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        listener(isConnected !== false && isInternetReachable !== false);
      }),
  };
}
