import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chips';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { CardSegment, ListScreen } from '@/components/ListScreen';
import { Pill } from '@/components/Pill';
import { QueryState } from '@/components/QueryState';
import { SearchField } from '@/components/SearchField';
import { useFormat } from '@/hooks/useFormat';
import { useSites } from '@/hooks/useSites';
import { useRefresh } from '@/hooks/useSyncStatus';
import type { SiteRecord } from '@/lib/domain/records';
import { matchesSearch } from '@/lib/domain/text';
import type { TabScreenProps } from '@/navigation/routes';

type Filter = 'active' | 'archived';

function SiteRow({ site, onPress }: { site: SiteRecord; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const distanceKm = site.isDriven ? site.oneWayKm : undefined;
  return (
    <ListRow
      icon={site.archived ? 'archive' : 'map-pin'}
      tone={site.archived ? 'neutral' : 'primary'}
      title={site.name}
      subtitle={`${site.employer} · ${t(`common.sector.${site.sector}`)}`}
      trailing={distanceKm !== undefined && <Pill label={formatDistance(distanceKm)} />}
      onPress={onPress}
    />
  );
}

export function SitesScreen({ navigation }: TabScreenProps<'Sites'>) {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const query = useSites();
  const [searchText, setSearchText] = useState('');
  const [chosenFilter, setChosenFilter] = useState<Filter>('active');
  const sites = query.data ?? [];
  const hasArchived = sites.some((site) => site.archived);
  const filter = hasArchived ? chosenFilter : 'active';
  const shownSites = sites.filter(
    (site) =>
      site.archived === (filter === 'archived') &&
      matchesSearch(`${site.name} ${site.employer} ${site.address}`, searchText),
  );
  const addSite = () => navigation.navigate('SiteEditor', {});
  const addAction = { icon: 'plus', label: t('sites.add'), onPress: addSite } as const;

  return (
    <ListScreen
      leading="menu"
      title={t('navigation.sites')}
      subtitle={t('sites.subtitle')}
      actions={[{ ...addAction, label: t('log.newSite') }]}
      onRefresh={refresh}
      data={shownSites}
      keyExtractor={(site) => site.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === shownSites.length - 1}>
          <SiteRow
            site={item}
            onPress={() => navigation.navigate('SiteEditor', { siteId: item.id })}
          />
        </CardSegment>
      )}
      listHeader={
        sites.length > 0 && (
          <>
            <SearchField
              label={t('sites.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            {hasArchived && (
              <Card padding="sm">
                <ChoiceChips<Filter>
                  isLabelHidden
                  label={t('sites.filter')}
                  options={[
                    { value: 'active', label: t('sites.active') },
                    { value: 'archived', label: t('sites.archived') },
                  ]}
                  value={filter}
                  onChange={setChosenFilter}
                />
              </Card>
            )}
          </>
        )
      }
      listEmpty={
        <QueryState
          query={query}
          empty={
            <EmptyState
              icon="map-pin"
              title={t('sites.emptyTitle')}
              message={t('sites.emptyMessage')}
              action={addAction}
            />
          }
        >
          {() => (
            <Card>
              <EmptyState isCompact icon="search" title={t('sites.noMatch')} action={addAction} />
            </Card>
          )}
        </QueryState>
      }
    />
  );
}
