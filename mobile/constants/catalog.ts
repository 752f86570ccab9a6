import type { Locale } from '@/lib/api/generated';

// The server embeds the same files, so the ids that it matches offers on cannot drift.
import regions from '../../server/internal/catalog/regions.json';
import trades from '../../server/internal/catalog/trades.json';

export const TRADES = trades;
export const REGIONS = regions;

export function getTradeName(tradeId: string, locale: Locale): string {
  return TRADES.find((trade) => trade.id === tradeId)?.[locale] ?? tradeId;
}

export function getRegionName(regionId: string): string {
  return REGIONS.find((region) => region.id === regionId)?.name ?? regionId;
}
