import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { NotificationTarget } from '@/lib/notificationRouter';

import { useRuntime } from './useRuntime';

/** Calls `openTarget` once for each screen that a tapped notification asks for. */
export function useNotificationTarget(
  isReady: boolean,
  openTarget: (target: NotificationTarget) => void,
): void {
  const { pendingTarget } = useRuntime().notificationRouter;
  const { target } = useStore(pendingTarget);
  useEffect(() => {
    if (!isReady || !target) return;
    pendingTarget.setState({ target: null });
    openTarget(target);
  }, [isReady, target, pendingTarget, openTarget]);
}
