import { useTranslation } from 'react-i18next';

import type { Locale } from '@/lib/api/generated';

export function useLocale(): Locale {
  return useTranslation().i18n.language === 'fr' ? 'fr' : 'en';
}
