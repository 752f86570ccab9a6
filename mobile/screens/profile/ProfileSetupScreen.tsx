import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useToast } from '@/components/Toast';
import { useInvalidFormToast } from '@/components/useInvalidFormToast';
import { useAccount } from '@/hooks/useAccount';
import { useUpdateProfile } from '@/hooks/useProfile';
import { useLocale } from '@/i18n/useLocale';
import { OtherAccountButton } from '@/screens/auth/OtherAccountButton';

import { HomeCard, RegionsCard, TradeCard } from './ProfileCards';
import { useProfileForm } from './useProfileForm';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const locale = useLocale();
  const toast = useToast();
  const showInvalidToast = useInvalidFormToast();
  const { email } = useAccount();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit } = useProfileForm();
  const submitProfile = handleSubmit(
    (fields) => updateProfile.mutateAsync({ ...fields, locale }).catch(toast.showError),
    showInvalidToast,
  );

  return (
    <Screen
      hasOverlap
      leading="none"
      title={t('profile.setupTitle')}
      subtitle={email}
      footer={
        <Button
          label={t('profile.start')}
          isLoading={updateProfile.isPending}
          onPress={submitProfile}
        />
      }
    >
      <TradeCard control={control} />
      <HomeCard control={control} />
      <RegionsCard control={control} />
      <OtherAccountButton />
    </Screen>
  );
}
