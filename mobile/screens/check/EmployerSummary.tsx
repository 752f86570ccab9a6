import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { useToast } from '@/components/Toast';
import { useSettleDifference } from '@/hooks/useHoursCheck';
import { hasDifference, type PeriodComparison } from '@/lib/domain/hoursCheck';

import { DeclarationSheet, type DeclarationTarget } from './DeclarationSheet';
import { HeadlineCard } from './HeadlineCard';

function SettleButton({ comparison }: { comparison: PeriodComparison }) {
  const { t } = useTranslation();
  const toast = useToast();
  const settleDifference = useSettleDifference();
  const { period, employerKey, differenceHours, isSettled } = comparison;

  function toggleSettled() {
    const message = t(isSettled ? 'check.employer.reopened' : 'check.employer.settled');
    settleDifference.mutate(
      { period, employerKey, differenceHours: isSettled ? null : differenceHours },
      { onSuccess: () => toast.showSuccess(message), onError: toast.showError },
    );
  }

  return (
    <Button
      variant="muted"
      icon={isSettled ? 'rotate-ccw' : 'check-circle'}
      label={t(isSettled ? 'check.employer.reopen' : 'check.employer.settle')}
      onPress={toggleSettled}
    />
  );
}

/** One employer's result for a period, with the actions on its figure. */
export function EmployerSummary({ comparison }: { comparison: PeriodComparison }) {
  const { t } = useTranslation();
  const [target, setTarget] = useState<DeclarationTarget | null>(null);
  const { period, declaredHours } = comparison;
  const comparisons = [comparison];
  return (
    <>
      <HeadlineCard comparisons={comparisons}>
        <Column gap="sm">
          <Button
            icon="edit-3"
            variant={declaredHours === null ? 'primary' : 'tinted'}
            label={t(declaredHours === null ? 'check.enterHours' : 'check.changeHours')}
            onPress={() => setTarget({ period, comparisons, canAddEmployer: false })}
          />
          {hasDifference(comparison) && <SettleButton comparison={comparison} />}
        </Column>
      </HeadlineCard>
      <DeclarationSheet target={target} onClose={() => setTarget(null)} />
    </>
  );
}
