import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { useConfirm } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { useToast } from '@/components/Toast';
import { useRevokeOtherSessions } from '@/hooks/useAccountActions';
import { useHasUnsentSubscription } from '@/hooks/useJobAlerts';
import { useRuntime } from '@/hooks/useRuntime';
import { useBackupState } from '@/hooks/useSyncStatus';

export function SessionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const confirm = useConfirm();
  const { session } = useRuntime();
  const revocation = useRevokeOtherSessions();
  const hasUnsentSubscription = useHasUnsentSubscription();
  const backupState = useBackupState();
  const unsentCount = (backupState?.unsentCount ?? 0) + (hasUnsentSubscription ? 1 : 0);
  const hasUnsentChanges = unsentCount > 0;

  function describeSignOut(): string {
    if (hasUnsentChanges) return t('settings.signOutUnsent', { count: unsentCount });
    return t(backupState ? 'settings.signOutMessage' : 'settings.signOutBackupUnknown');
  }

  async function signOut() {
    const isConfirmed = await confirm({
      icon: hasUnsentChanges ? 'alert-triangle' : 'log-out',
      isDestructive: hasUnsentChanges,
      title: t('settings.signOutTitle'),
      message: describeSignOut(),
      confirmLabel: t('settings.signOut'),
    });
    if (isConfirmed) session.signOut().catch(toast.showError);
  }

  async function signOutOtherPhones() {
    const isConfirmed = await confirm({
      icon: 'smartphone',
      title: t('settings.signOutOthersTitle'),
      message: t('settings.signOutOthersMessage'),
      confirmLabel: t('settings.signOutOthersConfirm'),
    });
    if (!isConfirmed) return;
    revocation
      .mutateAsync()
      .then(() => toast.showSuccess(t('settings.signOutOthersDone')), toast.showError);
  }

  return (
    <ListCard>
      <ListRow icon="log-out" tone="neutral" title={t('settings.signOut')} onPress={signOut} />
      <ListRow
        icon="smartphone"
        tone="neutral"
        title={t('settings.signOutOthers')}
        subtitle={t('settings.signOutOthersHint')}
        onPress={signOutOtherPhones}
      />
      <ListRow
        icon="trash-2"
        tone="danger"
        title={t('settings.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListCard>
  );
}
