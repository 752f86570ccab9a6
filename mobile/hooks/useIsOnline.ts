import { useStore } from 'zustand';

import { selectIsOnline } from '@/stores/connectivityStore';

import { useRuntime } from './useRuntime';

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivity, selectIsOnline);
}
