import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/ApiError';
import { revokeOtherSessions } from '@/lib/api/generated';
import { toLocalDate } from '@/lib/domain/dates';

import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';

export function useRevokeOtherSessions() {
  const { api } = useAccount();
  return useMutation({ mutationFn: () => revokeOtherSessions(api) });
}

/** Syncs first, since the server builds the archive from its own copy. */
export function useDataDownload() {
  const { api, sync, services } = useAccount();
  return useMutation({
    mutationFn: async () => {
      await sync.run();
      await sync.waitUntilIdle();
      const token = api.getToken();
      if (!token) throw new ApiError('unauthorized', 'the account has no token');
      const fileName = `aplomb-${toLocalDate(services.clock.getTime())}.zip`;
      const file = { fileName, mimeType: 'application/zip' };
      await services.documents.shareDownload(file, `${api.baseUrl}/account/export`, token);
    },
  });
}

export function useAccountDeletion() {
  const { session } = useRuntime();
  return useMutation({ mutationFn: () => session.deleteAccount() });
}
