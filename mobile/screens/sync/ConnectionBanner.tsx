import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { useBackupState } from '@/hooks/useSyncStatus';

/** Shows the cause that prevents a sync, if there is one. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { needsReauthentication } = useSession();
  const { unsentEntryCount = 0, blockedCount = 0 } = useBackupState() ?? {};

  if (!isOnline) {
    const message =
      unsentEntryCount > 0
        ? t('log.banner.offlineEntries', { count: unsentEntryCount })
        : t('log.banner.offline');
    return <Banner icon="wifi-off" message={message} />;
  }
  if (needsReauthentication) {
    const onPress = () => navigation.navigate('Reauthenticate');
    const action = { label: t('log.banner.signIn'), onPress };
    return <Banner icon="lock" message={t('log.banner.signedOut')} action={action} />;
  }
  if (blockedCount === 0) return null;
  return (
    <Banner
      tone="danger"
      message={t('log.banner.blocked', { count: blockedCount })}
      action={{ label: t('log.banner.review'), onPress: () => navigation.navigate('Unsent') }}
    />
  );
}
