import type { ProfileFields } from '../api/generated';
import { findProfile } from '../db/profileRepository';
import { listSites } from '../db/siteRepository';
import { getHomePosition, getOneWayKm } from '../domain/distance';
import { type Edit, saveRecord, writeContent } from './edit';

/** Changes the given fields. When home moves, each site's estimated km follows. */
export async function updateProfile(edit: Edit, fields: ProfileFields): Promise<void> {
  const previous = await findProfile(edit.db);
  if (!previous) throw new Error('the profile has not been pulled yet');
  const givenFields = Object.entries(fields).filter(([, value]) => value !== undefined);
  const profile = { ...previous, ...Object.fromEntries(givenFields) };
  await writeContent(edit, 'profile', edit.userId, profile);

  if (profile.homeLat === previous.homeLat && profile.homeLng === previous.homeLng) return;
  for (const site of await listSites(edit.db)) {
    const oneWayKm = getOneWayKm(site, getHomePosition(profile));
    if (oneWayKm !== site.oneWayKm) await saveRecord(edit, 'site', { ...site, oneWayKm });
  }
}
