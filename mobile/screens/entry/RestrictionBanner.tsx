import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import type { EditRestriction } from '@/lib/domain/editWindow';

interface RestrictionBannerProps {
  restriction: EditRestriction;
  hasUnsavedChanges?: boolean;
}

export function RestrictionBanner({ restriction, hasUnsavedChanges }: RestrictionBannerProps) {
  const { t } = useTranslation();
  const reason = t(`log.violation.${restriction}`);
  return (
    <Banner
      icon={restriction === 'offline' ? 'lock' : 'archive'}
      tone={restriction === 'offline' ? 'warning' : 'primary'}
      message={hasUnsavedChanges ? `${reason} ${t('entry.keptOffline')}` : reason}
    />
  );
}
