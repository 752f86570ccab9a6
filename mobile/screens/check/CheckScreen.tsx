import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

export function CheckScreen() {
  const { t } = useTranslation();
  return <Screen leading="menu" title={t('navigation.check')} />;
}
