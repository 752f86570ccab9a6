import type { EmployerComparison } from '@/lib/api/generated';

import { roundTo, sumBy } from './totals';

const FLAG_THRESHOLD_HOURS = 0.25;

export interface EmployerHours {
  employer: string;
  employerKey: string;
  hours: number;
}

export type ComparisonStatus = 'noFigure' | 'matches' | 'notDeclared' | 'missing' | 'excess';

/** One row per employer in either list, by employerKey. Each list has one item per employer. */
export function compareHours(
  logged: EmployerHours[],
  declared: EmployerHours[],
): EmployerComparison[] {
  const namesByKey = new Map(
    [...declared, ...logged].map((row) => [row.employerKey, row.employer]),
  );
  const loggedByKey = new Map(logged.map((row) => [row.employerKey, row.hours]));
  const declaredByKey = new Map(declared.map((row) => [row.employerKey, row.hours]));
  return [...namesByKey]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([employerKey, employer]) => {
      const loggedHours = loggedByKey.get(employerKey) ?? 0;
      const declaredHours = declaredByKey.get(employerKey) ?? null;
      const differenceHours =
        declaredHours === null ? null : roundTo(loggedHours - declaredHours, 2);
      return { employer, employerKey, loggedHours, declaredHours, differenceHours };
    });
}

export function getComparisonStatus(row: EmployerComparison): ComparisonStatus {
  if (row.differenceHours === null) return 'noFigure';
  if (Math.abs(row.differenceHours) < FLAG_THRESHOLD_HOURS) return 'matches';
  if (row.declaredHours === 0) return 'notDeclared';
  return row.differenceHours > 0 ? 'missing' : 'excess';
}

/** Hours that one employer over-declared never offset another's missing hours. */
export function sumMissingHours(rows: EmployerComparison[]): number {
  const getMissingHours = ({ differenceHours }: EmployerComparison) =>
    differenceHours !== null && differenceHours >= FLAG_THRESHOLD_HOURS ? differenceHours : 0;
  return roundTo(sumBy(rows, getMissingHours), 2);
}
