import type { Db } from '@/lib/db/database';
import { listDeclarations } from '@/lib/db/declarationRepository';
import { listEntries } from '@/lib/db/entryRepository';
import { findProfile } from '@/lib/db/profileRepository';
import { getApprenticeProgress } from '@/lib/domain/apprenticeship';
import { getYearRange } from '@/lib/domain/dates';
import { summarizeYear } from '@/lib/domain/yearSummary';

import { useLocalQuery } from './useLocalQuery';

export function useYearSummary(year: number) {
  return useLocalQuery(
    ['yearSummary', year],
    async (db) => summarizeYear(year, await listEntries(db, getYearRange(year))),
    { keepsPreviousData: true },
  );
}

async function readApprenticeship(db: Db) {
  const profile = await findProfile(db);
  if (!profile) return null;
  const declarations = await listDeclarations(db, profile.openingBalancePeriod);
  return { profile, progress: getApprenticeProgress(profile, declarations) };
}

export function useApprenticeship() {
  return useLocalQuery(['apprenticeship'], readApprenticeship);
}
