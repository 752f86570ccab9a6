import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useToast } from '@/components/Toast';
import { useBackgroundPermission } from '@/hooks/useBackgroundPermission';

/** Renders nothing while background location is allowed. */
export function LocationBanner() {
  const { t } = useTranslation();
  const toast = useToast();
  const { status, isMissing, requestOrOpenSettings } =
    useBackgroundPermission('backgroundLocation');
  if (!isMissing) return null;
  return (
    <Banner
      icon="map-pin"
      message={t('automaticHours.locationOff')}
      action={{
        label: t(status === 'blocked' ? 'common.openSettings' : 'automaticHours.allowLocation'),
        onPress: () => requestOrOpenSettings().catch(toast.showError),
      }}
    />
  );
}
