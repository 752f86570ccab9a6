import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

export function WeekScreen() {
  const { t } = useTranslation();
  return <Screen leading="menu" title={t('navigation.week')} />;
}
