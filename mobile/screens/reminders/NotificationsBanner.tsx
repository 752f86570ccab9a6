import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '@/components/PermissionBanner';
import { useBackgroundPermission } from '@/hooks/useBackgroundPermission';

/** Renders nothing while notifications are allowed. `message` defaults to the reminders' one. */
export function NotificationsBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  const permission = useBackgroundPermission('notifications');
  return (
    <PermissionBanner
      permission={permission}
      icon="bell-off"
      message={message ?? t('reminders.notificationsOff')}
      requestLabel={t('reminders.allowNotifications')}
    />
  );
}
