import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/Figure';
import { Column, Row } from '@/components/Layout';
import { useFormat } from '@/hooks/useFormat';
import type { Totals } from '@/lib/domain/totals';

/** The columns align from card to card, and a longer total wraps whole instead of breaking. */
export function TotalsFigures(totals: Pick<Totals, 'regularHours' | 'overtimeHours' | 'km'>) {
  const { t } = useTranslation();
  const { formatHours, formatDistance } = useFormat();
  return (
    <Row flexWrap="wrap" columnGap="md" rowGap="sm">
      <Column minWidth="34%">
        {' '}
        <Figure
          label={t('common.regular')}
          value={formatHours(totals.regularHours)}
          dotColor="regularHours"
        />
      </Column>
      <Column minWidth="23%">
        {' '}
        <Figure
          label={t('common.overtime')}
          value={formatHours(totals.overtimeHours)}
          dotColor="overtimeHours"
        />
      </Column>{' '}
      <Figure label={t('home.travel')} value={formatDistance(totals.km)} />
    </Row>
  );
}
