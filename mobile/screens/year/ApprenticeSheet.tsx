import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { useToast } from '@/components/Toast';
import { useConfirmDiscard } from '@/components/useDiscardGuard';
import { useFormat } from '@/hooks/useFormat';
import { usePeriodBasis } from '@/hooks/useHoursCheck';
import { useUpdateProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';
import type { Profile, ProfileFields } from '@/lib/api/generated';
import {
  APPRENTICE_PERIOD_HOURS,
  apprenticeFormSchema,
  MAXIMUM_APPRENTICE_PERIOD_COUNT,
} from '@/lib/domain/apprenticeship';
import { getPeriodOfDate, shiftPeriod } from '@/lib/domain/periods';

import { BalancePeriodField } from './BalancePeriodField';

interface ApprenticeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  profile: Profile;
  tradePeriodCount: number;
}

function useApprenticeForm(
  { onClose, profile, tradePeriodCount }: ApprenticeSheetProps,
  currentPeriod: string,
) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const { formatDecimalInput } = useFormat();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(apprenticeFormSchema),
    values: {
      apprenticePeriodCount: profile.apprenticePeriodCount || tradePeriodCount,
      openingBalanceHours: formatDecimalInput(profile.openingBalanceHours),
      openingBalancePeriod: profile.openingBalancePeriod ?? shiftPeriod(currentPeriod, -1),
    },
  });
  const { isDirty } = useFormState({ control });

  function closeSheet() {
    onClose();
    reset();
  }

  function saveFields(fields: ProfileFields, message: string) {
    updateProfile.mutate(fields, {
      onError: toast.showError,
      onSuccess() {
        closeSheet();
        toast.showSuccess(message);
      },
    });
  }

  return {
    control,
    isSaving: updateProfile.isPending,
    submitForm: handleSubmit((fields) => saveFields(fields, t('year.apprentice.saved'))),
    disableApprenticeship: () =>
      saveFields({ apprenticePeriodCount: 0 }, t('year.apprentice.stopped')),
    async requestClose() {
      if (!isDirty || (await confirmDiscard())) closeSheet();
    },
  };
}

export function ApprenticeSheet(props: ApprenticeSheetProps) {
  const { t } = useTranslation();
  const { formatHours } = useFormat();
  const periodBasis = usePeriodBasis();
  const currentPeriod = getPeriodOfDate(useToday(), periodBasis);
  const { control, isSaving, submitForm, disableApprenticeship, requestClose } = useApprenticeForm(
    props,
    currentPeriod,
  );
  const { field: periodField } = useController({ control, name: 'openingBalancePeriod' });
  const { field: countField } = useController({ control, name: 'apprenticePeriodCount' });
  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={requestClose}
      title={t('year.apprentice.title')}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="openingBalanceHours"
        keypad="decimal"
        suffix="h"
        label={t('year.apprentice.balance')}
        hint={t('year.apprentice.balanceHint')}
      />
      <BalancePeriodField
        currentPeriod={currentPeriod}
        basis={periodBasis}
        value={periodField.value}
        onChange={periodField.onChange}
      />
      <Stepper
        label={t('year.apprentice.periodCount')}
        description={t('year.apprentice.periodCountHint', {
          hours: formatHours(APPRENTICE_PERIOD_HOURS),
        })}
        min={1}
        max={MAXIMUM_APPRENTICE_PERIOD_COUNT}
        step={1}
        formatValue={String}
        value={countField.value}
        onChange={countField.onChange}
      />
      {!!props.profile.apprenticePeriodCount && (
        <Button variant="text" label={t('year.apprentice.stop')} onPress={disableApprenticeship} />
      )}
    </Sheet>
  );
}
