import { defineLocalValue } from '@/lib/db/localValueRepository';
import { getSitePosition } from '@/lib/domain/distance';
import { moveSitePin } from '@/lib/operations/sites';

import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';
import type { RunningPunch } from './usePunchState';

const declinedSiteIds = defineLocalValue<string[]>('punch.declinedPinSiteIds', []);

/** Offers to pin a site where the user punched, if it has no exact position. Asked once. */
export function usePinOffer({ punch, site }: RunningPunch) {
  const account = useAccount();
  const { data: declinedIds } = useLocalQuery(['declinedPins'], declinedSiteIds.get);
  const position = getSitePosition({ lat: punch.inLat, lng: punch.inLng });
  if (!site || site.positionPrecision === 'exact' || !position) return null;
  if (!declinedIds || declinedIds.includes(site.id)) return null;
  return {
    accept: () => account.edit((edit) => moveSitePin(edit, site.id, position)),
    decline: () =>
      account.database.transaction((db) => declinedSiteIds.set(db, [...declinedIds, site.id])),
  };
}
