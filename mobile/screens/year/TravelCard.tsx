import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { BreakdownBars } from '@/components/BreakdownBars';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { YearSummary } from '@/lib/domain/yearSummary';

export function TravelCard({ travel }: Pick<YearSummary, 'travel'>) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { bands, unknownDistanceDayCount } = travel;
  return (
    <Card>
      <Column>
        <SectionHeader isInCard title={t('year.travel.title')} />
        <Text variant="caption">{t('year.travel.subtitle')}</Text>
      </Column>
      <BreakdownBars
        items={bands.map(({ overKm, upToKm, dayCount }) => ({
          key: String(overKm),
          label: upToKm
            ? t('year.travel.band', { over: formatDistance(overKm), upTo: formatDistance(upToKm) })
            : t('year.travel.lastBand', { over: formatDistance(overKm) }),
          value: dayCount,
          valueText: t('year.dayCount', { count: dayCount }),
        }))}
      />
      {unknownDistanceDayCount > 0 && (
        <Banner message={t('year.travel.unknown', { count: unknownDistanceDayCount })} />
      )}
      <Text variant="caption">{t('year.travel.note')}</Text>
    </Card>
  );
}
