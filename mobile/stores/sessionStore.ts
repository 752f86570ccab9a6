import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '@/lib/session/account';

export interface SessionState {
  isLoaded: boolean;
  /** Set when the stored session or its database could not be opened. */
  loadError: unknown;
  account: Account | null;
  /** The server refused the token. The account stays usable and syncs after a new code. */
  needsReauthentication: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    isLoaded: false,
    loadError: null,
    account: null,
    needsReauthentication: false,
  }));
}
