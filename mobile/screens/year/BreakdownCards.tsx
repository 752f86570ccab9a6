import { useTranslation } from 'react-i18next';

import { BreakdownBars } from '@/components/BreakdownBars';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormat } from '@/hooks/useFormat';
import type { YearSummary } from '@/lib/domain/yearSummary';

interface HoursBreakdownProps {
  title: string;
  rows: { key: string; label: string; value: number }[];
}

function HoursBreakdown({ title, rows }: HoursBreakdownProps) {
  const { formatHours } = useFormat();
  return (
    <Card>
      <SectionHeader isInCard title={title} />
      <BreakdownBars items={rows.map((row) => ({ ...row, valueText: formatHours(row.value) }))} />
    </Card>
  );
}

export function BreakdownCards({ summary }: { summary: YearSummary }) {
  const { t } = useTranslation();
  if (summary.totals.hours === 0) return null;
  return (
    <>
      <HoursBreakdown
        title={t('year.hours.bySector')}
        rows={summary.hoursBySector.map((row) => ({
          ...row,
          label: t(`common.sector.${row.key}`),
        }))}
      />
      <HoursBreakdown
        title={t('year.hours.byEmployer')}
        rows={summary.hoursByEmployer.map((row) => ({ ...row, label: row.employer }))}
      />
    </>
  );
}
