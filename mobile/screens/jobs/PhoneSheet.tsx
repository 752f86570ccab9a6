import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { useSaveProfilePhone } from '@/hooks/useJobAlerts';
import { getFailureCode } from '@/lib/api/ApiError';
import { phoneFormSchema } from '@/lib/domain/jobAlerts';

interface PhoneSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSaved: () => void;
}

function PhoneForm({ onSaved }: Pick<PhoneSheetProps, 'onSaved'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const savePhone = useSaveProfilePhone();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(phoneFormSchema),
    defaultValues: { phone: '' },
  });

  const submitPhone = handleSubmit(({ phone }) =>
    savePhone.mutate(phone, {
      onSuccess() {
        onSaved();
        toast.showSuccess(t('jobs.phone.saved'));
      },
      onError: (error) => setError('phone', { message: `errors.${getFailureCode(error)}` }),
    }),
  );

  return (
    <>
      <FormTextField
        autoFocus
        control={control}
        name="phone"
        keypad="phone"
        label={t('jobs.phone.label')}
        hint={t('jobs.phone.hint')}
        onSubmitEditing={() => submitPhone()}
      />
      <Button
        label={t('jobs.phone.submit')}
        isLoading={savePhone.isPending}
        onPress={submitPhone}
      />
    </>
  );
}

export function PhoneSheet({ isOpen, onClose, onSaved }: PhoneSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('jobs.phone.title')}>
      <PhoneForm onSaved={onSaved} />
    </Sheet>
  );
}
