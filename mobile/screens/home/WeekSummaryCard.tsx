import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/BarChart';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Divider } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { TileRow } from '@/components/TileRow';
import { useFormat } from '@/hooks/useFormat';
import { listWeekDates } from '@/lib/domain/dates';
import type { EntryRecord } from '@/lib/domain/records';
import { sumEntries } from '@/lib/domain/totals';

const CHART_SCALE_HOURS = 10;

export function WeekSummaryCard({ today, entries }: { today: string; entries: EntryRecord[] }) {
  const { t } = useTranslation();
  const { formatHours, formatDistance, formatWeekday } = useFormat();
  const totals = sumEntries(entries);
  const days = listWeekDates(today).map((date) => ({
    date,
    ...sumEntries(entries.filter((entry) => entry.date === date)),
  }));

  return (
    <Card>
      <SectionHeader
        isInCard
        title={t('home.thisWeek')}
        trailing={<Text variant="heading">{formatHours(totals.hours)}</Text>}
      />
      <BarChart
        layout="stacked"
        minScaleValue={CHART_SCALE_HOURS}
        summary={days
          .map((day) => `${formatWeekday(day.date)} ${formatHours(day.hours)}`)
          .join(', ')}
        series={[
          { label: t('common.regular'), color: 'regularHours' },
          { label: t('common.overtime'), color: 'overtimeHours' },
        ]}
        columns={days.map(({ date, regularHours, overtimeHours }) => ({
          key: date,
          label: formatWeekday(date, 'short'),
          values: [regularHours, overtimeHours],
          isHighlighted: date === today,
        }))}
      />
      <Divider />
      <TileRow>
        <Figure
          label={t('common.regular')}
          value={formatHours(totals.regularHours)}
          dotColor="regularHours"
        />
        <Figure
          label={t('common.overtime')}
          value={formatHours(totals.overtimeHours)}
          dotColor="overtimeHours"
        />
        <Figure label={t('home.travel')} value={formatDistance(totals.km)} />
      </TileRow>
    </Card>
  );
}
