import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandScreen } from '@/components/BrandScreen';
import { Button } from '@/components/Button';
import { usePreferences } from '@/hooks/usePreferences';
import { useRuntime } from '@/hooks/useRuntime';

import { CodeCard } from './CodeCard';
import { EmailCard } from './EmailCard';

export function SignInScreen() {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const { locale } = usePreferences();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeCard(codeRecipient: string) {
    setEmail(codeRecipient);
    setIsCodeSent(true);
  }

  return (
    <BrandScreen>
      {isCodeSent ? (
        <CodeCard email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailCard initialEmail={email} onCodeSent={showCodeCard} />
      )}
      <Button
        variant="text"
        icon="globe"
        label={t('auth.otherLanguage')}
        onPress={() => preferences.update({ locale: locale === 'fr' ? 'en' : 'fr' })}
      />
    </BrandScreen>
  );
}
