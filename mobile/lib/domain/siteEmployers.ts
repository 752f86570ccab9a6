import type { Entry, FormerEmployer, Site } from '@/lib/api/generated';

import { shiftDate } from './dates';
import { LIMITS } from './limits';

type Employer = Pick<Site, 'employer' | 'employerKey'>;

export function getSiteEmployer(site: Site, date: string): Employer {
  const { employer, employerKey } =
    site.formerEmployers?.find(({ lastDate }) => date <= lastDate) ?? site;
  return { employer, employerKey };
}

/** `entry` keeps its own employer, unless its move to `date` crosses a change of employer. */
export function getMovedEntryEmployer(entry: Entry, site: Site | null, date: string): Employer {
  const isCrossingChange =
    site &&
    getSiteEmployer(site, entry.date).employerKey !== getSiteEmployer(site, date).employerKey;
  if (isCrossingChange) return getSiteEmployer(site, date);
  return { employer: entry.employer, employerKey: entry.employerKey };
}

/** The site's former employers once another employer takes over on `firstDate`. */
export function addFormerEmployer(site: Site, firstDate: string): FormerEmployer[] {
  const lastDate = shiftDate(firstDate, -1);
  const earlier = site.formerEmployers?.filter((former) => former.lastDate < lastDate) ?? [];
  const added = { ...getSiteEmployer(site, lastDate), lastDate };
  return [...earlier, added].slice(-LIMITS.formerEmployersPerSite);
}

/** `site` with `target` in place of the current or former employer that has `employerKey`. */
export function renameSiteEmployer<StoredSite extends Site>(
  site: StoredSite,
  employerKey: string,
  target: Employer,
): StoredSite {
  const rename = <Item extends Employer>(item: Item) =>
    item.employerKey === employerKey ? { ...item, ...target } : item;
  const formerEmployers = site.formerEmployers?.map(rename);
  return { ...rename(site), formerEmployers };
}
