import { useMutation } from '@tanstack/react-query';

import { listConflicts, listUnsentItems } from '@/lib/db/unsentRepository';
import { resolveConflict } from '@/lib/operations/conflicts';
import { retryUnsent } from '@/lib/operations/retryUnsent';

import { useAccount } from './useAccount';
import { useEdit } from './useEdit';
import { useLocalQuery } from './useLocalQuery';

export type VersionChoice = Parameters<typeof resolveConflict>[2];

export function useUnsentItems() {
  return useLocalQuery(['unsentItems'], listUnsentItems);
}

/** The keys of the employers whose declaration for `period` the server rejected. */
export function useRejectedEmployerKeys(period: string): string[] {
  return (useUnsentItems().data ?? []).flatMap(({ type, status, content }) =>
    type === 'declaredHours' && status === 'rejected' && content?.period === period
      ? [content.employerKey]
      : [],
  );
}

/** Resolves when the records are sent. Photos may still be uploading. */
export function useRetryUnsent() {
  const account = useAccount();
  return useMutation({
    async mutationFn() {
      await account.edit(retryUnsent);
      await account.sync.run();
    },
  });
}

export function useConflicts() {
  return useLocalQuery(['conflicts'], listConflicts);
}

export function useResolveConflict() {
  return useEdit((edit, { entryId, choice }: { entryId: string; choice: VersionChoice }) =>
    resolveConflict(edit, entryId, choice),
  );
}
