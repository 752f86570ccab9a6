import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { RadioCard } from '@/components/RadioCard';
import { SectionHeader } from '@/components/SectionHeader';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { useAutomaticHoursActions } from '@/hooks/useAutomaticHours';
import { useBackgroundPermission } from '@/hooks/useBackgroundPermission';
import { AUTOMATIC_HOURS_MODES, type AutomaticHoursMode } from '@/lib/domain/automaticHoursMode';

import { PrivacyPoints } from './PrivacyPoints';

/** Selects the mode. Leaving `off` requires the user's consent, then requests the permissions. */
export function ModeCard({ currentMode }: { currentMode: AutomaticHoursMode }) {
  const { t } = useTranslation();
  const toast = useToast();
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

  function selectMode(mode: AutomaticHoursMode) {
    if (mode === currentMode) return;
    if (currentMode === 'off') setModeAwaitingConsent(mode);
    else saveMode(mode).catch(toast.showError);
  }

  function acceptConsent() {
    setModeAwaitingConsent(null);
    if (modeAwaitingConsent) saveMode(modeAwaitingConsent).catch(toast.showError);
  }

  return (
    <Card>
      <SectionHeader isInCard title={t('automaticHours.modeLabel')} />
      <Column role="radiogroup" aria-label={t('automaticHours.modeLabel')} gap="sm">
        {AUTOMATIC_HOURS_MODES.map((mode) => (
          <RadioCard
            key={mode}
            title={t(`automaticHours.mode.${mode}.title`)}
            subtitle={t(`automaticHours.mode.${mode}.description`)}
            isSelected={mode === currentMode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </Column>
      <Sheet
        isOpen={modeAwaitingConsent !== null}
        onClose={() => setModeAwaitingConsent(null)}
        title={t('automaticHours.consent.title')}
        footer={<Button label={t('automaticHours.consent.accept')} onPress={acceptConsent} />}
      >
        <Text>{t('automaticHours.consent.instructions')}</Text>
        <PrivacyPoints />
      </Sheet>
    </Card>
  );
}
