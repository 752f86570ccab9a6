import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { QueryState } from '@/components/QueryState';
import { RadioCard } from '@/components/RadioCard';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { useAutomaticHoursActions, useAutomaticHoursSettings } from '@/hooks/useAutomaticHours';
import { useBackgroundPermission } from '@/hooks/useBackgroundPermission';
import { AUTOMATIC_HOURS_MODES, type AutomaticHoursMode } from '@/lib/domain/automaticHoursMode';
import type { StackScreenProps } from '@/navigation/routes';
import { NotificationsBanner } from '@/screens/reminders/NotificationsBanner';

import { LocationBanner } from './LocationBanner';
import { MonitoredSites } from './MonitoredSites';
import { PrivacyPoints } from './PrivacyPoints';

export function AutomaticHoursScreen({ navigation }: StackScreenProps<'AutomaticHours'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const query = useAutomaticHoursSettings();
  const { setMode } = useAutomaticHoursActions();
  const location = useBackgroundPermission('backgroundLocation');
  const notifications = useBackgroundPermission('notifications');
  const [modeAwaitingConsent, setModeAwaitingConsent] = useState<AutomaticHoursMode | null>(null);

  async function saveMode(mode: AutomaticHoursMode) {
    await setMode(mode);
    if (mode !== 'off') {
      // The mode is kept after a refusal, so that a grant in the system settings completes it.
      if (!(await location.request())) return;
      if (notifications.isMissing) await notifications.request();
    }
    toast.showSuccess(t(`automaticHours.mode.${mode}.saved`));
  }

  function selectMode(mode: AutomaticHoursMode, currentMode: AutomaticHoursMode) {
    if (mode === currentMode) return;
    if (currentMode === 'off') setModeAwaitingConsent(mode);
    else saveMode(mode).catch(toast.showError);
  }

  function acceptConsent() {
    setModeAwaitingConsent(null);
    if (modeAwaitingConsent) saveMode(modeAwaitingConsent).catch(toast.showError);
  }

  return (
    <Screen title={t('automaticHours.title')} subtitle={t('automaticHours.subtitle')}>
      <QueryState query={query}>
        {({ mode, sites, regions, isHomeKnown }) => (
          <>
            {mode !== 'off' && <LocationBanner />}
            {mode !== 'off' && !location.isMissing && <NotificationsBanner />}
            <Card>
              <SectionHeader isInCard title={t('automaticHours.modeLabel')} />
              <Column role="radiogroup" aria-label={t('automaticHours.modeLabel')} gap="sm">
                {AUTOMATIC_HOURS_MODES.map((option) => (
                  <RadioCard
                    key={option}
                    title={t(`automaticHours.mode.${option}.title`)}
                    subtitle={t(`automaticHours.mode.${option}.description`)}
                    isSelected={option === mode}
                    onPress={() => selectMode(option, mode)}
                  />
                ))}
              </Column>
            </Card>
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
      <Sheet
        isOpen={modeAwaitingConsent !== null}
        onClose={() => setModeAwaitingConsent(null)}
        title={t('automaticHours.consent.title')}
        footer={<Button label={t('automaticHours.consent.accept')} onPress={acceptConsent} />}
      >
        <Text>{t('automaticHours.consent.instructions')}</Text>
        <PrivacyPoints />
      </Sheet>
    </Screen>
  );
}
