import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export function useSession() {
  return useStore(useRuntime().session.store);
}
