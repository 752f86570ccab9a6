import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandScreen } from '@/components/BrandScreen';
import { Button } from '@/components/Button';
import { useAccount } from '@/hooks/useAccount';
import type { StackScreenProps } from '@/navigation/routes';

import { CodeCard } from './CodeCard';
import { EmailCard } from './EmailCard';

export function ReauthenticateScreen({ navigation }: StackScreenProps<'Reauthenticate'>) {
  const { t } = useTranslation();
  const { email } = useAccount();
  const [isCodeSent, setIsCodeSent] = useState(false);
  return (
    <BrandScreen>
      {isCodeSent ? (
        <CodeCard email={email} onSignedIn={() => navigation.goBack()} />
      ) : (
        <EmailCard isEmailFixed initialEmail={email} onCodeSent={() => setIsCodeSent(true)} />
      )}
      <Button variant="text" label={t('auth.later')} onPress={navigation.goBack} />
    </BrandScreen>
  );
}
