import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card, ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormat } from '@/hooks/useFormat';
import type { PeriodCheck } from '@/hooks/useHoursCheck';
import { useToday } from '@/hooks/useToday';
import { hasDifference, summarizeComparisons } from '@/lib/domain/hoursCheck';
import { getReportDueDate } from '@/lib/domain/periods';
import { ConnectionBanner } from '@/screens/sync/ConnectionBanner';

import { ComparisonRow } from './ComparisonRow';
import { DeclarationSheet, type DeclarationTarget } from './DeclarationSheet';
import { HeadlineCard } from './HeadlineCard';
import { ActEarlyBanner, PeriodNotices } from './PeriodNotices';
import { UnknownEmployerNotice } from './UnknownEmployerNotice';

function EmployerList({ period, comparisons }: PeriodCheck) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const dueDate = getReportDueDate(period);
  const dueNote = t(dueDate < useToday() ? 'check.row.reportWasDue' : 'check.row.reportDue', {
    date: formatDate(dueDate),
  });
  return (
    <ListCard>
      {comparisons.map((row) => (
        <ComparisonRow
          key={row.employerKey}
          comparison={row}
          note={row.declaredHours === null ? dueNote : undefined}
          onPress={() => navigation.navigate('Employer', { employerKey: row.employerKey, period })}
        />
      ))}
    </ListCard>
  );
}

export function PeriodResult({ check }: { check: PeriodCheck }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [target, setTarget] = useState<DeclarationTarget | null>(null);
  const { period, comparisons } = check;
  const { hasFigure } = summarizeComparisons(comparisons);
  const enterAction = {
    label: t('check.enterHours'),
    onPress: () => setTarget({ period, comparisons, canAddEmployer: true }),
  };

  return (
    <>
      {comparisons.length === 0 ? (
        <Card>
          <EmptyState
            isCompact
            icon="shield"
            title={t('check.emptyTitle')}
            message={t('check.emptyMessage')}
            action={enterAction}
          />
        </Card>
      ) : (
        <HeadlineCard comparisons={comparisons}>
          {!hasFigure && <Button icon="edit-3" {...enterAction} />}
        </HeadlineCard>
      )}
      <PeriodNotices {...check} />
      {comparisons.length > 0 && (
        <>
          <SectionHeader
            title={t('check.byEmployer')}
            action={hasFigure ? enterAction : undefined}
          />
          <EmployerList {...check} />
        </>
      )}
      <UnknownEmployerNotice candidates={comparisons} />
      {hasFigure && (
        <Button
          icon="file-text"
          variant={comparisons.some(hasDifference) ? 'primary' : 'tinted'}
          label={t('check.prepareComplaint')}
          onPress={() => navigation.navigate('SendComplaint', { period })}
        />
      )}
      <ActEarlyBanner comparisons={comparisons} />
      <ConnectionBanner />
      <DeclarationSheet target={target} onClose={() => setTarget(null)} />
    </>
  );
}
