import { type EntryInput, type EntryPreview, previewEntry } from '@/lib/operations/buildEntry';

import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';

/** The hours and km that saving `input` would give, or the rule that it breaks. */
export function useEntryPreview(input: EntryInput | null): EntryPreview | undefined {
  const { createEdit } = useAccount();
  const query = useLocalQuery(
    ['entryPreview', input],
    async (db) => input && previewEntry(createEdit(db), input),
    { keepsPreviousData: true },
  );
  return query.data ?? undefined;
}
