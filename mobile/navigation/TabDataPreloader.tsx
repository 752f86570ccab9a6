import { usePeriodCheck, useSuggestedPeriod } from '@/hooks/useHoursCheck';
import { useToday } from '@/hooks/useToday';
import { useWeekLog } from '@/hooks/useWeekLog';
import { getWeekRange } from '@/lib/domain/dates';

function PeriodPreloader({ period }: { period: string }) {
  usePeriodCheck(period);
  return null;
}

/**
 * Keeps the first content of Week and Check in the cache, so that each opens in one render.
 * Mounting those tabs at launch instead would block the thread when the user comes to punch.
 */
export function TabDataPreloader() {
  useWeekLog(getWeekRange(useToday()));
  const { data: period } = useSuggestedPeriod();
  return period ? <PeriodPreloader period={period} /> : null;
}
