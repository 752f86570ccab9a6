import type { Position, Site } from '../api/generated';
import { listEmployerEntries } from '../db/entryRepository';
import { findProfile } from '../db/profileRepository';
import { findRecord } from '../db/recordRepository';
import { toLocalDate } from '../domain/dates';
import { getHomePosition, getOneWayKm } from '../domain/distance';
import { getEmployerKey } from '../domain/employers';
import type { SiteRecord, WithId } from '../domain/records';
import { addFormerEmployer } from '../domain/siteEmployers';
import { deleteRecord, type Edit, saveRecord } from './edit';
import { renameEmployer } from './employers';
import { splitDays } from './splitDays';

export type SiteInput = WithId<Omit<Site, 'employerKey' | 'formerEmployers' | 'updatedAt'>>;

/** The user's answer when a site's employer is edited. */
export type EmployerChange = 'newEmployer' | 'nameFix';

async function startNewEmployer(edit: Edit, site: SiteRecord, employer: string) {
  const today = toLocalDate(edit.now);
  await saveRecord(edit, 'site', { ...site, formerEmployers: addFormerEmployer(site, today) });
  const entries = (await listEmployerEntries(edit.db, site.employerKey)).filter(
    (entry) => entry.siteId === site.id && entry.date >= today,
  );
  const employerKey = getEmployerKey(employer);
  for (const entry of entries) await saveRecord(edit, 'entry', { ...entry, employer, employerKey });
  await splitDays(
    edit,
    entries.map(({ date }) => date),
  );
}

/** Saves a site with its one-way km recalculated, unless that is an odometer value. */
export async function saveSite(
  edit: Edit,
  input: SiteInput,
  employerChange: EmployerChange = 'newEmployer',
): Promise<void> {
  const stored = await findRecord(edit.db, 'site', input.id);
  if (stored && stored.employer !== input.employer) {
    if (employerChange === 'nameFix')
      await renameEmployer(edit, stored.employerKey, input.employer);
    else await startNewEmployer(edit, stored, input.employer);
  }
  const profile = await findProfile(edit.db);
  await saveRecord(edit, 'site', {
    ...input,
    employerKey: getEmployerKey(input.employer),
    // Read again, since a change of employer has just updated them.
    formerEmployers: (await findRecord(edit.db, 'site', input.id))?.formerEmployers,
    oneWayKm: getOneWayKm(input, profile && getHomePosition(profile)),
  });
}

export async function moveSitePin(edit: Edit, siteId: string, { lat, lng }: Position) {
  const site = await findRecord(edit.db, 'site', siteId);
  if (site) await saveSite(edit, { ...site, lat, lng, positionPrecision: 'exact' });
}

/** The site's entries stay, with their own copy of its name. */
export function deleteSite(edit: Edit, siteId: string): Promise<void> {
  return deleteRecord(edit, 'site', siteId);
}
