import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/Chips';
import { useToast } from '@/components/Toast';
import { usePreferences } from '@/hooks/usePreferences';
import { useUpdateProfile } from '@/hooks/useProfile';
import { useRuntime } from '@/hooks/useRuntime';
import type { Locale } from '@/lib/api/generated';

const THEMES = ['system', 'light', 'dark'] as const;

export function DisplaySettingsCard() {
  const { t } = useTranslation();
  const toast = useToast();
  const { preferences } = useRuntime();
  const { locale, theme } = usePreferences();
  const updateProfile = useUpdateProfile();

  /** The profile's language is the one that emails and texts are written in. */
  function changeLanguage(newLocale: Locale) {
    const changes = { locale: newLocale };
    Promise.all([preferences.update(changes), updateProfile.mutateAsync(changes)]).catch(
      toast.showError,
    );
  }

  return (
    <Card>
      <ChoiceChips<Locale>
        label={t('settings.language')}
        options={[
          { value: 'fr', label: t('settings.french') },
          { value: 'en', label: t('settings.english') },
        ]}
        value={locale}
        onChange={changeLanguage}
      />
      <ChoiceChips
        label={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={(newTheme) => preferences.update({ theme: newTheme }).catch(toast.showError)}
      />
    </Card>
  );
}
