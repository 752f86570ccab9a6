import type { Punch } from '../api/generated';
import { defineLocalValue } from '../db/localValueRepository';
import { syncValues } from '../db/schema';

export const syncCursor = defineLocalValue('cursor', 0, syncValues);
export const databaseEpoch = defineLocalValue<string | null>('databaseEpoch', null, syncValues);
export const hasCompletedFirstPull = defineLocalValue('hasCompletedFirstPull', false, syncValues);
/** True from the detection of a restore until the restored server's records are all pulled. */
export const isRecoveringFromRestore = defineLocalValue(
  'isRecoveringFromRestore',
  false,
  syncValues,
);
/** When the last complete sync ended, in epoch milliseconds. */
export const lastSyncedAt = defineLocalValue<number | null>('lastSyncedAt', null, syncValues);

export interface OverwrittenPunch {
  id: string;
  local: Punch;
  remote: Punch;
}

/** Punches whose pulled version lacked a position or break that this phone held. */
export const overwrittenPunches = defineLocalValue<OverwrittenPunch[]>(
  'overwrittenPunches',
  [],
  syncValues,
);
