import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

export function EmployerScreen() {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')} />;
}
