import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { OFFICES } from '@/constants/offices';
import { useFormat } from '@/hooks/useFormat';
import { usePermission } from '@/hooks/usePermission';
import { usePosition } from '@/hooks/usePosition';
import { useProfileQuery } from '@/hooks/useProfile';
import { getHomePosition, sortByDistance } from '@/lib/domain/distance';

import { NearestOfficeCard } from './NearestOfficeCard';

export function OfficesScreen() {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const profileQuery = useProfileQuery();
  const profile = profileQuery.data;
  const permission = usePermission('location');
  const { data: position, refetch } = usePosition();
  // Home stands in at once, so that the screen never waits for GPS.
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
      {permission.status !== undefined && permission.status !== 'granted' && (
        <Banner
          icon="map-pin"
          message={t('offices.usingHome')}
          action={{ label: t('location.allow'), onPress: permission.requestOrOpenSettings }}
        />
      )}
      {origin && nearestOffice ? (
        <>
          <NearestOfficeCard office={nearestOffice} origin={origin} isFromHome={!position} />
          <SectionHeader title={t('offices.otherOffices')} />
          <ListCard>
            {otherOffices.map(({ id, name, town, km }) => (
              <ListRow
                key={id}
                icon="map-pin"
                tone="neutral"
                title={name}
                subtitle={town === name ? undefined : town}
                trailing={<Pill label={formatDistance(Math.round(km))} />}
              />
            ))}
          </ListCard>
          <Text variant="caption" align="center">
            {t('offices.disclaimer')}
          </Text>
        </>
      ) : (
        <QueryState query={profileQuery}>{() => <Skeleton />}</QueryState>
      )}
    </Screen>
  );
}
