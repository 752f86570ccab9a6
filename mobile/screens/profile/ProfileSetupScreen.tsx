import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  return <Screen leading="none" title={t('common.appName')} />;
}
