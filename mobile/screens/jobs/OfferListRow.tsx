import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { CardSegment } from '@/components/ListScreen';
import { Pill } from '@/components/Pill';
import { SectionHeader } from '@/components/SectionHeader';
import { getRegionName } from '@/constants/catalog';
import { useFormat } from '@/hooks/useFormat';
import { capitalizeText } from '@/i18n/formatDates';
import { getYear, shiftDate } from '@/lib/domain/dates';
import { classifyStartDate, type OfferListItem, type ReceivedOffer } from '@/lib/domain/jobAlerts';

function DayHeader({ date, today }: { date: string; today: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (date === today) return <SectionHeader title={t('common.today')} />;
  if (date === shiftDate(today, -1)) return <SectionHeader title={t('common.yesterday')} />;
  const style = getYear(date) === getYear(today) ? 'long' : 'longWithYear';
  return <SectionHeader title={capitalizeText(formatDate(date, style))} />;
}

function OfferRow({ offer, today }: { offer: ReceivedOffer; today: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatWeekday } = useFormat();
  const startText = t(`jobs.list.start.${classifyStartDate(offer.startDate, today)}`, {
    date: formatDate(offer.startDate),
    weekday: formatWeekday(offer.startDate),
  });
  const summary = `${getRegionName(offer.region)} · ${startText}`;
  return (
    <ListRow
      icon="briefcase"
      tone={offer.read ? 'neutral' : 'primary'}
      title={offer.employer}
      subtitle={offer.isReadPending ? `${summary}\n${t('jobs.list.readPending')}` : summary}
      trailing={offer.read ? undefined : <Pill tone="primary" label={t('jobs.list.new')} />}
      onPress={() => navigation.navigate('Offer', { offerId: offer.id })}
    />
  );
}

interface OfferListRowProps {
  item: OfferListItem;
  index: number;
  today: string;
}

export function OfferListRow({ item, index, today }: OfferListRowProps) {
  if (item.type === 'day') {
    return (
      <Column paddingTop={index === 0 ? 0 : 'md'} paddingBottom="md">
        <DayHeader date={item.date} today={today} />
      </Column>
    );
  }
  return (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      <OfferRow offer={item.offer} today={today} />
    </CardSegment>
  );
}
