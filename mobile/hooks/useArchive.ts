import { listArchivedEntries, listArchiveGroups } from '@/lib/db/archiveRepository';
import type { ArchiveYear } from '@/lib/domain/archive';
import { getYear } from '@/lib/domain/dates';

import { useLocalQuery } from './useLocalQuery';
import { useToday } from './useToday';

export function useArchiveGroups() {
  const currentYear = getYear(useToday());
  return useLocalQuery(['archiveGroups', currentYear], (db) => listArchiveGroups(db, currentYear));
}

export function useArchivedEntries(archiveYear: ArchiveYear | undefined) {
  return useLocalQuery(['archivedEntries', archiveYear], async (db) =>
    archiveYear ? listArchivedEntries(db, archiveYear.year, archiveYear.groups) : [],
  );
}
