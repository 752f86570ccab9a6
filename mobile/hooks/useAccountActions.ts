import { useMutation } from '@tanstack/react-query';

import { revokeOtherSessions, shareAccountData } from '@/lib/session/accountRequests';

import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';

export function useRevokeOtherSessions() {
  const account = useAccount();
  return useMutation({ mutationFn: () => revokeOtherSessions(account) });
}

export function useDataDownload() {
  const account = useAccount();
  return useMutation({ mutationFn: () => shareAccountData(account) });
}

export function useAccountDeletion() {
  const { session } = useRuntime();
  return useMutation({ mutationFn: () => session.deleteAccount() });
}
