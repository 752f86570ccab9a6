import { matchesSearch } from './text';
import { sumBy } from './totals';

interface ArchiveTotals {
  year: number;
  entryCount: number;
  regularHours: number;
  overtimeHours: number;
  km: number;
}

export interface ArchiveGroup extends ArchiveTotals {
  siteName: string;
  employer: string;
}

export interface ArchiveYear extends ArchiveTotals {
  groups: ArchiveGroup[];
}

/** The years that have a site or employer matching `query`, latest first, with their totals. */
export function searchArchive(allGroups: ArchiveGroup[], query: string): ArchiveYear[] {
  const matchingGroups = allGroups.filter(({ siteName, employer }) =>
    matchesSearch(`${siteName} ${employer}`, query),
  );
  const years = [...new Set(matchingGroups.map(({ year }) => year))].sort((a, b) => b - a);
  return years.map((year) => {
    const groups = matchingGroups.filter((group) => group.year === year);
    return {
      year,
      groups,
      entryCount: sumBy(groups, (group) => group.entryCount),
      regularHours: sumBy(groups, (group) => group.regularHours),
      overtimeHours: sumBy(groups, (group) => group.overtimeHours),
      km: sumBy(groups, (group) => group.km),
    };
  });
}
