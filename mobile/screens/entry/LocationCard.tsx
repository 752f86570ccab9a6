import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useSites } from '@/hooks/useSites';
import { getSitePosition } from '@/lib/domain/distance';
import type { SiteRecord } from '@/lib/domain/records';

import type { EntryEditor } from './useEntryEditor';

/** Five decimals are about a metre. */
const COORDINATE_DECIMAL_COUNT = 5;

function usePositionText(site: SiteRecord | undefined): string | undefined {
  const { t } = useTranslation();
  if (!site) return undefined;
  const position = getSitePosition(site);
  if (!position) return t('entry.location.notPinned');
  if (site.positionPrecision !== 'exact') return t('location.precision.town');
  const coordinates = [position.lat, position.lng].map((degrees) =>
    degrees.toFixed(COORDINATE_DECIMAL_COUNT),
  );
  return t('entry.location.coordinates', { coordinates: coordinates.join(', ') });
}

/** The address is the entry's own copy, which outlives the site. The position is the site's pin. */
export function LocationCard({ editor: { base, values } }: { editor: EntryEditor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useSites().data?.find(({ id }) => id === values.siteId);
  const positionText = usePositionText(site);
  const address = base.version?.siteId === values.siteId ? base.version.siteAddress : site?.address;
  if (!site && !address) return null;
  return (
    <ListCard>
      <ListRow
        icon="map"
        tone="neutral"
        title={address || t('entry.location.title')}
        subtitle={positionText}
        onPress={site && (() => navigation.navigate('SiteEditor', { siteId: site.id }))}
      />
    </ListCard>
  );
}
