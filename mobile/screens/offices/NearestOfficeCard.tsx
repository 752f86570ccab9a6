import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Divider, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { OFFICE_PHONE, type OFFICES } from '@/constants/offices';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useRuntime';
import type { Position } from '@/lib/api/generated';
import { MapFrame } from '@/screens/location/MapFrame';

export type OfficeWithDistance = (typeof OFFICES)[number] & { km: number };

const MAP_HEIGHT = 200;
/** The distance that fits the map's height at zoom level 0. Each level halves it. */
const KM_AT_ZOOM_ZERO = 6500;

interface NearestOfficeCardProps {
  office: OfficeWithDistance;
  origin: Position;
  isFromHome: boolean;
}

export function NearestOfficeCard({ office, origin, isFromHome }: NearestOfficeCardProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { systemLinks } = useServices();
  const { formatDistance, formatTimeRange } = useFormat();
  const hours = formatTimeRange(OFFICE_PHONE.opensAt, OFFICE_PHONE.closesAt);

  return (
    <Card>
      <MapFrame
        height={MAP_HEIGHT}
        center={{ lat: (origin.lat + office.lat) / 2, lng: (origin.lng + office.lng) / 2 }}
        zoomLevel={Math.max(0, Math.log2(KM_AT_ZOOM_ZERO / Math.max(office.km, 5)))}
        markers={[
          { id: office.id, kind: 'office', lat: office.lat, lng: office.lng },
          { id: 'origin', kind: 'user', ...origin },
        ]}
        accessibilityLabel={t('offices.map')}
      />
      <Row gap="sm" flexWrap="wrap">
        <Column flexGrow={1} flexShrink={1} flexBasis={160}>
          <Text variant="title" role="heading">
            {t('offices.officeName', { name: office.name })}
          </Text>
          <Text variant="caption">
            {t(isFromHome ? 'offices.nearestToHome' : 'offices.nearestToYou', {
              town: office.town,
            })}
          </Text>
        </Column>
        <Pill tone="primary" icon="navigation" label={formatDistance(office.km)} />
      </Row>
      <Divider />
      <ListRow
        isCompact
        icon="clock"
        tone="neutral"
        title={t('offices.callFirst')}
        subtitle={t('offices.phoneHours', { hours })}
      />
      <Button
        variant="success"
        icon="phone"
        label={t('offices.call', { number: OFFICE_PHONE.displayNumber })}
        onPress={() => systemLinks.openUrl(OFFICE_PHONE.url).catch(toast.showError)}
      />
    </Card>
  );
}
