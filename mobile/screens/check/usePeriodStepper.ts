import { useTranslation } from 'react-i18next';

import type { HeaderProps } from '@/components/Header';
import { useFormat } from '@/hooks/useFormat';
import { useCurrentPeriod } from '@/hooks/useHoursCheck';
import { capitalizeText } from '@/i18n/formatDates';
import { shiftPeriod } from '@/lib/domain/periods';

import { usePeriodDates } from './usePeriodDates';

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
