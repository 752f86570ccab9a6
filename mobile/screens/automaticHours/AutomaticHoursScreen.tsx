import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useAutomaticHoursSettings } from '@/hooks/useAutomaticHours';
import { useBackgroundPermission } from '@/hooks/useBackgroundPermission';
import type { StackScreenProps } from '@/navigation/routes';
import { NotificationsBanner } from '@/screens/reminders/NotificationsBanner';

import { LocationBanner } from './LocationBanner';
import { ModeCard } from './ModeCard';
import { MonitoredSites } from './MonitoredSites';
import { PrivacyPoints } from './PrivacyPoints';

export function AutomaticHoursScreen({ navigation }: StackScreenProps<'AutomaticHours'>) {
  const { t } = useTranslation();
  const query = useAutomaticHoursSettings();
  const location = useBackgroundPermission('backgroundLocation');

  return (
    <Screen title={t('automaticHours.title')} subtitle={t('automaticHours.subtitle')}>
      <QueryState query={query}>
        {({ mode, sites, regions, isHomeKnown }) => (
          <>
            {mode !== 'off' && <LocationBanner />}
            {mode !== 'off' && !location.isMissing && <NotificationsBanner />}
            <ModeCard currentMode={mode} />
            {mode === 'punch' && !isHomeKnown && (
              <Banner
                icon="home"
                message={t('automaticHours.homeUnknown')}
                action={{
                  label: t('automaticHours.editHome'),
                  onPress: () => navigation.navigate('Profile'),
                }}
              />
            )}
            {mode !== 'off' && (
              <>
                <SectionHeader title={t('automaticHours.sites.heading')} />
                <MonitoredSites sites={sites} regions={regions} />
              </>
            )}
            <SectionHeader title={t('automaticHours.privacy.heading')} />
            <Card paddingVertical={0}>
              <PrivacyPoints />
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
