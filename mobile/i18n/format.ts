import type { DistanceUnit, Locale } from '@/lib/api/generated';

import { createDateFormatter } from './formatDates';
import { createNumberFormatter } from './formatNumbers';

export function createFormatter(locale: Locale, distanceUnit: DistanceUnit) {
  return { ...createNumberFormatter(locale, distanceUnit), ...createDateFormatter(locale) };
}

export type Formatter = ReturnType<typeof createFormatter>;
