import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { useCodeRequest } from '@/hooks/useSignIn';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ email, onSent }: { email: string; onSent: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const codeRequest = useCodeRequest();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  function handleCodeSent() {
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    toast.showSuccess(t('auth.codeSentAgain'));
    onSent();
  }

  if (remainingSeconds > 0) {
    const time = `0:${String(remainingSeconds).padStart(2, '0')}`;
    return <Text variant="caption">{t('auth.resendIn', { time })}</Text>;
  }
  return (
    <Button
      variant="text"
      label={t('auth.resend')}
      isLoading={codeRequest.isPending}
      onPress={() =>
        codeRequest.mutate(email, {
          onSuccess: handleCodeSent,
          onError: (error) => toast.showError(error),
        })
      }
    />
  );
}
