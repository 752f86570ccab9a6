import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card, DividedList } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';

const EXAMPLE_ROWS = [
  { period: '2026-05', hours: 152.5 },
  { period: '2026-06', hours: 160 },
];

interface ExampleRowProps {
  period: string;
  employer: string;
  hours: string;
  isHeader?: boolean;
}

function ExampleRow({ period, employer, hours, isHeader = false }: ExampleRowProps) {
  const textProps = {
    variant: 'note',
    weight: isHeader ? 'bold' : 'regular',
    maxScale: 1,
  } as const;
  return (
    <Row gap="sm" paddingVertical="sm">
      <Text {...textProps} flex={5.5}>
        {period}
      </Text>
      <Text {...textProps} flex={8}>
        {employer}
      </Text>
      <Text {...textProps} flex={4} align="right">
        {hours}
      </Text>
    </Row>
  );
}

export function ImportIntro({ onShareTemplate }: { onShareTemplate: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Card>
      <EmptyState
        isCompact
        icon="upload"
        title={t('declaredImport.introTitle')}
        message={t('declaredImport.intro')}
      />
      <Column paddingHorizontal="md" borderRadius="field" backgroundColor="mutedSurface">
        <DividedList>
          <ExampleRow
            isHeader
            period={t('declaredImport.columns.period')}
            employer={t('declaredImport.columns.employer')}
            hours={t('declaredImport.columns.hours')}
          />
          {EXAMPLE_ROWS.map(({ period, hours }) => (
            <ExampleRow
              key={period}
              period={period}
              employer={t('declaredImport.exampleEmployer')}
              hours={formatNumber(hours)}
            />
          ))}
        </DividedList>
      </Column>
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
