import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/SelectField';
import { useFormat } from '@/hooks/useFormat';
import { capitalizeText } from '@/i18n/formatDates';
import type { PeriodBasis } from '@/lib/api/generated';
import { getPeriodRange, shiftPeriod } from '@/lib/domain/periods';

const LISTED_PERIOD_COUNT = 60;

interface BalancePeriodFieldProps {
  currentPeriod: string;
  basis: PeriodBasis;
  value: string;
  onChange: (period: string) => void;
}

export function BalancePeriodField({
  currentPeriod,
  basis,
  value,
  onChange,
}: BalancePeriodFieldProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatPeriod } = useFormat();
  const recentPeriods = Array.from({ length: LISTED_PERIOD_COUNT }, (_, index) =>
    shiftPeriod(currentPeriod, -index),
  );
  const options = [...new Set([...recentPeriods, value])].map((period) => {
    const { startDate, endDate } = getPeriodRange(period, basis);
    const description = formatDateRange(startDate, endDate);
    return { value: period, label: capitalizeText(formatPeriod(period)), description };
  });
  const date = formatDate(getPeriodRange(value, basis).endDate, 'mediumWithYear');
  return (
    <SelectField
      label={t('year.apprentice.balancePeriod')}
      hint={t('year.apprentice.balancePeriodHint', { date })}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
