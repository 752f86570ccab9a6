import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { BrandScreen } from '@/components/BrandScreen';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useRefresh, useSyncStatus } from '@/hooks/useSyncStatus';

import { OtherAccountButton } from './OtherAccountButton';

const INITIAL_PROGRESS = 0.1;

export function FirstSyncScreen() {
  const { t } = useTranslation();
  const { isSyncing, pullProgress, failureCode } = useSyncStatus();
  const refresh = useRefresh();
  return (
    <BrandScreen>
      <Card padding={20}>
        <Text variant="title" role="heading">
          {t('auth.firstSyncTitle')}
        </Text>
        <Text color="mutedText">{t('auth.firstSyncMessage')}</Text>
        <ProgressBar
          label={t('auth.firstSyncTitle')}
          total={1}
          segments={[
            { value: Math.max(INITIAL_PROGRESS, pullProgress ?? 0), color: 'regularHours' },
          ]}
        />
        {failureCode && (
          <>
            <Banner tone="danger" message={t([`errors.${failureCode}`, 'errors.unknown'])} />
            <Button label={t('common.retry')} isLoading={isSyncing} onPress={refresh} />
          </>
        )}
      </Card>
      {failureCode && <OtherAccountButton />}
    </BrandScreen>
  );
}
