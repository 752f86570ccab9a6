import { useMemo } from 'react';

import { createDateFormatter } from './formatDates';
import { useLocale } from './useLocale';

/** For design system components, which have no access to the user's preferences. */
export function useDateFormat() {
  const locale = useLocale();
  return useMemo(() => createDateFormatter(locale), [locale]);
}
