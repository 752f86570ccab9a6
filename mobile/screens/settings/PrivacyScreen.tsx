import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';

const TOPICS = [
  { key: 'employer', icon: 'eye-off' },
  { key: 'stored', icon: 'database' },
  { key: 'position', icon: 'map-pin' },
  { key: 'others', icon: 'share-2' },
  { key: 'control', icon: 'user-check' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      hasOverlap
      title={t('settings.privacy.title')}
      subtitle={t('settings.privacy.subtitle')}
    >
      {TOPICS.map(({ key, icon }) => (
        <Card key={key}>
          <ListRow isCompact icon={icon} title={t(`settings.privacy.${key}.title`)} />
          <Text color="mutedText">{t(`settings.privacy.${key}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
