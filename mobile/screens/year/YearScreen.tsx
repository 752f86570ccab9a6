import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useLogBounds } from '@/hooks/useReports';
import { useRefresh } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import { useYearSummary } from '@/hooks/useYear';
import { getYear } from '@/lib/domain/dates';
import type { YearSummary } from '@/lib/domain/yearSummary';
import { openTab } from '@/navigation/navigationRef';

import { ApprenticeSection } from './ApprenticeSection';
import { BreakdownCards } from './BreakdownCards';
import { HoursCard } from './HoursCard';
import { TaxCard } from './TaxCard';
import { TravelCard } from './TravelCard';

function EmptyYearCard({ year, today }: { year: number; today: string }) {
  const { t } = useTranslation();
  const action = { label: t('year.openWeek'), onPress: () => openTab({ screen: 'Week' }) };
  return (
    <Card>
      <EmptyState
        isCompact
        icon="bar-chart-2"
        title={t('year.emptyTitle', { year })}
        message={t('year.emptyMessage')}
        action={year === getYear(today) ? action : undefined}
      />
    </Card>
  );
}

function YearCards({ summary, today }: { summary: YearSummary; today: string }) {
  const isEmpty = summary.dayCount === 0;
  return (
    <>
      {isEmpty ? (
        <EmptyYearCard year={summary.year} today={today} />
      ) : (
        <HoursCard summary={summary} today={today} />
      )}
      <ApprenticeSection />
      <BreakdownCards summary={summary} />
      {!isEmpty && <TaxCard summary={summary} />}
      {!isEmpty && <TravelCard travel={summary.travel} />}
    </>
  );
}

export function YearScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const refresh = useRefresh();
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const currentYear = getYear(today);
  const year = chosenYear ?? currentYear;
  const firstYear = getYear(useLogBounds().data?.firstDate ?? today);
  const query = useYearSummary(year);
  return (
    <Screen
      hasOverlap
      leading="menu"
      title={t('navigation.year')}
      subtitle={t('year.subtitle')}
      onRefresh={refresh}
      stepper={{
        label: String(year),
        caption: year === currentYear ? t('year.soFar') : undefined,
        previousLabel: t('year.previous'),
        nextLabel: t('year.next'),
        onPrevious: () => setChosenYear(year - 1),
        onNext: () => setChosenYear(year + 1),
        isPreviousDisabled: year <= firstYear,
        isNextDisabled: year >= currentYear,
      }}
    >
      <QueryState query={query}>
        {(summary) => <YearCards summary={summary} today={today} />}
      </QueryState>
    </Screen>
  );
}
