import NetInfo from '@react-native-community/netinfo';

import type { Network } from './types';

export function createNetwork(): Network {
  // The default reachability check polls a third-party host. Sync finds out by calling the API.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetch: (url, init) => fetch(url, init),
    onConnectionChange: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
