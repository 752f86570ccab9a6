import { useState } from 'react';

import type { PeriodBasis } from '@/lib/api/generated';
import type { Db } from '@/lib/db/database';
import { listEmployerAliases } from '@/lib/db/employerRepository';
import { listLoggedEntries, sumHoursByEmployer } from '@/lib/db/entryRepository';
import {
  findPendingBasisQuestion,
  getPeriodBasis,
  listComparisons,
} from '@/lib/db/hoursCheckRepository';
import { chooseInitialPeriod, listHistoryPeriods } from '@/lib/domain/hoursCheck';
import { DEFAULT_PERIOD_BASIS, getPeriodOfDate, getPeriodRange } from '@/lib/domain/periods';
import { sumBy } from '@/lib/domain/totals';
import { addEmployerAlias, removeEmployerAlias } from '@/lib/operations/employerAliases';
import { enterDeclaredHours, settleDifference } from '@/lib/operations/hoursCheck';

import { useEdit } from './useEdit';
import { useLocalQuery } from './useLocalQuery';
import { useProfile } from './useProfile';
import { useToday } from './useToday';

export type PeriodCheck = Awaited<ReturnType<typeof readPeriodCheck>>;

async function readPeriodCheck(db: Db, period: string) {
  const basis = await getPeriodBasis(db);
  return {
    period,
    basis,
    comparisons: await listComparisons(db, [period], basis),
    entries: await listLoggedEntries(db, getPeriodRange(period, basis)),
    basisQuestion: await findPendingBasisQuestion(db, [period]),
  };
}

async function readSuggestedPeriod(db: Db, today: string): Promise<string> {
  const basis = await getPeriodBasis(db);
  const currentPeriod = getPeriodOfDate(today, basis);
  const periods = listHistoryPeriods(currentPeriod, currentPeriod);
  return chooseInitialPeriod(await listComparisons(db, periods, basis), currentPeriod, today);
}

export function usePeriodBasis(): PeriodBasis {
  return useProfile()?.periodBasis ?? DEFAULT_PERIOD_BASIS;
}

export function useCurrentPeriod(): string {
  return getPeriodOfDate(useToday(), usePeriodBasis());
}

export function useSuggestedPeriod() {
  const today = useToday();
  return useLocalQuery(['suggestedPeriod', today], (db) => readSuggestedPeriod(db, today));
}

/** The suggested period at mount, so that saving a figure never changes the period on screen. */
export function useInitialPeriod() {
  const { data, error, isStale, refetch } = useSuggestedPeriod();
  const [period, setPeriod] = useState<string>();
  if (!period && data && !isStale) setPeriod(data);
  return { data: period, error, refetch };
}

export function usePeriodCheck(period: string) {
  return useLocalQuery(['periodCheck', period], (db) => readPeriodCheck(db, period), {
    keepsPreviousData: true,
  });
}

export function useEmployerHistory(employerKey: string, periods: string[]) {
  return useLocalQuery(
    ['employerHistory', employerKey, periods],
    async (db) => {
      const comparisons = await listComparisons(db, periods, await getPeriodBasis(db));
      return comparisons.filter((row) => row.employerKey === employerKey);
    },
    { keepsPreviousData: true },
  );
}

export function useLoggedHoursByBasis(period: string) {
  return useLocalQuery(['loggedHoursByBasis', period], async (db) => {
    const sumHours = async (basis: PeriodBasis) =>
      sumBy(await sumHoursByEmployer(db, getPeriodRange(period, basis)), (row) => row.hours);
    return { regulator: await sumHours('regulator'), calendar: await sumHours('calendar') };
  });
}

export function useEmployerAliases() {
  return useLocalQuery(['employerAliases'], listEmployerAliases);
}

export function useEnterDeclaredHours() {
  return useEdit(enterDeclaredHours);
}

export function useSettleDifference() {
  return useEdit(settleDifference);
}

export function useAddEmployerAlias() {
  return useEdit(addEmployerAlias);
}

export function useRemoveEmployerAlias() {
  return useEdit(removeEmployerAlias);
}
