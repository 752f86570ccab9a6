import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { CardSegment, ListScreen } from '@/components/ListScreen';
import { QueryState } from '@/components/QueryState';
import { SectionHeader } from '@/components/SectionHeader';
import { useToast } from '@/components/Toast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { useRefresh } from '@/hooks/useSyncStatus';
import { useRetryUnsent, useUnsentItems } from '@/hooks/useUnsent';
import type { UnsentItem } from '@/lib/db/unsentRepository';
import { toLocalDate } from '@/lib/domain/dates';
import { openTab } from '@/navigation/navigationRef';
import type { StackScreenProps } from '@/navigation/routes';

import { ConflictSheet } from './ConflictSheet';
import { ConnectionBanner } from './ConnectionBanner';
import { UnsentRow } from './UnsentRow';
import { useLastBackupText } from './useLastBackupText';

type Navigation = StackScreenProps<'Unsent'>['navigation'];

/** Opens the screen on which `item` can be fixed. Undefined if its record is deleted. */
function getOpener(navigation: Navigation, item: UnsentItem): (() => void) | undefined {
  if (item.isDeleted || !item.content) return undefined;
  switch (item.type) {
    case 'entry':
      return () => navigation.navigate('EntryEditor', { entryId: item.id });
    case 'photo':
      return () => navigation.navigate('EntryEditor', { entryId: item.entryId });
    case 'site':
      return () => navigation.navigate('SiteEditor', { siteId: item.id });
    case 'punch': {
      const date = toLocalDate(new Date(item.content.inAt));
      const isOpen = item.content.status === 'open';
      return () => openTab(isOpen ? { screen: 'Home' } : { screen: 'Week', params: { date } });
    }
    case 'declaredHours': {
      const { period } = item.content;
      return () => openTab({ screen: 'Check', params: { period } });
    }
    case 'employerAlias':
      return () => openTab({ screen: 'Check' });
    case 'profile':
      return () =>
        item.failureCode === 'invalid_phone'
          ? openTab({ screen: 'Jobs' })
          : navigation.navigate('Profile');
  }
}

function getSection(item: UnsentItem | undefined) {
  return item && (item.status === 'pending' ? 'waiting' : 'blocked');
}

export function UnsentScreen({ navigation }: StackScreenProps<'Unsent'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const query = useUnsentItems();
  const retry = useRetryUnsent();
  const refresh = useRefresh();
  const isOnline = useIsOnline();
  const { needsReauthentication } = useSession();
  const lastBackupText = useLastBackupText();
  const [conflictId, setConflictId] = useState<string | null>(null);
  const items = query.data ?? [];
  const sendAll = () => retry.mutate(undefined, { onError: toast.showError });

  function renderItem({ item, index }: { item: UnsentItem; index: number }) {
    const section = item.status === 'pending' ? 'waiting' : 'blocked';
    const isFirst = section !== getSection(items[index - 1]);
    const openConflict = () => setConflictId(item.id);
    return (
      <>
        {isFirst && (
          <Column paddingTop={index === 0 ? 0 : 'lg'} paddingBottom="md">
            <SectionHeader title={t(`sync.unsent.${section}`)} />
          </Column>
        )}
        <CardSegment isFirst={isFirst} isLast={section !== getSection(items[index + 1])}>
          <UnsentRow
            item={item}
            onPress={item.status === 'conflict' ? openConflict : getOpener(navigation, item)}
          />
        </CardSegment>
      </>
    );
  }

  const emptyState = (
    <EmptyState
      icon="check-circle"
      tone="success"
      title={t('sync.status.backedUp')}
      message={t('sync.unsent.emptyHint')}
    />
  );
  const canRetry = items.length === 0 || items.some(({ status }) => status !== 'conflict');
  return (
    <>
      <ListScreen
        title={t('sync.unsent.title')}
        subtitle={lastBackupText && t('sync.unsent.lastBackup', { time: lastBackupText })}
        onRefresh={refresh}
        data={items}
        extraData={items}
        keyExtractor={({ type, id }) => `${type} ${id}`}
        renderItem={renderItem}
        listHeader={(!isOnline || needsReauthentication) && <ConnectionBanner />}
        listEmpty={<QueryState query={query} empty={emptyState} />}
        footer={
          canRetry && (
            <Button
              icon="refresh-cw"
              variant={items.length > 0 ? 'primary' : 'tinted'}
              label={t(items.length > 0 ? 'sync.unsent.retry' : 'sync.unsent.check')}
              isLoading={retry.isPending}
              onPress={sendAll}
            />
          )
        }
      />
      <ConflictSheet entryId={conflictId} onClose={() => setConflictId(null)} />
    </>
  );
}
