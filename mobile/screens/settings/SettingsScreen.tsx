import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { getTradeName } from '@/constants/catalog';
import { useAutomaticHoursMode } from '@/hooks/useAutomaticHours';
import { useProfileQuery } from '@/hooks/useProfile';
import { useRefresh } from '@/hooks/useSyncStatus';
import { useLocale } from '@/i18n/useLocale';
import type { Profile } from '@/lib/api/generated';
import { ConnectionBanner } from '@/screens/sync/ConnectionBanner';

import { DataDownloadRow } from './DataDownloadRow';
import { DisplaySettingsCard } from './DisplaySettingsCard';
import { SessionCard } from './SessionCard';
import { WorkSettingsCard } from './WorkSettingsCard';

function ProfileSections({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const automaticHoursMode = useAutomaticHoursMode();
  const profileDetails = [profile.name, getTradeName(profile.trade ?? '', locale)];

  return (
    <>
      <ListCard>
        <ListRow
          icon="user"
          title={t('profile.title')}
          subtitle={profileDetails.filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon="zap"
          title={t('automaticHours.title')}
          subtitle={t(`settings.automaticHoursMode.${automaticHoursMode}`)}
          onPress={() => navigation.navigate('AutomaticHours')}
        />
        <ListRow
          icon="bell"
          title={t('reminders.title')}
          subtitle={t('settings.remindersHint')}
          onPress={() => navigation.navigate('Reminders')}
        />
      </ListCard>
      <ConnectionBanner />
      <SectionHeader title={t('settings.workSection')} />
      <WorkSettingsCard profile={profile} />
    </>
  );
}

/** Needs no profile, so that a failed read does not block the data download or signing out. */
function GeneralSections() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('settings.displaySection')} />
      <DisplaySettingsCard />
      <SectionHeader title={t('settings.dataSection')} />
      <ListCard>
        <ListRow
          icon="lock"
          tone="neutral"
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <DataDownloadRow />
        <ListRow
          icon="info"
          tone="neutral"
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      <SectionHeader title={t('settings.accountSection')} />
      <SessionCard />
    </>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const query = useProfileQuery();
  return (
    <Screen
      hasOverlap
      leading="menu"
      title={t('navigation.settings')}
      subtitle={query.data?.email}
      onRefresh={refresh}
    >
      <QueryState query={query}>
        {(profile) => profile && <ProfileSections profile={profile} />}
      </QueryState>
      {!query.isPending && <GeneralSections />}
    </Screen>
  );
}
