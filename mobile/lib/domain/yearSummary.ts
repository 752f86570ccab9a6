import type { Entry, Sector } from '@/lib/api/generated';

import { getEntryHours, sumEntries } from './totals';

/** One-way distances past which the general rule pays a daily allowance (2025–2029 agreements). */
const TRAVEL_THRESHOLDS_KM = [65, 90, 120];
const TRAVEL_SECTORS: Sector[] = ['industrial', 'institutional', 'commercial'];

/** Sums by key, largest first. Keys whose sum is 0 are left out. */
function rankTotals<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
  getValue: (item: Item) => number,
): { key: Key; value: number }[] {
  const totals = new Map<Key, number>();
  for (const item of items) {
    totals.set(getKey(item), (totals.get(getKey(item)) ?? 0) + getValue(item));
  }
  return [...totals]
    .map(([key, value]) => ({ key, value }))
    .filter(({ value }) => value > 0)
    .sort((a, b) => b.value - a.value);
}

function countDays(entries: readonly Entry[]): number {
  return new Set(entries.map(({ date }) => date)).size;
}

/** A date counts once, in the band of its farthest site in a sector that the rule covers. */
export function countTravelDays(entries: readonly Entry[]) {
  const coveredEntries = entries.filter(({ sector }) => TRAVEL_SECTORS.includes(sector));
  const countDaysOver = (km: number) =>
    countDays(coveredEntries.filter(({ oneWayKm = 0 }) => oneWayKm > km));
  return {
    bands: TRAVEL_THRESHOLDS_KM.map((overKm, index) => {
      const upToKm = TRAVEL_THRESHOLDS_KM[index + 1];
      const dayCount = countDaysOver(overKm) - countDaysOver(upToKm ?? Infinity);
      return { overKm, upToKm, dayCount };
    }),
    unknownDistanceDayCount: countDays(
      coveredEntries.filter(({ oneWayKm }) => oneWayKm === undefined),
    ),
  };
}

/** `entries` are those of the calendar year, in date order. An employer has its latest spelling. */
export function summarizeYear(year: number, entries: readonly Entry[]) {
  const employerNames = new Map(entries.map((entry) => [entry.employerKey, entry.employer]));
  const expenses = entries.flatMap((entry) => entry.expenses);
  return {
    year,
    totals: sumEntries(entries),
    dayCount: countDays(entries),
    months: Array.from({ length: 12 }, (_, index) => {
      const month = `${year}-${String(index + 1).padStart(2, '0')}`;
      return { month, ...sumEntries(entries.filter(({ date }) => date.startsWith(month))) };
    }),
    hoursBySector: rankTotals(entries, ({ sector }) => sector, getEntryHours),
    hoursByEmployer: rankTotals(entries, ({ employerKey }) => employerKey, getEntryHours).map(
      (row) => ({ ...row, employer: employerNames.get(row.key) ?? row.key }),
    ),
    centsByCategory: rankTotals(
      expenses,
      ({ category }) => category,
      ({ amountCents }) => amountCents,
    ),
    travel: countTravelDays(entries),
  };
}

export type YearSummary = ReturnType<typeof summarizeYear>;
