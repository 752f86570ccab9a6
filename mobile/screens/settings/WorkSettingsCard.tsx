import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chips';
import { Divider } from '@/components/Layout';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { useFormat } from '@/hooks/useFormat';
import { useUpdateProfile } from '@/hooks/useProfile';
import type { DistanceUnit, Profile, ProfileFields } from '@/lib/api/generated';
import { DEFAULT_THRESHOLD_HOURS, LIMITS } from '@/lib/domain/limits';

/** Settings that change a result. They are part of the profile, so they follow the account. */
export function WorkSettingsCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { formatHours } = useFormat();
  const updateProfile = useUpdateProfile();
  const saveFields = (fields: ProfileFields) =>
    updateProfile.mutateAsync(fields).catch(toast.showError);

  return (
    <Card>
      <Stepper
        label={t('settings.threshold')}
        value={profile.overtimeThresholdHours ?? DEFAULT_THRESHOLD_HOURS}
        min={LIMITS.minimumThresholdHours}
        max={LIMITS.maximumThresholdHours}
        step={0.5}
        formatValue={formatHours}
        onChange={(overtimeThresholdHours) => saveFields({ overtimeThresholdHours })}
      />
      <Text variant="caption">{t('settings.thresholdHint')}</Text>
      <Divider />
      <ChoiceChips<DistanceUnit>
        label={t('settings.distanceUnit')}
        options={[
          { value: 'km', label: t('settings.kilometres') },
          { value: 'mi', label: t('settings.miles') },
        ]}
        value={profile.distanceUnit ?? 'km'}
        onChange={(distanceUnit) => saveFields({ distanceUnit })}
      />
    </Card>
  );
}
