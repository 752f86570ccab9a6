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

import { ConflictSheet } from './ConflictSheet';
import { ConnectionBanner } from './ConnectionBanner';
import { getOpenHandler } from './unsentNavigation';
import { UnsentRow } from './UnsentRow';
import { useLastBackupText } from './useLastBackupText';

function getSection(item: UnsentItem) {
  return item.status === 'pending' ? 'waiting' : 'blocked';
}

export function UnsentScreen() {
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
  const sections = items.map(getSection);
  const sendItems = () => retry.mutate(undefined, { onError: toast.showError });

  function renderItem({ item, index }: { item: UnsentItem; index: number }) {
    const section = getSection(item);
    const isFirst = sections[index - 1] !== section;
    const openConflict = () => setConflictId(item.id);
    return (
      <>
        {isFirst && (
          <Column paddingTop={index === 0 ? 0 : 'lg'} paddingBottom="md">
            <SectionHeader title={t(`sync.unsent.${section}`)} />
          </Column>
        )}
        <CardSegment isFirst={isFirst} isLast={sections[index + 1] !== section}>
          <UnsentRow
            item={item}
            onPress={item.status === 'conflict' ? openConflict : getOpenHandler(item)}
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
              onPress={sendItems}
            />
          )
        }
      />
      <ConflictSheet entryId={conflictId} onClose={() => setConflictId(null)} />
    </>
  );
}
