import type { Profile } from '../api/generated';
import { DEFAULT_THRESHOLD_HOURS } from '../domain/limits';
import type { Db } from './database';
import { profiles } from './schema';

/** Null until the first sync has pulled the profile. */
export async function findProfile(db: Db): Promise<Profile | null> {
  const [row] = await db.select().from(profiles);
  return row?.content ?? null;
}

export async function getThresholdHours(db: Db): Promise<number> {
  return (await findProfile(db))?.overtimeThresholdHours ?? DEFAULT_THRESHOLD_HOURS;
}
