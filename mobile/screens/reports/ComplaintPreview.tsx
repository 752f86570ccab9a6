import { useTranslation } from 'react-i18next';

import { Card, DividedList } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { StatTile } from '@/components/Figure';
import { Column, Divider } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { TileRow } from '@/components/TileRow';
import { useFormat } from '@/hooks/useFormat';
import type { EmployerComparison } from '@/lib/api/generated';
import { hasDifference, summarizeComparisons } from '@/lib/domain/hoursCheck';
import { ComparisonRow } from '@/screens/check/ComparisonRow';

export function ComplaintPreview({ comparisons }: { comparisons: EmployerComparison[] }) {
  const { t } = useTranslation();
  const { formatHours, formatSignedHours } = useFormat();
  const { hasFigure, loggedHours, declaredHours, missingHours } = summarizeComparisons(comparisons);
  if (comparisons.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon="file-text"
          title={t('reports.complaint.emptyTitle')}
          message={t('reports.complaint.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <SectionHeader isInCard title={t('reports.complaint.previewTitle')} />
      {missingHours > 0 && (
        <StatTile
          tone="danger"
          label={t('reports.complaint.missing')}
          value={formatSignedHours(-missingHours)}
        />
      )}
      <TileRow minTileWidth={120}>
        <StatTile label={t('check.logged')} value={formatHours(loggedHours)} />
        {hasFigure && <StatTile label={t('check.declared')} value={formatHours(declaredHours)} />}
      </TileRow>
      <Column>
        <DividedList>
          {comparisons.map((comparison) => (
            <ComparisonRow key={comparison.employerKey} comparison={comparison} />
          ))}
        </DividedList>
        <Divider />
      </Column>
      <Text variant="caption">
        {comparisons.some(hasDifference)
          ? t('reports.complaint.evidence')
          : t('reports.complaint.noDifference')}
      </Text>
    </Card>
  );
}
