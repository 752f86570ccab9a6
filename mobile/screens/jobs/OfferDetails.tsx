import { useTranslation } from 'react-i18next';

import { Card, DividedList } from '@/components/Card';
import { type IconName, IconTile } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { getRegionName, getTradeName } from '@/constants/catalog';
import { useFormat } from '@/hooks/useFormat';
import { capitalizeText } from '@/i18n/formatDates';
import { useLocale } from '@/i18n/useLocale';
import type { JobOffer } from '@/lib/api/generated';
import { findEmailContact, findPhoneContact } from '@/lib/domain/offerContacts';

import { ContactButtons } from './ContactButtons';

function DetailRow({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  const isNarrow = useIsNarrowLayout();
  return (
    <Row gap="md" paddingVertical="md">
      {!isNarrow && <IconTile name={icon} />}
      <Column flex={1}>
        <Text variant="caption">{label}</Text>
        <Text variant="label">{value}</Text>
      </Column>
    </Row>
  );
}

export function OfferDetails({ offer }: { offer: JobOffer }) {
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
          <DetailRow icon="tool" label={t('jobs.offer.trade')} value={trade} />
          <DetailRow
            icon="map-pin"
            label={t('jobs.offer.region')}
            value={getRegionName(offer.region)}
          />
          <DetailRow icon="calendar" label={t('jobs.offer.startDate')} value={startDate} />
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
