import { useTranslation } from 'react-i18next';

import type { PermissionStatus } from '@/lib/services/types';

import { Banner } from './Banner';
import type { IconName } from './Icon';
import { useToast } from './Toast';

interface PermissionBannerProps {
  permission: { status: PermissionStatus | undefined; requestOrOpenSettings: () => Promise<void> };
  icon: IconName;
  message: string;
  /** The action's label while the system can still show its prompt. */
  requestLabel: string;
}

/** Renders nothing while the permission is granted or its status is loading. */
export function PermissionBanner({
  permission,
  icon,
  message,
  requestLabel,
}: PermissionBannerProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { status, requestOrOpenSettings } = permission;
  if (status === undefined || status === 'granted') return null;
  const label = status === 'blocked' ? t('common.openSettings') : requestLabel;
  const onPress = () => requestOrOpenSettings().catch(toast.showError);
  return <Banner icon={icon} message={message} action={{ label, onPress }} />;
}
