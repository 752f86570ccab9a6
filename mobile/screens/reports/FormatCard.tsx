import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { RadioCard } from '@/components/RadioCard';
import { SectionHeader } from '@/components/SectionHeader';
import type { ReportFormat } from '@/lib/api/generated';

const FORMATS: ReportFormat[] = ['xlsx', 'pdf'];

interface FormatCardProps {
  value: ReportFormat;
  onChange: (format: ReportFormat) => void;
}

export function FormatCard({ value, onChange }: FormatCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader isInCard title={t('reports.format.label')} />
      <Column role="radiogroup" aria-label={t('reports.format.label')} gap="sm">
        {FORMATS.map((format) => (
          <RadioCard
            key={format}
            title={t(`reports.format.${format}`)}
            subtitle={t(`reports.formatHint.${format}`)}
            isSelected={format === value}
            onPress={() => onChange(format)}
          />
        ))}
      </Column>
    </Card>
  );
}
