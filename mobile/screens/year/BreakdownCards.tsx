import { useTranslation } from 'react-i18next';

import type { YearSummary } from '@/lib/domain/yearSummary';

import { HoursBreakdownCard } from './HoursBreakdownCard';

export function BreakdownCards({ summary }: { summary: YearSummary }) {
  const { t } = useTranslation();
  if (summary.totals.hours === 0) return null;
  return (
    <>
      <HoursBreakdownCard
        title={t('year.hours.bySector')}
        rows={summary.hoursBySector.map((row) => ({
          ...row,
          label: t(`common.sector.${row.key}`),
        }))}
      />
      <HoursBreakdownCard
        title={t('year.hours.byEmployer')}
        rows={summary.hoursByEmployer.map((row) => ({ ...row, label: row.employer }))}
      />
    </>
  );
}
