import { takeQueuedDates } from '../db/splitQueueRepository';
import type { Edit } from '../operations/edit';
import { splitDays } from '../operations/splitDays';
import type { SyncContext } from './types';

const DATES_PER_TRANSACTION = 400;

async function splitNextDates(edit: Edit): Promise<boolean> {
  const dates = await takeQueuedDates(edit.db, DATES_PER_TRANSACTION);
  if (dates.length === 0) return false;
  await splitDays(edit, dates);
  return true;
}

/** Entries logged on two phones only meet here, so their day's overtime is split again. */
export async function splitSyncedDays(context: SyncContext): Promise<void> {
  let hasMoreDates = true;
  while (hasMoreDates) hasMoreDates = await context.runOperation(splitNextDates);
}
