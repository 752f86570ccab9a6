import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DividedList } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { type IconName, IconTile } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { getRegionName, getTradeName } from '@/constants/catalog';
import { useFormat } from '@/hooks/useFormat';
import { useMarkOfferRead, useOffer } from '@/hooks/useOffers';
import { capitalizeText } from '@/i18n/formatDates';
import { useLocale } from '@/i18n/useLocale';
import type { JobOffer } from '@/lib/api/generated';
import { findEmailContact, findPhoneContact } from '@/lib/domain/offerContacts';
import { openTab } from '@/navigation/navigationRef';
import type { StackScreenProps } from '@/navigation/routes';

import { ContactButtons } from './ContactButtons';

function FactRow({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <Row gap="md" paddingVertical="md">
      <IconTile name={icon} tone="primary" />
      <Column flex={1}>
        <Text variant="caption">{label}</Text>
        <Text variant="label">{value}</Text>
      </Column>
    </Row>
  );
}

function OfferDetails({ offer }: { offer: JobOffer }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const trade = getTradeName(offer.trade, useLocale());
  const startDate = capitalizeText(formatDate(offer.startDate, 'longWithYear'));
  return (
    <>
      <Card gap="xs" paddingBottom="xs">
        <Text variant="title" role="heading">
          {offer.employer}
        </Text>
        <DividedList>
          <FactRow icon="tool" label={t('jobs.offer.trade')} value={trade} />
          <FactRow
            icon="map-pin"
            label={t('jobs.offer.region')}
            value={getRegionName(offer.region)}
          />
          <FactRow icon="calendar" label={t('jobs.offer.startDate')} value={startDate} />
        </DividedList>
      </Card>
      {offer.description !== '' && (
        <Card gap="sm">
          <SectionHeader isInCard title={t('jobs.offer.description')} />
          <Text>{offer.description}</Text>
        </Card>
      )}
      <Card>
        <Column gap="sm">
          <SectionHeader isInCard title={t('jobs.offer.howToApply')} />
          <Text>{offer.contactInstructions}</Text>
        </Column>
        <ContactButtons
          phone={findPhoneContact(offer)}
          email={findEmailContact(offer, t('jobs.offer.emailSubject', { trade }))}
        />
      </Card>
    </>
  );
}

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
