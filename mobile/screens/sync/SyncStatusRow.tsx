import { DrawerActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useBackupState, useSyncStatus } from '@/hooks/useSyncStatus';
import { navigationRef } from '@/navigation/navigationRef';

import { useLastBackupText } from './useLastBackupText';

/** The drawer's footer. It opens the list of unsent changes. */
export function SyncStatusRow() {
  const { t } = useTranslation();
  const backupState = useBackupState();
  const lastBackupText = useLastBackupText();
  const isOnline = useIsOnline();
  const { isSyncing } = useSyncStatus();
  if (!backupState) return null;

  function describeState(blockedCount: number, unsentCount: number) {
    const subtitle = t('sync.status.safeOnPhone');
    if (blockedCount > 0) {
      const title = t('sync.status.blocked', { count: blockedCount });
      return { icon: 'alert-circle', tone: 'danger', title, subtitle } as const;
    }
    if (unsentCount === 0) {
      const title = t('sync.status.backedUp');
      return { icon: 'check-circle', tone: 'success', title, subtitle: lastBackupText } as const;
    }
    const waitingText = t('sync.status.waiting', { count: unsentCount });
    const title = isSyncing && isOnline ? t('sync.status.sending') : waitingText;
    return { icon: 'upload-cloud', tone: 'warning', title, subtitle } as const;
  }

  function openUnsent() {
    // The drawer's content is outside its navigator, so useNavigation cannot reach the drawer.
    navigationRef.dispatch(DrawerActions.closeDrawer());
    navigationRef.navigate('Unsent');
  }

  return (
    <ListRow
      {...describeState(backupState.blockedCount, backupState.unsentCount)}
      trailing={null}
      onPress={openUnsent}
    />
  );
}
