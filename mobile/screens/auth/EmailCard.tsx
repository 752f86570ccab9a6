import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { Text } from '@/components/Text';
import { useCodeRequest } from '@/hooks/useSignIn';
import { getErrorMessage } from '@/i18n/errorMessages';
import { emailSchema } from '@/lib/domain/fieldSchemas';

const formSchema = z.object({ email: emailSchema });

interface EmailCardProps {
  initialEmail: string;
  /** Signing in again must use the account's own email. */
  isEmailFixed?: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailCard({ initialEmail, isEmailFixed = false, onCodeSent }: EmailCardProps) {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const submitEmail = handleSubmit(({ email }) =>
    codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) }),
  );

  return (
    <Card padding={20}>
      <Text variant="title" role="heading">
        {t(isEmailFixed ? 'auth.againTitle' : 'auth.emailTitle')}
      </Text>
      <Text color="mutedText">{t(isEmailFixed ? 'auth.againMessage' : 'auth.emailMessage')}</Text>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        keypad="email"
        enterKeyHint="send"
        isReadOnly={isEmailFixed}
        onSubmitEditing={() => submitEmail()}
      />
      {codeRequest.isError && (
        <Banner tone="danger" message={getErrorMessage(t, codeRequest.error)} />
      )}
      <Button
        label={t(codeRequest.isError ? 'common.retry' : 'auth.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={submitEmail}
      />
    </Card>
  );
}
