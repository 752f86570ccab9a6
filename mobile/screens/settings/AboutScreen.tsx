import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Mark } from '@/components/Mark';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useRuntime';

const CREDITS = [
  { key: 'towns', icon: 'map-pin' },
  { key: 'maps', icon: 'map' },
  { key: 'trades', icon: 'tool' },
  { key: 'design', icon: 'type' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Screen
      hasOverlap
      title={t('settings.about.title')}
      subtitle={t('settings.about.version', { version: appVersion })}
    >
      <Card alignItems="center" gap="sm" paddingVertical="xl">
        <Mark height={64} color="primary" />
        <Text variant="title">{t('common.appName')}</Text>
        <Text align="center">{t('common.tagline')}</Text>
        <Text variant="caption" align="center">
          {t('settings.about.independence')}
        </Text>
      </Card>
      <SectionHeader title={t('settings.about.credits')} />
      <ListCard>
        {CREDITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="neutral"
            title={t(`settings.about.${key}.title`)}
            subtitle={t(`settings.about.${key}.text`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
