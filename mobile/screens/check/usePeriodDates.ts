import { useFormat } from '@/hooks/useFormat';
import { usePeriodBasis } from '@/hooks/useHoursCheck';
import type { PeriodBasis } from '@/lib/api/generated';
import { getPeriodRange } from '@/lib/domain/periods';

/** Returns a function that gives a period's dates, on the user's basis by default. */
export function usePeriodDates() {
  const { formatDateRange } = useFormat();
  const userBasis = usePeriodBasis();
  return (period: string, basis: PeriodBasis = userBasis) => {
    const { startDate, endDate } = getPeriodRange(period, basis);
    return formatDateRange(startDate, endDate);
  };
}
