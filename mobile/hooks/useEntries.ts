import { listLoggedEntries } from '@/lib/db/entryRepository';
import type { DateRange } from '@/lib/domain/dates';

import { useLocalQuery } from './useLocalQuery';

export function useEntries(range: DateRange) {
  return useLocalQuery(['entries', range], (db) => listLoggedEntries(db, range));
}
