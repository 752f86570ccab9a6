import { getRegionName, getTradeName } from '@/constants/catalog';
import { useProfile } from '@/hooks/useProfile';
import { useLocale } from '@/i18n/useLocale';

const MAXIMUM_NAMED_REGIONS = 2;

/** The trade and regions that offers are matched on, as in "Carpenter · Estrie, Outaouais +2". */
export function useSearchSummary(): string | undefined {
  const locale = useLocale();
  const { trade, regions = [] } = useProfile() ?? {};
  if (!trade) return undefined;
  const regionNames = regions.slice(0, MAXIMUM_NAMED_REGIONS).map(getRegionName).join(', ');
  const otherCount = regions.length - MAXIMUM_NAMED_REGIONS;
  const regionText = otherCount > 0 ? `${regionNames} +${otherCount}` : regionNames;
  return [getTradeName(trade, locale), regionText].filter(Boolean).join(' · ');
}
