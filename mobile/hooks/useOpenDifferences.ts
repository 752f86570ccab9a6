export interface OpenDifference {
  period: string;
  employer: string;
  employerKey: string;
  /** loggedHours − declaredHours */
  differenceHours: number;
}

/** Flagged differences that the user has not marked as settled, latest period first. */
export function useOpenDifferences(): OpenDifference[] {
  return [];
}
