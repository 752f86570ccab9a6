import { useTranslation } from 'react-i18next';

import { BreakdownBars } from '@/components/BreakdownBars';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StatTile } from '@/components/Figure';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { TileRow } from '@/components/TileRow';
import { useFormat } from '@/hooks/useFormat';
import type { YearSummary } from '@/lib/domain/yearSummary';
import { openDrawerScreen } from '@/navigation/navigationRef';

export function TaxCard({ summary }: { summary: YearSummary }) {
  const { t } = useTranslation();
  const { formatDistance, formatMoney } = useFormat();
  const { year, totals, centsByCategory } = summary;
  return (
    <Card>
      <SectionHeader isInCard title={t('year.tax.title')} />
      <TileRow minTileWidth={150}>
        <StatTile label={t('year.tax.distance')} value={formatDistance(totals.km)} />
        <StatTile label={t('year.tax.expenses')} value={formatMoney(totals.expenseCents)} />
      </TileRow>
      {centsByCategory.length > 0 && (
        <BreakdownBars
          color="success"
          items={centsByCategory.map((row) => ({
            ...row,
            label: t(`common.expenseCategory.${row.key}`),
            valueText: formatMoney(row.value),
          }))}
        />
      )}
      <Text variant="caption">{t('year.tax.note')}</Text>
      <Button
        variant="tinted"
        icon="grid"
        label={t('year.tax.export', { year })}
        onPress={() => openDrawerScreen({ screen: 'Reports', params: { year } })}
      />
    </Card>
  );
}
