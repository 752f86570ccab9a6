import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listUnsentPhotos } from '@/lib/db/unsentRepository';
import { addDraftPhoto, loadPhotoUri } from '@/lib/operations/photos';
import { removeUnusedPhotos } from '@/lib/operations/removeUnusedPhotos';

import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { useLocalQuery } from './useLocalQuery';

/** Downloads the photo if this phone lacks it. A failed download runs again on reconnection. */
export function usePhotoUri(entryId: string, photoId: string) {
  const account = useAccount();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['photoUri', entryId, photoId],
    queryFn: () => loadPhotoUri(account, entryId, photoId),
    enabled: (query) => isOnline || query.state.status !== 'error',
    staleTime: Infinity,
    retry: false,
  });
}

export function useUnsentPhotos() {
  return useLocalQuery(['unsentPhotos'], listUnsentPhotos).data ?? [];
}

/** Returns a function that stores a picked image for the entry and resolves to its photo id. */
export function usePhotoImport(entryId: string) {
  const account = useAccount();
  return (sourceUri: string) => addDraftPhoto(account, entryId, sourceUri);
}

/** Removes unused photo files once per launch. */
export function usePhotoCleanup(): void {
  const account = useAccount();
  useEffect(() => {
    removeUnusedPhotos(account).catch(account.services.crashReporter.recordError);
  }, [account]);
}
