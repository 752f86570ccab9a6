import { useTranslation } from 'react-i18next';

import { DividedList } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useAddressSearch } from '@/hooks/useGeo';
import type { GeocodeResult } from '@/lib/api/generated';

const SHOWN_RESULT_COUNT = 4;

interface AddressSuggestionsProps {
  address: string;
  onSelect: (result: GeocodeResult) => void;
}

export function AddressSuggestions({ address, onSelect }: AddressSuggestionsProps) {
  const { t } = useTranslation();
  const { data: results, isError } = useAddressSearch(address);
  if (isError) return <Text variant="caption">{t('location.searchUnavailable')}</Text>;
  if (!results) return null;
  if (results.length === 0) return <Text variant="caption">{t('location.noResults')}</Text>;
  return (
    <DividedList>
      {results.slice(0, SHOWN_RESULT_COUNT).map((result) => (
        <ListRow
          key={`${result.label} ${result.lat} ${result.lng}`}
          icon="map-pin"
          tone="neutral"
          title={result.label}
          onPress={() => onSelect(result)}
        />
      ))}
    </DividedList>
  );
}
