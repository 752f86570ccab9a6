import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';

import { ExampleTable } from './ExampleTable';

export function ImportIntro({ onShareTemplate }: { onShareTemplate: () => void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        isCompact
        icon="upload"
        title={t('declaredImport.introTitle')}
        message={t('declaredImport.intro')}
      />
      <ExampleTable />
      <Text variant="caption">{t('declaredImport.limits')}</Text>
      <Button
        variant="tinted"
        icon="download"
        label={t('declaredImport.template.share')}
        onPress={onShareTemplate}
      />
    </Card>
  );
}
