import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/BarChart';
import { Card, ListCard } from '@/components/Card';
import { Column, Divider } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { capitalizeText } from '@/i18n/formatDates';
import { addRunningDifferences, type PeriodComparison } from '@/lib/domain/hoursCheck';

import { ComparisonRow } from './ComparisonRow';
import { useDifferenceText } from './useDifferenceText';
import { usePeriodDates } from './usePeriodDates';

const CHART_HEIGHT = 96;

interface EmployerHistoryProps {
  periods: string[];
  /** One employer's rows, in period order. */
  comparisons: PeriodComparison[];
  selectedPeriod: string;
  onSelect: (period: string) => void;
}

function HistoryChart({ periods, comparisons, selectedPeriod }: EmployerHistoryProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  return (
    <BarChart
      hasLegend
      layout="grouped"
      height={CHART_HEIGHT}
      summary={t('check.history.chart')}
      series={[
        { label: t('check.logged'), color: 'regularHours' },
        { label: t('check.declared'), color: 'control' },
      ]}
      columns={periods.map((period) => {
        const row = comparisons.find((comparison) => comparison.period === period);
        return {
          key: period,
          label: formatMonth(period, 'narrow'),
          values: [row?.loggedHours ?? 0, row?.declaredHours ?? 0],
          isHighlighted: period === selectedPeriod,
        };
      })}
    />
  );
}

function RunningDifference({ differenceHours }: { differenceHours: number }) {
  const { t } = useTranslation();
  const describeDifference = useDifferenceText();
  const isBalanced = differenceHours === 0;
  return (
    <Column gap="xxs">
      <Text variant="caption">{t('check.history.running')}</Text>
      <Text variant="heading" color={isBalanced ? 'success' : 'danger'}>
        {isBalanced ? t('check.history.balanced') : describeDifference(differenceHours)}
      </Text>
      <Text variant="caption">{t('check.history.scope')}</Text>
    </Column>
  );
}

export function EmployerHistory(props: EmployerHistoryProps) {
  const { t } = useTranslation();
  const { formatPeriod, formatSignedHours } = useFormat();
  const formatPeriodDates = usePeriodDates();
  const latestFirstRows = addRunningDifferences(props.comparisons).reverse();
  const latestCompared = latestFirstRows.find((row) => row.declaredHours !== null);
  if (latestFirstRows.length === 0) return null;

  function describePeriod(row: (typeof latestFirstRows)[number]): string {
    const dates = formatPeriodDates(row.period);
    if (row.declaredHours === null) return dates;
    const hours = formatSignedHours(0 - row.runningDifferenceHours);
    return `${dates} · ${t('check.history.runningAfter', { hours })}`;
  }

  return (
    <>
      <Card>
        <SectionHeader
          isInCard
          title={t('check.history.title', { period: formatPeriod(props.periods.at(-1) ?? '') })}
        />
        <HistoryChart {...props} />
        <Divider />
        {latestCompared ? (
          <RunningDifference differenceHours={latestCompared.runningDifferenceHours} />
        ) : (
          <Text variant="caption">{t('check.history.noFigure')}</Text>
        )}
      </Card>
      <ListCard>
        {latestFirstRows.map((row) => (
          <ComparisonRow
            key={row.period}
            comparison={row}
            title={capitalizeText(formatPeriod(row.period))}
            note={describePeriod(row)}
            onPress={() => props.onSelect(row.period)}
          />
        ))}
      </ListCard>
    </>
  );
}
