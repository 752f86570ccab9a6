import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { OptionSheet } from '@/components/OptionSheet';
import { useSites } from '@/hooks/useSites';
import { getErrorMessage } from '@/i18n/errorMessages';

const SEARCH_THRESHOLD_COUNT = 7;

interface SitePickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  selectedSiteId?: string;
  /** Listed first, in this order. The other sites follow, most recently worked first. */
  firstSiteIds?: string[];
  onSelect: (siteId: string) => void;
  /** Omit to hide "New site". */
  onCreate?: () => void;
}

export function SitePickerSheet({
  selectedSiteId,
  firstSiteIds = [],
  onCreate,
  subtitle,
  ...sheetProps
}: SitePickerSheetProps) {
  const { t } = useTranslation();
  const { data: sites, error } = useSites();
  const activeSites = (sites ?? []).filter((site) => !site.archived || site.id === selectedSiteId);
  const orderedSites = [
    ...firstSiteIds.flatMap((id) => activeSites.filter((site) => site.id === id)),
    ...activeSites.filter((site) => !firstSiteIds.includes(site.id)),
  ];

  function getSubtitle(): string | undefined {
    if (!sites) return error ? getErrorMessage(t, error) : subtitle;
    return activeSites.length === 0 ? t('log.noSites') : subtitle;
  }

  function createSite() {
    sheetProps.onClose();
    onCreate?.();
  }

  return (
    <OptionSheet
      {...sheetProps}
      subtitle={getSubtitle()}
      selected={selectedSiteId}
      isSearchable={activeSites.length > SEARCH_THRESHOLD_COUNT}
      options={orderedSites.map(({ id, name, employer }) => ({
        value: id,
        label: name,
        description: employer,
        icon: 'map-pin',
      }))}
      footer={
        onCreate && (
          <Button variant="tinted" icon="plus" label={t('log.newSite')} onPress={createSite} />
        )
      }
    />
  );
}
