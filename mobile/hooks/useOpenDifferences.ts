import { listOpenDifferences } from '@/lib/db/hoursCheckRepository';

import { useLocalQuery } from './useLocalQuery';

export interface OpenDifference {
  period: string;
  employer: string;
  employerKey: string;
  /** loggedHours − declaredHours */
  differenceHours: number;
}

/** Flagged differences that the user has not marked as settled, latest period first. */
export function useOpenDifferences(): OpenDifference[] {
  const { data = [] } = useLocalQuery(['openDifferences'], listOpenDifferences, {
    priority: 'low',
  });
  return data.map((row) => ({ ...row, differenceHours: row.differenceHours ?? 0 }));
}
