import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useToast } from '@/components/Toast';
import { useBackgroundPermission } from '@/hooks/useBackgroundPermission';

/** Renders nothing while notifications are allowed. */
export function NotificationsBanner() {
  const { t } = useTranslation();
  const toast = useToast();
  const { status, isMissing, requestOrOpenSettings } = useBackgroundPermission('notifications');
  if (!isMissing) return null;
  return (
    <Banner
      icon="bell-off"
      message={t('reminders.notificationsOff')}
      action={{
        label: t(status === 'blocked' ? 'common.openSettings' : 'reminders.allowNotifications'),
        onPress: () => requestOrOpenSettings().catch(toast.showError),
      }}
    />
  );
}
