import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/BarChart';
import { BreakdownBars } from '@/components/BreakdownBars';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { HeadlineFigure } from '@/components/HeadlineFigure';
import { Column, Divider } from '@/components/Layout';
import { TileRow } from '@/components/TileRow';
import { useFormat } from '@/hooks/useFormat';
import { capitalizeText } from '@/i18n/formatDates';
import type { YearSummary } from '@/lib/domain/yearSummary';

const CHART_HEIGHT = 104;
const CHART_SCALE_HOURS = 160;

export function HoursCard({ summary, today }: { summary: YearSummary; today: string }) {
  const { t } = useTranslation();
  const { formatHours, formatMonth } = useFormat();
  const [areMonthsShown, setAreMonthsShown] = useState(false);
  const { totals, dayCount, months } = summary;
  const workedMonths = months
    .filter(({ hours }) => hours > 0)
    .map(({ month, hours }) => ({
      key: month,
      label: capitalizeText(formatMonth(month)),
      value: hours,
      valueText: formatHours(hours),
    }));

  return (
    <Card paddingBottom={areMonthsShown ? 'lg' : 'xs'}>
      <Column>
        <HeadlineFigure
          value={formatHours(totals.hours)}
          label={t('year.hours.worked', { count: dayCount })}
        />
      </Column>
      <BarChart
        layout="stacked"
        height={CHART_HEIGHT}
        minScaleValue={CHART_SCALE_HOURS}
        summary={workedMonths.map(({ label, valueText }) => `${label} ${valueText}`).join(', ')}
        series={[
          { label: t('common.regular'), color: 'regularHours' },
          { label: t('common.overtime'), color: 'overtimeHours' },
        ]}
        columns={months.map(({ month, regularHours, overtimeHours }) => ({
          key: month,
          label: formatMonth(month, 'narrow'),
          values: [regularHours, overtimeHours],
          isHighlighted: today.startsWith(month),
        }))}
      />
      <TileRow minTileWidth={140}>
        <Figure
          isCentered
          label={t('common.regular')}
          value={formatHours(totals.regularHours)}
          dotColor="regularHours"
        />
        <Figure
          isCentered
          label={t('common.overtime')}
          value={formatHours(totals.overtimeHours)}
          dotColor="overtimeHours"
        />
      </TileRow>
      <Column>
        <Divider />
        <Button
          variant="text"
          icon={areMonthsShown ? 'chevron-up' : 'chevron-down'}
          label={t(areMonthsShown ? 'year.hours.hideMonths' : 'year.hours.showMonths')}
          onPress={() => setAreMonthsShown(!areMonthsShown)}
        />
        {areMonthsShown && <BreakdownBars items={workedMonths} />}
      </Column>
    </Card>
  );
}
