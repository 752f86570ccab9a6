import { useMutation } from '@tanstack/react-query';

import type { Db } from '@/lib/db/database';
import { findOffers } from '@/lib/db/offerRepository';
import { findPendingChanges, findSubscription } from '@/lib/db/subscriptionRepository';
import type { SubscriptionChanges } from '@/lib/domain/jobAlerts';
import { getJobAlertClient } from '@/lib/jobAlerts/JobAlertClient';
import { saveProfilePhone } from '@/lib/jobAlerts/subscriptionRequests';

import { useAccount } from './useAccount';
import { useCachedQuery } from './useCachedQuery';
import { useLocalQuery } from './useLocalQuery';

async function readJobAlerts(db: Db) {
  const subscription = await findSubscription(db);
  return subscription && { subscription, offers: await findOffers(db) };
}

export function useHasUnsentSubscription(): boolean {
  return !!useLocalQuery(['pendingSubscription'], findPendingChanges).data;
}

export function useJobAlerts() {
  return useCachedQuery('jobAlerts', readJobAlerts, (account) => getJobAlertClient(account).sync());
}

export function useChangeSubscription() {
  const client = getJobAlertClient(useAccount());
  return useMutation({
    mutationFn: (changes: SubscriptionChanges) => client.changeSubscription(changes),
  });
}

export function useSetAvailability() {
  const client = getJobAlertClient(useAccount());
  const { refetch } = useLocalQuery(['jobAlerts'], readJobAlerts);
  return useMutation({
    mutationFn: (isAvailable: boolean) => client.setAvailability(isAvailable),
    // The switch shows the requested value until the stored one has been read again.
    onSuccess: () => refetch(),
  });
}

export function useSaveProfilePhone() {
  const account = useAccount();
  return useMutation({ mutationFn: (phone: string) => saveProfilePhone(account, phone) });
}
