import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { useConfirmDiscard } from '@/components/useDiscardGuard';
import { useFormat } from '@/hooks/useFormat';
import { useEnterDeclaredHours } from '@/hooks/useHoursCheck';
import { useRejectedEmployerKeys } from '@/hooks/useUnsent';
import { useViolationMessage } from '@/hooks/useViolationMessage';
import { capitalizeText } from '@/i18n/formatDates';
import type { EmployerComparison } from '@/lib/api/generated';
import { declarationFormSchema } from '@/lib/domain/declarationForm';
import type { BasisQuestion } from '@/lib/domain/hoursCheck';

import { BasisQuestionSheet } from './BasisQuestionSheet';
import { HoursField, OtherEmployerFields } from './DeclarationFields';
import { usePeriodDates } from './usePeriodDates';

/** Captured when the sheet opens, so that a sync cannot reorder the fields under the user. */
export interface DeclarationTarget {
  period: string;
  comparisons: EmployerComparison[];
  canAddEmployer: boolean;
}

interface DeclarationFormProps extends DeclarationTarget {
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: (question: BasisQuestion | null) => void;
}

function DeclarationForm(props: DeclarationFormProps) {
  const { period, comparisons, canAddEmployer, onDirtyChange, onSaved } = props;
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormat();
  const toast = useToast();
  const { describeError } = useViolationMessage();
  const enterHours = useEnterDeclaredHours();
  const rejectedKeys = useRejectedEmployerKeys(period);
  const [hasOtherEmployer, setHasOtherEmployer] = useState(comparisons.length === 0);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(declarationFormSchema),
    defaultValues: {
      hours: comparisons.map((row) => formatDecimalInput(row.declaredHours)),
      otherEmployer: '',
      otherHours: '',
    },
  });
  const { isDirty } = useFormState({ control });
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
  const firstEmptyIndex = comparisons.findIndex((row) => row.declaredHours === null);
  const focusedIndex = comparisons.length === 1 ? 0 : firstEmptyIndex;

  const submitForm = handleSubmit(({ hours, otherEmployer, otherHours }) => {
    const changes = comparisons
      .map((row, index) => ({ ...row, hours: hours[index] ?? null }))
      // Saving a rejected declaration sends it again.
      .filter((row) => row.hours !== row.declaredHours || rejectedKeys.includes(row.employerKey));
    const addition =
      otherHours === null ? undefined : { employer: otherEmployer, hours: otherHours };
    if (changes.length === 0 && !addition) return onSaved(null);
    const isRemoval = !addition && changes.every((row) => row.hours === null);
    const onSuccess = (question: BasisQuestion | null) => {
      onSaved(question);
      toast.showSuccess(t(isRemoval ? 'check.form.removed' : 'check.form.saved'));
    };
    const onError = (error: unknown) => toast.showError(describeError(error));
    enterHours.mutate({ period, changes, addition }, { onSuccess, onError });
  });
  const fieldProps = { control, onSubmit: () => void submitForm() };

  return (
    <>
      {comparisons.map((comparison, index) => (
        <HoursField
          key={comparison.employerKey}
          {...fieldProps}
          index={index}
          comparison={comparison}
          autoFocus={index === focusedIndex}
        />
      ))}
      {hasOtherEmployer && <OtherEmployerFields {...fieldProps} comparisons={comparisons} />}
      {canAddEmployer && !hasOtherEmployer && (
        <Button
          variant="text"
          icon="plus"
          label={t('check.form.addEmployer')}
          onPress={() => setHasOtherEmployer(true)}
        />
      )}
      <Button label={t('common.save')} isLoading={enterHours.isPending} onPress={submitForm} />
    </>
  );
}

interface DeclarationSheetProps {
  /** Null closes the sheet. */
  target: DeclarationTarget | null;
  onClose: () => void;
}

/** Enters, changes and removes a period's figures, then asks the basis question if it applies. */
export function DeclarationSheet({ target, onClose }: DeclarationSheetProps) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormat();
  const formatPeriodDates = usePeriodDates();
  const confirmDiscard = useConfirmDiscard();
  const [isDirty, setIsDirty] = useState(false);
  const [question, setQuestion] = useState<BasisQuestion | null>(null);

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  function finishSave(pendingQuestion: BasisQuestion | null) {
    onClose();
    setQuestion(pendingQuestion);
  }

  return (
    <>
      <Sheet
        isOpen={target !== null}
        onClose={requestClose}
        title={t('check.form.title')}
        subtitle={
          target
            ? `${capitalizeText(formatPeriod(target.period))} · ${formatPeriodDates(target.period)}`
            : undefined
        }
      >
        {target && <DeclarationForm {...target} onDirtyChange={setIsDirty} onSaved={finishSave} />}
      </Sheet>
      <BasisQuestionSheet question={question} onClose={() => setQuestion(null)} />
    </>
  );
}
