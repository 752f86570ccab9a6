import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function MissingEntryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('entry.title')}>
      <EmptyState
        icon="calendar"
        title={t('entry.missing')}
        message={t('entry.missingHint')}
        action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
