import { defineLocalValue } from '../db/localValueRepository';

export const syncCursor = defineLocalValue('sync.cursor', 0);
export const databaseEpoch = defineLocalValue<string | null>('sync.databaseEpoch', null);
export const hasCompletedFirstPull = defineLocalValue('sync.hasCompletedFirstPull', false);
/** True from the detection of a restore until the restored server's records are all pulled. */
export const isRecoveringFromRestore = defineLocalValue('sync.isRecoveringFromRestore', false);
/** When the last complete sync ended, in epoch milliseconds. */
export const lastSyncedAt = defineLocalValue<number | null>('sync.lastSyncedAt', null);
