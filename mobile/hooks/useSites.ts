import { listEmployers } from '@/lib/db/employerRepository';
import { listSites } from '@/lib/db/siteRepository';

import { useLocalQuery } from './useLocalQuery';

/** Includes archived sites. */
export function useSites() {
  return useLocalQuery(['sites'], listSites);
}

export function useEmployers() {
  return useLocalQuery(['employers'], listEmployers);
}
