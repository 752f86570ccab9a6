import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chips';
import { DateRangeSheet } from '@/components/DateRangeSheet';
import { Pill } from '@/components/Pill';
import { SectionHeader } from '@/components/SectionHeader';
import { ValueField } from '@/components/ValueField';
import { useFormat } from '@/hooks/useFormat';
import { useReportEmployers } from '@/hooks/useReports';
import { useToday } from '@/hooks/useToday';
import type { DateRange } from '@/lib/domain/dates';
import {
  includesEmployer,
  RANGE_PRESETS,
  type RangePreset,
  type ReportScope,
} from '@/lib/domain/reportScope';
import { sumBy } from '@/lib/domain/totals';

export type RangeChoice = RangePreset | DateRange;

function LoggedHoursPill({ scope }: { scope: ReportScope }) {
  const { t } = useTranslation();
  const { formatHours } = useFormat();
  const employers = useReportEmployers(scope).data;
  if (!employers) return null;
  const scopeEmployers = employers.filter((row) => includesEmployer(scope, row.employerKey));
  if (scopeEmployers.length === 0) return <Pill tone="warning" label={t('reports.range.empty')} />;
  const hours = formatHours(sumBy(scopeEmployers, (row) => row.hours));
  return <Pill label={t('reports.range.logged', { hours })} />;
}

interface RangeCardProps {
  choice: RangeChoice;
  /** Has the dates that `choice` gives. */
  scope: ReportScope;
  onChange: (choice: RangeChoice) => void;
}

export function RangeCard({ choice, scope, onChange }: RangeCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDateRange } = useFormat();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const isPreset = typeof choice === 'string';
  const chosenRange = isPreset ? scope : choice;
  const formatRange = ({ startDate, endDate }: DateRange) =>
    formatDateRange(startDate, endDate, 'shortWithYear');
  const isWidened =
    chosenRange.startDate !== scope.startDate || chosenRange.endDate !== scope.endDate;
  const pdfHint = isWidened
    ? t('reports.range.widened', { dates: formatRange(chosenRange) })
    : t('reports.range.wholePeriods');

  return (
    <Card>
      <SectionHeader
        isInCard
        title={t('reports.range.title')}
        trailing={<LoggedHoursPill scope={scope} />}
      />
      <ChoiceChips
        isLabelHidden
        minChipWidth={130}
        label={t('reports.range.title')}
        options={RANGE_PRESETS.map((value) => ({ value, label: t(`reports.preset.${value}`) }))}
        value={isPreset ? choice : null}
        onChange={onChange}
      />
      <ValueField
        icon="calendar"
        label={t('reports.range.field')}
        value={formatRange(scope)}
        hint={scope.format === 'pdf' ? pdfHint : undefined}
        onPress={() => setIsCalendarOpen(true)}
      />
      <DateRangeSheet
        hasYearButtons
        isOpen={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        title={t('reports.range.choose')}
        today={today}
        value={chosenRange}
        onSelect={onChange}
      />
    </Card>
  );
}
