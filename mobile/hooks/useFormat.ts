import { useMemo } from 'react';

import { createFormatter, type Formatter } from '@/i18n/format';

import { usePreferences } from './usePreferences';

export function useFormat(): Formatter {
  const { locale, distanceUnit } = usePreferences();
  return useMemo(() => createFormatter(locale, distanceUnit), [locale, distanceUnit]);
}
