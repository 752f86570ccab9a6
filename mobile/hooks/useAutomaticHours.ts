import { automaticHoursMode } from '@/lib/db/automaticHoursRepository';
import type { AutomaticHoursMode } from '@/lib/domain/automaticHoursMode';

import { useLocalQuery } from './useLocalQuery';

export function useAutomaticHoursMode(): AutomaticHoursMode {
  return useLocalQuery(['automaticHoursMode'], automaticHoursMode.get).data ?? 'off';
}
