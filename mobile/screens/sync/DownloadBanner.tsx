import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { getErrorMessage } from '@/i18n/errorMessages';

interface DownloadBannerProps {
  query: { data: unknown; error: unknown; refetch: () => unknown };
  offlineMessage: string;
}

/** Says why the phone's copy of a server list may be out of date. */
export function DownloadBanner({ query, offlineMessage }: DownloadBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { needsReauthentication } = useSession();

  if (isOnline && needsReauthentication) {
    const onPress = () => navigation.navigate('Reauthenticate');
    const action = { label: t('log.banner.signIn'), onPress };
    return <Banner icon="lock" message={t('errors.unauthorized')} action={action} />;
  }
  // Without a copy, the screen shows its error state instead.
  if (query.data === undefined) return null;
  if (!isOnline) return <Banner icon="wifi-off" message={offlineMessage} />;
  if (!query.error) return null;
  const action = { label: t('common.retry'), onPress: () => query.refetch() };
  return <Banner message={getErrorMessage(t, query.error)} action={action} />;
}
