import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';

interface DiagnosticLogCardProps {
  log: string;
  isAttached: boolean;
  onChange: (isAttached: boolean) => void;
}

export function DiagnosticLogCard({ log, isAttached, onChange }: DiagnosticLogCardProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <SwitchRow
        isCompact
        label={t('support.log.attach')}
        description={t('support.log.description')}
        value={isAttached}
        onChange={onChange}
      />
      <Button
        variant="muted"
        icon="file-text"
        label={t('support.log.read')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('support.log.title')}
        subtitle={t('support.log.subtitle')}
      >
        <Column padding="lg" borderRadius="field" backgroundColor="mutedSurface">
          <Text variant="note">{log}</Text>
        </Column>
      </Sheet>
    </Card>
  );
}
