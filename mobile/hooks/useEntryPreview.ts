import { type EntryInput, previewEntry } from '@/lib/operations/buildEntry';

import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';

/** The hours and km that saving `input` would give, or the rule that it breaks. */
export function useEntryPreview(input: EntryInput | null) {
  const { createEdit } = useAccount();
  return useLocalQuery(
    ['entryPreview', input],
    async (db) => input && previewEntry(createEdit(db), input),
    { keepsPreviousData: true },
  );
}
