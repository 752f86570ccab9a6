import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

/** Words `differenceHours` (logged − declared) from the worker's side, where missing is negative. */
export function useDifferenceText() {
  const { t } = useTranslation();
  const { formatSignedHours } = useFormat();
  return (differenceHours: number) =>
    t(differenceHours > 0 ? 'check.difference.missing' : 'check.difference.excess', {
      hours: formatSignedHours(-differenceHours),
    });
}
