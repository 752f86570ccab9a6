import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/BarChart';
import { AnimatedCard } from '@/components/Card';
import { Divider } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { listWeekDates } from '@/lib/domain/dates';
import type { EntryRecord } from '@/lib/domain/records';
import { sumEntries } from '@/lib/domain/totals';
import { TotalsFigures } from '@/screens/entry/TotalsFigures';

const CHART_SCALE_HOURS = 10;

export function WeekSummaryCard({ today, entries }: { today: string; entries: EntryRecord[] }) {
  const { t } = useTranslation();
  const { formatHours, formatWeekday } = useFormat();
  const totals = sumEntries(entries);
  const days = listWeekDates(today).map((date) => ({
    date,
    ...sumEntries(entries.filter((entry) => entry.date === date)),
  }));

  return (
    <AnimatedCard>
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
      <TotalsFigures {...totals} />
    </AnimatedCard>
  );
}
