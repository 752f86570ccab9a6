import type { Db } from '@/lib/db/database';
import { listEntries, listLatestEntries } from '@/lib/db/entryRepository';
import { getThresholdHours } from '@/lib/db/profileRepository';
import { listOpenPunches, listPunchCorrections, type OpenPunch } from '@/lib/db/punchRepository';
import { findRecord } from '@/lib/db/recordRepository';
import { getDayRange, toLocalDate } from '@/lib/domain/dates';
import { findUsualBreakMinutes } from '@/lib/domain/punchProgress';
import type { SiteRecord } from '@/lib/domain/records';
import { sumEntries } from '@/lib/domain/totals';

import { useLocalQuery } from './useLocalQuery';
import { useToday } from './useToday';

const USUAL_BREAK_SAMPLE_SIZE = 20;

export interface RunningPunch {
  punch: OpenPunch;
  /** Null if the site was deleted. */
  site: SiteRecord | null;
  /** The threshold minus the hours already logged that day for the same employer. */
  regularHoursLeft: number;
}

async function describePunch(db: Db, punch: OpenPunch, thresholdHours: number) {
  const site = await findRecord(db, 'site', punch.siteId);
  const dayEntries = await listEntries(db, getDayRange(toLocalDate(new Date(punch.inAt))));
  const { hours } = sumEntries(
    dayEntries.filter((entry) => entry.employerKey === site?.employerKey),
  );
  return { punch, site, regularHoursLeft: Math.max(0, thresholdHours - hours) };
}

async function readPunchState(db: Db, today: string) {
  const thresholdHours = await getThresholdHours(db);
  const runningPunches: RunningPunch[] = [];
  for (const punch of await listOpenPunches(db)) {
    runningPunches.push(await describePunch(db, punch, thresholdHours));
  }
  const latestEntries = await listLatestEntries(db, today, USUAL_BREAK_SAMPLE_SIZE);
  return {
    thresholdHours,
    runningPunches,
    corrections: await listPunchCorrections(db),
    lastDayEntries: latestEntries.filter(({ date }) => date === latestEntries[0]?.date),
    usualBreakMinutes: findUsualBreakMinutes(latestEntries),
  };
}

export type PunchState = Awaited<ReturnType<typeof readPunchState>>;

export function usePunchState() {
  const today = useToday();
  return useLocalQuery(['punchState', today], (db) => readPunchState(db, today), {
    keepsPreviousData: true,
    priority: 'high',
  });
}
