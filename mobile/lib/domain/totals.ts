import type { Entry } from '@/lib/api/generated';

export interface Totals {
  hours: number;
  regularHours: number;
  overtimeHours: number;
  km: number;
  expenseCents: number;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // Adding 0 turns −0 into 0.
  return Math.round(value * scale) / scale + 0;
}

/** Quarters are exact in floating point, so their sums and differences never drift. */
export function roundToQuarter(hours: number): number {
  return Math.round(hours * 4) / 4;
}

export function getEntryHours(entry: Pick<Entry, 'regularHours' | 'overtimeHours'>): number {
  return entry.regularHours + entry.overtimeHours;
}

/** Adds the entries' already rounded hours. */
export function sumEntries(entries: readonly Entry[]): Totals {
  return {
    hours: sumBy(entries, getEntryHours),
    regularHours: sumBy(entries, (entry) => entry.regularHours),
    overtimeHours: sumBy(entries, (entry) => entry.overtimeHours),
    km: roundTo(
      sumBy(entries, (entry) => entry.km),
      2,
    ),
    expenseCents: sumBy(entries, (entry) => sumBy(entry.expenses, (item) => item.amountCents)),
  };
}

/** The item whose key is the most frequent, the first listed on a tie. */
export function findMostFrequent<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
): Item | undefined {
  const countUses = (item: Item) => items.filter((other) => getKey(other) === getKey(item)).length;
  return [...items].sort((a, b) => countUses(b) - countUses(a))[0];
}
