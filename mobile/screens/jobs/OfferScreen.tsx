import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useMarkOfferRead, useOffer } from '@/hooks/useOffers';
import { openTab } from '@/navigation/navigationRef';
import type { StackScreenProps } from '@/navigation/routes';

import { OfferDetails } from './OfferDetails';

export function OfferScreen({ route }: StackScreenProps<'Offer'>) {
  const { offerId } = route.params;
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const query = useOffer(offerId);
  const { mutate: markRead } = useMarkOfferRead();
  const offer = query.data;

  useEffect(() => markRead(offerId), [markRead, offerId]);

  return (
    <Screen
      hasOverlap={offer !== null}
      title={t('jobs.offer.title')}
      subtitle={
        offer ? t('jobs.offer.published', { time: formatInstant(offer.publishedAt) }) : undefined
      }
    >
      <QueryState
        query={query}
        empty={
          <EmptyState
            icon="briefcase"
            title={t('jobs.offer.missingTitle')}
            action={{
              label: t('jobs.offer.missingAction'),
              onPress: () => openTab({ screen: 'Jobs' }),
            }}
          />
        }
      >
        {(data) => data && <OfferDetails offer={data} />}
      </QueryState>
    </Screen>
  );
}
