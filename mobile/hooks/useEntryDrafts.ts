import { useEffect, useEffectEvent } from 'react';

import { listEntryDrafts } from '@/lib/db/entryDraftRepository';
import type { EntryDraft } from '@/lib/domain/entryForm';
import { recoverInterruptedDraft } from '@/lib/operations/entryEditor';

import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';

export function useEntryDrafts(): EntryDraft[] {
  return useLocalQuery(['entryDrafts'], listEntryDrafts).data ?? [];
}

/** Calls `openEditor` after a launch if the app was killed during an edit. */
export function useInterruptedDraft(openEditor: (entryId: string) => void): void {
  const account = useAccount();
  const handleRecovery = useEffectEvent((entryId: string | null) => {
    if (entryId) openEditor(entryId);
  });
  useEffect(() => {
    recoverInterruptedDraft(account).then(
      (entryId) => handleRecovery(entryId),
      account.services.crashReporter.recordError,
    );
  }, [account]);
}
