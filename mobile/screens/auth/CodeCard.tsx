import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CODE_LENGTH, CodeInput } from '@/components/CodeInput';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useWrappingEmail } from '@/components/useWrappingEmail';
import { useCodeVerification } from '@/hooks/useSignIn';
import { getErrorMessage } from '@/i18n/errorMessages';
import { getFailureCode } from '@/lib/api/ApiError';

import { ResendButton } from './ResendButton';

interface CodeCardProps {
  email: string;
  onChangeEmail?: () => void;
  onSignedIn?: () => void;
}

export function CodeCard({ email, onChangeEmail, onSignedIn }: CodeCardProps) {
  const { t } = useTranslation();
  const verification = useCodeVerification(email);
  const emailText = useWrappingEmail(email);
  const [code, setCode] = useState('');

  function verifyCode(enteredCode: string) {
    if (verification.isPending) return;
    verification.mutate(enteredCode, {
      onSuccess: onSignedIn,
      // After any other failure the code is kept for the retry.
      onError: (error) => getFailureCode(error) === 'invalid_code' && setCode(''),
    });
  }

  function clearCode() {
    setCode('');
    verification.reset();
  }

  return (
    <Card padding={20} paddingBottom="md">
      <Text variant="title" role="heading">
        {t('auth.codeTitle')}
      </Text>
      <Text color="mutedText">
        {t('auth.codeSentTo')} <Text weight="semibold">{emailText}</Text>. {t('auth.codeValidity')}
      </Text>
      <CodeInput
        label={t('auth.code')}
        value={code}
        onChangeText={setCode}
        onComplete={verifyCode}
        error={verification.isError ? getErrorMessage(t, verification.error) : undefined}
      />
      <Button
        label={t('auth.signIn')}
        isLoading={verification.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => verifyCode(code)}
      />
      <Row justifyContent="space-between" flexWrap="wrap" columnGap="md" minHeight="touchTarget">
        {onChangeEmail && (
          <Button variant="text" label={t('auth.changeEmail')} onPress={onChangeEmail} />
        )}
        <ResendButton email={email} onSent={clearCode} />
      </Row>
    </Card>
  );
}
