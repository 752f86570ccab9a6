import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

export function YearScreen() {
  const { t } = useTranslation();
  return <Screen leading="menu" title={t('navigation.year')} />;
}
