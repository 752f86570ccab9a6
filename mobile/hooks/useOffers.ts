import { useMutation } from '@tanstack/react-query';

import { countUnreadOffers, findOffers } from '@/lib/db/offerRepository';
import { getJobAlertClient } from '@/lib/jobAlerts/JobAlertClient';

import { useAccount } from './useAccount';
import { useLocalQuery } from './useLocalQuery';

export function useUnreadOfferCount(): number {
  return useLocalQuery(['unreadOfferCount'], countUnreadOffers).data ?? 0;
}

/** The data is null if the offer is not in the list. */
export function useOffer(offerId: string) {
  return useLocalQuery(
    ['offer', offerId],
    async (db) => (await findOffers(db))?.find(({ id }) => id === offerId) ?? null,
  );
}

export function useMarkOfferRead() {
  const client = getJobAlertClient(useAccount());
  return useMutation({ mutationFn: (offerId: string) => client.markOfferRead(offerId) });
}
