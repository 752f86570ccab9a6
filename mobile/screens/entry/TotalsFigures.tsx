import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/Figure';
import { Row } from '@/components/Layout';
import { useFormat } from '@/hooks/useFormat';
import type { Totals } from '@/lib/domain/totals';

/** Each figure takes its own width, so that a long total wraps whole instead of breaking. */
export function TotalsFigures(totals: Pick<Totals, 'regularHours' | 'overtimeHours' | 'km'>) {
  const { t } = useTranslation();
  const { formatHours, formatDistance } = useFormat();
  return (
    <Row flexWrap="wrap" justifyContent="space-between" columnGap="md" rowGap="sm">
      <Figure
        label={t('common.regular')}
        value={formatHours(totals.regularHours)}
        dotColor="regularHours"
      />
      <Figure
        label={t('common.overtime')}
        value={formatHours(totals.overtimeHours)}
        dotColor="overtimeHours"
      />
      <Figure label={t('home.travel')} value={formatDistance(totals.km)} />
    </Row>
  );
}
