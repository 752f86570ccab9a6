import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { ListScreen } from '@/components/ListScreen';
import { QueryState } from '@/components/QueryState';
import { SearchField } from '@/components/SearchField';
import { useArchivedEntries, useArchiveGroups } from '@/hooks/useArchive';
import { useRefresh } from '@/hooks/useSyncStatus';
import { type ArchiveYear, searchArchive } from '@/lib/domain/archive';
import type { ArchivedEntry } from '@/lib/db/archiveRepository';
import { openTab } from '@/navigation/navigationRef';

import { ArchivedEntryRow } from './ArchivedEntryRow';
import { ArchiveYearCard } from './ArchiveYearCard';

export function ArchiveScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [openYear, setOpenYear] = useState<number | null>(null);
  const refresh = useRefresh();
  const query = useArchiveGroups();
  const years = searchArchive(query.data ?? [], searchText);
  const entriesQuery = useArchivedEntries(years.find(({ year }) => year === openYear));
  const entries = entriesQuery.data ?? [];
  const items = years.flatMap<ArchiveYear | ArchivedEntry>((archiveYear) =>
    archiveYear.year === openYear ? [archiveYear, ...entries] : [archiveYear],
  );

  function renderItem({ item }: { item: ArchiveYear | ArchivedEntry }) {
    if ('id' in item) {
      return (
        <ArchivedEntryRow
          entry={item}
          isFirst={item === entries[0]}
          isLast={item === entries.at(-1)}
        />
      );
    }
    const isOpen = item.year === openYear;
    const toggleYear = () => setOpenYear(isOpen ? null : item.year);
    return (
      <>
        <ArchiveYearCard archiveYear={item} isOpen={isOpen} onPress={toggleYear} />
        {isOpen && !entriesQuery.data && (
          <Column paddingBottom="md">
            <QueryState query={entriesQuery} />
          </Column>
        )}
      </>
    );
  }

  return (
    <ListScreen
      leading="menu"
      title={t('navigation.archive')}
      subtitle={t('archive.subtitle')}
      onRefresh={refresh}
      data={items}
      keyExtractor={(item) => ('id' in item ? item.id : String(item.year))}
      getItemType={(item) => ('id' in item ? 'entry' : 'year')}
      renderItem={renderItem}
      listHeader={
        !!query.data?.length && (
          <SearchField label={t('sites.search')} value={searchText} onChangeText={setSearchText} />
        )
      }
      listEmpty={
        <QueryState
          query={query}
          empty={
            <EmptyState
              icon="archive"
              title={t('archive.emptyTitle')}
              message={t('archive.emptyMessage')}
              action={{ label: t('archive.openWeek'), onPress: () => openTab({ screen: 'Week' }) }}
            />
          }
        >
          {() => (
            <Card>
              <EmptyState isCompact icon="search" title={t('common.noMatches')} />
            </Card>
          )}
        </QueryState>
      }
    />
  );
}
