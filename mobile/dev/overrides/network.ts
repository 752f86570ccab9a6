import type { Network } from '@/lib/services/types';

import { useDevState } from '../state';

export function assertOnline(): void {
  if (useDevState.getState().isOffline) throw new TypeError('Network request failed');
}

export function overrideNetwork(network: Network): Network {
  return {
    async fetch(url, init) {
      assertOnline();
      return network.fetch(url, init);
    },

    onConnectionChange(listener) {
      let isDeviceConnected = true;
      const notifyListener = () => listener(isDeviceConnected && !useDevState.getState().isOffline);
      const unsubscribeFromDevice = network.onConnectionChange((isConnected) => {
        isDeviceConnected = isConnected;
        notifyListener();
      });
      const unsubscribeFromState = useDevState.subscribe((state, previous) => {
        if (state.isOffline !== previous.isOffline) notifyListener();
      });
      return () => {
        unsubscribeFromDevice();
        unsubscribeFromState();
      };
    },
  };
}
