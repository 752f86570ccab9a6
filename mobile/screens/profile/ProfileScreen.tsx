import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useToast } from '@/components/Toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useInvalidFormToast } from '@/components/useInvalidFormToast';
import { useProfileSnapshot, useUpdateProfile } from '@/hooks/useProfile';
import type { Profile } from '@/lib/api/generated';

import { HomeCard, RegionsCard, TradeCard } from './ProfileCards';
import { useProfileForm } from './useProfileForm';

function ProfileForm({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const showInvalidToast = useInvalidFormToast();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit } = useProfileForm(profile);
  const { allowLeaving } = useDiscardGuard(useFormState({ control }).isDirty);

  function handleProfileSaved() {
    toast.showSuccess(t('profile.saved'));
    allowLeaving();
    navigation.goBack();
  }

  const submitProfile = handleSubmit(
    (fields) => updateProfile.mutateAsync(fields).then(handleProfileSaved, toast.showError),
    showInvalidToast,
  );

  return (
    <Screen
      title={t('profile.title')}
      subtitle={profile.email}
      footer={
        <Button
          label={t('common.save')}
          isLoading={updateProfile.isPending}
          onPress={submitProfile}
        />
      }
    >
      <Card>
        <ListRow
          isCompact
          icon="user"
          title={t('profile.youTitle')}
          subtitle={t('profile.youHint')}
        />
        <FormTextField control={control} name="name" keypad="name" label={t('profile.name')} />
        <FormTextField control={control} name="phone" keypad="phone" label={t('profile.phone')} />
        <FormTextField
          control={control}
          name="hourlyRate"
          keypad="decimal"
          suffix="$"
          label={t('profile.hourlyRate')}
          hint={t('profile.hourlyRateHint')}
        />
      </Card>
      <TradeCard control={control} />
      <HomeCard control={control} />
      <RegionsCard control={control} />
    </Screen>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const query = useProfileSnapshot();
  if (query.data) return <ProfileForm profile={query.data} />;
  return (
    <Screen title={t('profile.title')}>
      <QueryState query={query} />
    </Screen>
  );
}
