import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

export function ArchiveScreen() {
  const { t } = useTranslation();
  return <Screen leading="menu" title={t('navigation.archive')} />;
}
