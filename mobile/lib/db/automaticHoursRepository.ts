import type { AutomaticHoursMode } from '../domain/automaticHoursMode';
import { defineLocalValue } from './localValueRepository';

/** Not synced, because consent to background location is given on each phone. */
export const automaticHoursMode = defineLocalValue<AutomaticHoursMode>(
  'automaticHours.mode',
  'off',
);
