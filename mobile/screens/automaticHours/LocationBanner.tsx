import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '@/components/PermissionBanner';
import { useBackgroundPermission } from '@/hooks/useBackgroundPermission';

/** Renders nothing while background location is allowed. */
export function LocationBanner() {
  const { t } = useTranslation();
  const permission = useBackgroundPermission('backgroundLocation');
  return (
    <PermissionBanner
      permission={permission}
      icon="map-pin"
      message={t('automaticHours.locationOff')}
      requestLabel={t('automaticHours.allowLocation')}
    />
  );
}
