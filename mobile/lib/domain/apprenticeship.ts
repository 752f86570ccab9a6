import { z } from 'zod';

import type { DeclaredHours, ProfileFields } from '@/lib/api/generated';

import { createDecimalSchema } from './fieldSchemas';
import { roundTo, sumBy } from './totals';

/** Regulation R-20, r. 8. */
export const APPRENTICE_PERIOD_HOURS = 2000;
export const MAXIMUM_APPRENTICE_PERIOD_COUNT = 10;

/** Null for a worker who is not an apprentice. The balance includes `openingBalancePeriod`. */
export function getApprenticeProgress(
  { apprenticePeriodCount = 0, openingBalanceHours = 0, openingBalancePeriod = '' }: ProfileFields,
  declarations: readonly Pick<DeclaredHours, 'period' | 'hours'>[],
) {
  if (apprenticePeriodCount === 0) return null;
  const laterDeclarations = declarations.filter(({ period }) => period > openingBalancePeriod);
  const declaredHours = roundTo(
    sumBy(laterDeclarations, ({ hours }) => hours),
    2,
  );
  const totalHours = roundTo(openingBalanceHours + declaredHours, 2);
  const periodNumber = Math.min(
    Math.floor(totalHours / APPRENTICE_PERIOD_HOURS) + 1,
    apprenticePeriodCount,
  );
  const remainingHours = roundTo(
    Math.max(0, periodNumber * APPRENTICE_PERIOD_HOURS - totalHours),
    2,
  );
  return {
    periodCount: apprenticePeriodCount,
    periodNumber,
    openingBalanceHours,
    declaredHours,
    periodHours: roundTo(APPRENTICE_PERIOD_HOURS - remainingHours, 2),
    /** Until the end of the current period. 0 only once the last period is complete. */
    remainingHours,
  };
}

export type ApprenticeProgress = NonNullable<ReturnType<typeof getApprenticeProgress>>;

export const apprenticeFormSchema = z.object({
  apprenticePeriodCount: z.number(),
  openingBalanceHours: z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(createDecimalSchema(MAXIMUM_APPRENTICE_PERIOD_COUNT * APPRENTICE_PERIOD_HOURS)),
  openingBalancePeriod: z.string(),
});
