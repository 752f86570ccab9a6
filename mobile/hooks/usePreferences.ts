import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export function usePreferences() {
  return useStore(useRuntime().preferences.store);
}
