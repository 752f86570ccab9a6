import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, ListCard } from '@/components/Card';
import { useConfirm } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { useAccount } from '@/hooks/useAccount';
import { useAccountDeletion } from '@/hooks/useAccountActions';
import { useIsOnline } from '@/hooks/useIsOnline';

import { DataDownloadRow } from './DataDownloadRow';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const { email } = useAccount();
  const isOnline = useIsOnline();
  const deletion = useAccountDeletion();

  async function deleteAccount() {
    const isConfirmed = await confirm({
      icon: 'trash-2',
      isDestructive: true,
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
    });
    if (!isConfirmed) return;
    deletion
      .mutateAsync()
      .then(() => toast.showSuccess(t('settings.deletion.done')), toast.showError);
  }

  return (
    <Screen
      title={t('settings.deletion.screenTitle')}
      subtitle={email}
      footer={
        <Button
          variant="danger"
          label={t('settings.deletion.screenTitle')}
          isDisabled={!isOnline}
          isLoading={deletion.isPending}
          onPress={deleteAccount}
        />
      }
    >
      {!isOnline && <Banner icon="wifi-off" message={t('settings.deletion.offline')} />}
      <Card>
        <ListRow
          isCompact
          icon="alert-triangle"
          tone="danger"
          title={t('settings.deletion.warning')}
        />
        <Text color="mutedText">{t('settings.deletion.scope')}</Text>
        <Text color="mutedText">{t('settings.deletion.advice')}</Text>
      </Card>
      <ListCard>
        <DataDownloadRow />
      </ListCard>
    </Screen>
  );
}
