import { listDisputedDates, takeQueuedDates } from '../db/splitQueueRepository';
import type { Edit } from '../operations/edit';
import { splitDays } from '../operations/splitDays';
import type { SyncContext } from './types';

const DATES_PER_TRANSACTION = 400;

async function splitNextDates(edit: Edit): Promise<boolean> {
  const dates = await takeQueuedDates(edit.db, DATES_PER_TRANSACTION);
  if (dates.length === 0) return false;
  // While phones hold different versions of a day, each would keep undoing the other's split.
  const disputedDates = new Set(await listDisputedDates(edit.db));
  await splitDays(
    edit,
    dates.filter((date) => !disputedDates.has(date)),
  );
  return true;
}

/** Entries logged on two phones only meet here, so their day's overtime is split again. */
export async function splitSyncedDays(context: SyncContext): Promise<void> {
  let hasMoreDates = true;
  while (hasMoreDates) hasMoreDates = await context.runOperation(splitNextDates);
}
