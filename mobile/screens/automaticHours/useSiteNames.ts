import { useTranslation } from 'react-i18next';

import { useSites } from '@/hooks/useSites';

export function useSiteNames(): (siteIds: string[]) => string {
  const { t } = useTranslation();
  const { data: sites } = useSites();
  const getName = (siteId: string) =>
    sites ? (sites.find(({ id }) => id === siteId)?.name ?? t('punch.deletedSite')) : '';
  return (siteIds) => siteIds.map(getName).join(' / ');
}
