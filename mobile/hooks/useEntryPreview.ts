import type { EntryRecord } from '@/lib/domain/records';
import { RuleViolation, type Violation } from '@/lib/domain/RuleViolation';
import { buildEntry, type EntryInput } from '@/lib/operations/buildEntry';

import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';

export type EntryPreview =
  { entry: EntryRecord; violation: null } | { entry: null; violation: Violation };

/** The hours and km that saving `input` would give, or the rule that it breaks. */
export function useEntryPreview(input: EntryInput | null): EntryPreview | undefined {
  const { createEdit } = useAccount();
  const query = useLocalQuery(
    ['entryPreview', input],
    async (db): Promise<EntryPreview | null> => {
      if (!input) return null;
      try {
        return { entry: await buildEntry(createEdit(db), input), violation: null };
      } catch (error) {
        if (error instanceof RuleViolation) return { entry: null, violation: error.violation };
        throw error;
      }
    },
    { keepsPreviousData: true },
  );
  return query.data ?? undefined;
}
