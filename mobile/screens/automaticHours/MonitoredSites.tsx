import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { Tone } from '@/constants/themes';
import {
  getMonitoringStatus,
  MAX_REGION_COUNT,
  type MonitoringStatus,
  REGION_RADIUS_METERS,
  type SiteRegion,
} from '@/lib/domain/geofence/regions';
import type { SiteRecord } from '@/lib/domain/records';

const MAX_UNMONITORED_ROW_COUNT = 10;

const STATUS_STYLES: Record<MonitoringStatus, { icon: IconName; tone: Tone }> = {
  monitored: { icon: 'radio', tone: 'success' },
  nearHome: { icon: 'home', tone: 'warning' },
  noPosition: { icon: 'map-pin', tone: 'warning' },
  overLimit: { icon: 'slash', tone: 'neutral' },
};

interface MonitoredSitesProps {
  /** Most recently worked first. */
  sites: SiteRecord[];
  regions: SiteRegion[];
}

export function MonitoredSites({ sites, regions }: MonitoredSitesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeSites = sites.filter((site) => !site.archived);
  const hasRegion = (site: SiteRecord) => regions.some(({ siteId }) => siteId === site.id);
  const shownSites = [
    ...activeSites.filter(hasRegion),
    ...activeSites.filter((site) => !hasRegion(site)).slice(0, MAX_UNMONITORED_ROW_COUNT),
  ];

  if (shownSites.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon="map-pin"
          title={t('automaticHours.sites.emptyTitle')}
          message={t('automaticHours.sites.emptyMessage')}
          action={{
            icon: 'plus',
            label: t('automaticHours.sites.add'),
            onPress: () => navigation.navigate('SiteEditor', {}),
          }}
        />
      </Card>
    );
  }
  return (
    <ListCard>
      {shownSites.map((site) => {
        const status = getMonitoringStatus(site, regions);
        return (
          <ListRow
            key={site.id}
            {...STATUS_STYLES[status]}
            title={site.name}
            subtitle={t(`automaticHours.sites.status.${status}`, {
              meters: REGION_RADIUS_METERS,
              count: MAX_REGION_COUNT,
            })}
            onPress={() => navigation.navigate('SiteEditor', { siteId: site.id })}
          />
        );
      })}
    </ListCard>
  );
}
