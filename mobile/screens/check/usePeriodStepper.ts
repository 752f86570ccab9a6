import { useTranslation } from 'react-i18next';

import type { HeaderProps } from '@/components/Header';
import { useFormat } from '@/hooks/useFormat';
import { useCurrentPeriod, usePeriodBasis } from '@/hooks/useHoursCheck';
import { capitalizeText } from '@/i18n/formatDates';
import type { PeriodBasis } from '@/lib/api/generated';
import { getPeriodRange, shiftPeriod } from '@/lib/domain/periods';

/** Returns a function that gives a period's dates, on the user's basis by default. */
export function usePeriodDates() {
  const { formatDateRange } = useFormat();
  const userBasis = usePeriodBasis();
  return (period: string, basis: PeriodBasis = userBasis) => {
    const { startDate, endDate } = getPeriodRange(period, basis);
    return formatDateRange(startDate, endDate);
  };
}

export function usePeriodStepper(
  period: string,
  onChange: (period: string) => void,
  onLabelPress: () => void,
): HeaderProps['stepper'] {
  const { t } = useTranslation();
  const { formatPeriod } = useFormat();
  const formatPeriodDates = usePeriodDates();
  const currentPeriod = useCurrentPeriod();
  return {
    label: capitalizeText(formatPeriod(period)),
    caption: t('check.period.caption', { dates: formatPeriodDates(period) }),
    onLabelPress,
    previousLabel: t('check.period.previous'),
    nextLabel: t('check.period.next'),
    onPrevious: () => onChange(shiftPeriod(period, -1)),
    onNext: () => onChange(shiftPeriod(period, 1)),
    isNextDisabled: period >= currentPeriod,
  };
}
