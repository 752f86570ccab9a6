import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PermissionBanner } from '@/components/PermissionBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { OFFICES } from '@/constants/offices';
import { usePermission } from '@/hooks/usePermission';
import { usePosition } from '@/hooks/usePosition';
import { useProfileQuery } from '@/hooks/useProfile';
import { getHomePosition, sortByDistance } from '@/lib/domain/distance';

import { NearestOfficeCard } from './NearestOfficeCard';
import { OtherOffices } from './OtherOffices';

function NoOriginCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState
        isCompact
        icon="home"
        title={t('offices.noOriginTitle')}
        message={t('offices.noOriginMessage')}
        action={{ label: t('offices.addHome'), onPress: () => navigation.navigate('Profile') }}
      />
    </Card>
  );
}

export function OfficesScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfileQuery();
  const profile = profileQuery.data;
  const permission = usePermission('location');
  const { data: position, refetch } = usePosition();
  // The home position is the fallback, so that the screen never waits for a GPS fix.
  const origin = position ?? (profile && getHomePosition(profile));
  const [nearestOffice, ...otherOffices] = origin ? sortByDistance(OFFICES, origin) : [];

  return (
    <Screen
      hasOverlap
      leading="menu"
      title={t('navigation.offices')}
      subtitle={t('offices.subtitle')}
      onRefresh={refetch}
    >
      <PermissionBanner
        permission={permission}
        icon="map-pin"
        message={t(origin ? 'offices.usingHome' : 'offices.locationOff')}
        requestLabel={t('location.allow')}
      />
      {origin && nearestOffice ? (
        <>
          <NearestOfficeCard office={nearestOffice} origin={origin} isFromHome={!position} />
          <OtherOffices offices={otherOffices} />
        </>
      ) : (
        <QueryState query={profileQuery}>{() => <NoOriginCard />}</QueryState>
      )}
    </Screen>
  );
}
