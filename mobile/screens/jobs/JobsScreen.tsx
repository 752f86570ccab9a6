import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { QueryState } from '@/components/QueryState';
import { useJobAlerts } from '@/hooks/useJobAlerts';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { groupOffersByDay, isAvailableOn } from '@/lib/domain/jobAlerts';
import { DownloadBanner } from '@/screens/sync/DownloadBanner';

import { AlertsCard } from './AlertsCard';
import { AvailabilityCard } from './AvailabilityCard';
import { OfferListRow } from './OfferListRow';
import { useSearchSummary } from './useSearchSummary';

function NoOffersCard({ isAvailable }: { isAvailable: boolean }) {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        isCompact
        icon="briefcase"
        title={t('jobs.list.emptyTitle')}
        message={t(isAvailable ? 'jobs.list.emptyAvailable' : 'jobs.list.emptyUnavailable')}
      />
    </Card>
  );
}

export function JobsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const profile = useProfile();
  const { needsReauthentication } = useSession();
  const summary = useSearchSummary();
  const query = useJobAlerts();
  const { subscription, offers } = query.data ?? {};
  const profileAction = {
    label: t('jobs.editProfile'),
    onPress: () => navigation.navigate('Profile'),
  };

  return (
    <ListScreen
      hasOverlap
      leading="menu"
      title={t('jobs.title')}
      subtitle={summary}
      onRefresh={query.refetch}
      data={groupOffersByDay(offers ?? [])}
      extraData={today}
      keyExtractor={(item) => (item.type === 'day' ? item.date : item.offer.id)}
      getItemType={(item) => item.type}
      renderItem={({ item, index }) => <OfferListRow item={item} index={index} today={today} />}
      listHeader={
        (subscription || needsReauthentication) && (
          <>
            <DownloadBanner query={query} offlineMessage={t('jobs.offline')} />
            {subscription && <AvailabilityCard subscription={subscription} />}
            {profile && !profile.regions?.length && (
              <Banner icon="map-pin" message={t('jobs.noRegions')} action={profileAction} />
            )}
            {subscription && <AlertsCard subscription={subscription} />}
          </>
        )
      }
      listEmpty={
        <QueryState
          query={{ ...query, data: offers ?? undefined }}
          empty={
            <NoOffersCard isAvailable={!!subscription && isAvailableOn(subscription, today)} />
          }
        />
      }
      listFooter={offers && <Button variant="text" {...profileAction} />}
    />
  );
}
