import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useCurrentPeriod, useEmployerHistory, usePeriodCheck } from '@/hooks/useHoursCheck';
import { useRefresh } from '@/hooks/useSyncStatus';
import { createEmptyComparison, hasDifference, listHistoryPeriods } from '@/lib/domain/hoursCheck';
import type { StackScreenProps } from '@/navigation/routes';
import { ConnectionBanner } from '@/screens/sync/ConnectionBanner';

import { EmployerAliases } from './EmployerAliases';
import { EmployerDays } from './EmployerDays';
import { EmployerHistory } from './EmployerHistory';
import { EmployerSummary } from './EmployerSummary';
import { ActEarlyBanner, PeriodNotices } from './PeriodNotices';
import { PeriodSheet } from './PeriodSheet';
import { UnknownEmployerNotice } from './UnknownEmployerNotice';
import { usePeriodStepper } from './usePeriodStepper';

export function EmployerScreen({ navigation, route }: StackScreenProps<'Employer'>) {
  const { t } = useTranslation();
  const { employerKey, period } = route.params;
  const refresh = useRefresh();
  const periods = listHistoryPeriods(period, useCurrentPeriod());
  const checkQuery = usePeriodCheck(period);
  const historyQuery = useEmployerHistory(employerKey, periods);
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const showPeriod = (next: string) => navigation.setParams({ period: next });
  const stepper = usePeriodStepper(period, showPeriod, () => setIsChoosingPeriod(true));
  const comparison = checkQuery.data?.comparisons.find((row) => row.employerKey === employerKey);

  // The name stays when the user steps to a period without this employer or removes its figure.
  const [employer, setEmployer] = useState('');
  if (comparison && comparison.employer !== employer) setEmployer(comparison.employer);

  return (
    <Screen
      hasOverlap
      title={employer || t('check.title')}
      subtitle={
        comparison?.statementEmployer &&
        t('check.employer.statementName', { name: comparison.statementEmployer })
      }
      stepper={stepper}
      onRefresh={refresh}
      footer={
        comparison &&
        hasDifference(comparison) && (
          <Button
            icon="file-text"
            label={t('check.prepareComplaint')}
            onPress={() => navigation.navigate('SendComplaint', { period, employerKey })}
          />
        )
      }
    >
      <QueryState query={checkQuery}>
        {(check) => {
          const row = comparison ?? createEmptyComparison(check.period, employer, employerKey);
          const entries = check.entries.filter((entry) => entry.employerKey === employerKey);
          return (
            <>
              <EmployerSummary comparison={row} />
              <PeriodNotices {...check} entries={entries} />
              <UnknownEmployerNotice
                candidates={comparison ? [comparison] : []}
                onAliasAdded={(target) => navigation.setParams({ employerKey: target.employerKey })}
              />
              <ActEarlyBanner comparisons={[row]} />
              <ConnectionBanner />
              <EmployerDays entries={entries} />
            </>
          );
        }}
      </QueryState>
      {checkQuery.data && (
        <QueryState query={historyQuery}>
          {(comparisons) => (
            <EmployerHistory
              periods={periods}
              comparisons={comparisons}
              selectedPeriod={period}
              onSelect={(next) => navigation.replace('Employer', { employerKey, period: next })}
            />
          )}
        </QueryState>
      )}
      {checkQuery.data && <EmployerAliases employerKey={employerKey} />}
      <PeriodSheet
        isOpen={isChoosingPeriod}
        period={period}
        onSelect={showPeriod}
        onClose={() => setIsChoosingPeriod(false)}
      />
    </Screen>
  );
}
