import { useSyncExternalStore } from 'react';

import { toLocalDate } from '@/lib/domain/dates';

import { useServices } from './useRuntime';

// Polling covers midnight, a return to the foreground and a change of clock or time zone alike.
function subscribeToSeconds(listener: () => void) {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** Reads the clock every second, and renders again only when the selected value changes. */
export function useClockValue<Value extends string | number | boolean>(
  select: (now: Date) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToSeconds, () => select(clock.getTime()));
}

export function useToday(): string {
  return useClockValue(toLocalDate);
}
