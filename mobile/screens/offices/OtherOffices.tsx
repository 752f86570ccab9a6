import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';

import type { OfficeWithDistance } from './NearestOfficeCard';

export function OtherOffices({ offices }: { offices: OfficeWithDistance[] }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  return (
    <>
      <SectionHeader title={t('offices.otherOffices')} />
      <ListCard>
        {offices.map(({ id, name, town, km }) => (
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
  );
}
