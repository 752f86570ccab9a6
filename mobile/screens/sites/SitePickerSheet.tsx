import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { OptionSheet } from '@/components/OptionSheet';
import { QueryState } from '@/components/QueryState';
import { useSites } from '@/hooks/useSites';

const MAX_COUNT_WITHOUT_SEARCH = 7;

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
  const query = useSites();
  const activeSites = (query.data ?? []).filter(
    (site) => !site.archived || site.id === selectedSiteId,
  );
  const orderedSites = [
    ...firstSiteIds.flatMap((id) => activeSites.filter((site) => site.id === id)),
    ...activeSites.filter((site) => !firstSiteIds.includes(site.id)),
  ];

  function createSite() {
    sheetProps.onClose();
    onCreate?.();
  }

  return (
    <OptionSheet
      {...sheetProps}
      subtitle={query.data && activeSites.length === 0 ? t('log.noSites') : subtitle}
      selected={selectedSiteId}
      isSearchable={activeSites.length > MAX_COUNT_WITHOUT_SEARCH}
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
    >
      <QueryState query={query} />
    </OptionSheet>
  );
}
