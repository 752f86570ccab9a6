import { useEffect } from 'react';

import { dispatchEvent } from '@/lib/automaticHours/dispatchEvent';
import { readSiteRegions } from '@/lib/automaticHours/syncRegions';
import { automaticHoursMode, entryReviews } from '@/lib/db/automaticHoursRepository';
import type { Db } from '@/lib/db/database';
import { findRecord } from '@/lib/db/recordRepository';
import type { AutomaticHoursMode } from '@/lib/domain/automaticHoursMode';
import { floorToMinute, type Interval } from '@/lib/domain/geofence/intervals';
import { findPrompt, listQuestions, type Prompt } from '@/lib/domain/geofence/prompts';
import type { EntryRecord } from '@/lib/domain/records';
import {
  acceptPrompt,
  answerQuestion,
  confirmEntries,
  declinePrompt,
  dismissQuestion,
  setAutomaticHoursMode,
} from '@/lib/operations/automaticHours';
import { readGeofenceSnapshot } from '@/lib/operations/geofenceEvents';

import { useAccount } from './useAccount';
import { useEdit } from './useEdit';
import { useLocalQuery } from './useLocalQuery';
import { useClockValue } from './useToday';

export interface ReviewedEntry {
  entry: EntryRecord;
  breaks: Interval[];
}

export function useAutomaticHoursMode(): AutomaticHoursMode {
  return useLocalQuery(['automaticHoursMode'], automaticHoursMode.get).data ?? 'off';
}

export function useAutomaticHoursSettings() {
  return useLocalQuery(['automaticHoursSettings'], async (db) => ({
    mode: await automaticHoursMode.get(db),
    ...(await readSiteRegions(db)),
  }));
}

async function listReviewedEntries(db: Db): Promise<ReviewedEntry[]> {
  const reviewedEntries: ReviewedEntry[] = [];
  for (const { entryId, breaks } of await entryReviews.get(db)) {
    const entry = await findRecord(db, 'entry', entryId);
    if (entry) reviewedEntries.push({ entry, breaks });
  }
  return reviewedEntries;
}

/** The state at `now`. A prompt that is not due yet is omitted. */
async function readAutomaticHours(db: Db, now: Date) {
  const { state, context } = await readGeofenceSnapshot(db, now);
  const prompt = findPrompt(state, context);
  const isShown = (item: Prompt) =>
    item.type === 'arrival' ? item.visit.isOngoing : item.dueMs <= context.nowMs;
  return {
    prompt: prompt && isShown(prompt) ? prompt : null,
    questions: listQuestions(state, context),
    reviewedEntries: await listReviewedEntries(db),
  };
}

/** The prompt, questions and entries to review. Also dispatches a `tick` event every minute. */
export function useAutomaticHoursReview() {
  const account = useAccount();
  const { clock, crashReporter } = account.services;
  const isEnabled = useAutomaticHoursMode() !== 'off';
  const minuteMs = useClockValue((now) => (isEnabled ? floorToMinute(now.getTime()) : 0));

  useEffect(() => {
    if (minuteMs > 0) dispatchEvent(account, { type: 'tick' }).catch(crashReporter.recordError);
  }, [account, crashReporter, minuteMs]);

  const query = useLocalQuery(['automaticHoursReview'], (db) =>
    readAutomaticHours(db, clock.getTime()),
  );
  const { refetch } = query;
  useEffect(() => {
    if (minuteMs > 0) void refetch();
  }, [minuteMs, refetch]);

  return query.data;
}

export function useAutomaticHoursActions() {
  return {
    setMode: useEdit(setAutomaticHoursMode).mutateAsync,
    acceptPrompt: useEdit(acceptPrompt).mutateAsync,
    declinePrompt: useEdit(declinePrompt).mutateAsync,
    answerQuestion: useEdit(answerQuestion).mutateAsync,
    dismissQuestion: useEdit(dismissQuestion).mutateAsync,
    confirmEntries: useEdit(confirmEntries).mutateAsync,
  };
}
