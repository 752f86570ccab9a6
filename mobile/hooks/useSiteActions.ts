import { findProfile } from '@/lib/db/profileRepository';
import { findRecord } from '@/lib/db/recordRepository';
import { deleteSite, type EmployerChange, saveSite, type SiteInput } from '@/lib/operations/sites';

import { useAccount } from './useAccount';
import { useLocalSnapshot } from './useLocalQuery';

/** `site` is null for a site that does not exist yet. */
export function useSiteSnapshot(siteId: string) {
  return useLocalSnapshot(['site', siteId], async (db) => ({
    site: await findRecord(db, 'site', siteId),
    profile: await findProfile(db),
  }));
}

export function useSiteActions(siteId: string) {
  const account = useAccount();
  return {
    saveSite: (input: SiteInput, employerChange?: EmployerChange) =>
      account.edit((edit) => saveSite(edit, input, employerChange)),
    deleteSite: () => account.edit((edit) => deleteSite(edit, siteId)),
  };
}
