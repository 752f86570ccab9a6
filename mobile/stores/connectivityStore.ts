import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Network } from '@/lib/services/types';

export interface Connectivity {
  isConnected: boolean;
  /** False after a request got no answer from the server, as on Wi-Fi without internet. */
  isServerReachable: boolean;
}

export type ConnectivityStore = StoreApi<Connectivity>;

export function selectIsOnline({ isConnected, isServerReachable }: Connectivity): boolean {
  return isConnected && isServerReachable;
}

export function createConnectivityStore(network: Network): ConnectivityStore {
  const store = createStore<Connectivity>(() => ({ isConnected: true, isServerReachable: true }));
  network.onConnectionChange((isConnected) => store.setState({ isConnected }));
  return store;
}
