import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { TextField } from '@/components/TextField';
import { usePositionRequest } from '@/hooks/useGeo';
import { usePermission } from '@/hooks/usePermission';
import type { Position } from '@/lib/api/generated';
import { LIMITS } from '@/lib/domain/limits';
import { applyGeocodeResult, type LocationValue } from '@/lib/domain/location';

import { AddressSuggestions } from './AddressSuggestions';
import { MapFrame } from './MapFrame';

const MONTREAL = { lat: 45.50884, lng: -73.58781 };
const MAP_HEIGHT = 170;
const ZOOM_LEVELS = { none: 8, town: 11, exact: 14 };

interface LocationFieldProps {
  label: string;
  value: LocationValue;
  onChange: (value: LocationValue) => void;
  /** Where the map opens while there is no pin. */
  defaultCenter?: Position | null;
  error?: string;
}

/** An address with its pin, set by search, by a tap on the map or from the phone's position. */
export function LocationField({
  label,
  value,
  onChange,
  defaultCenter,
  error,
}: LocationFieldProps) {
  const { t } = useTranslation();
  const permission = usePermission('location');
  const positionRequest = usePositionRequest();
  const { address, pin } = value;
  const [isSearching, setIsSearching] = useState(pin === null);

  function selectLocation(location: LocationValue) {
    setIsSearching(false);
    onChange(location);
  }

  function toExactLocation({ lat, lng }: Position): LocationValue {
    return { address, pin: { lat, lng, precision: 'exact' } };
  }

  function requestPosition() {
    positionRequest.mutate(undefined, {
      onSuccess: (position) => position && setIsSearching(false),
    });
  }

  // The position can take seconds, so it is applied to the address as it is by then.
  const applyPosition = useEffectEvent((position: Position) => onChange(toExactLocation(position)));
  useEffect(() => {
    if (positionRequest.data) applyPosition(positionRequest.data);
  }, [positionRequest.data]);

  return (
    <>
      <TextField
        label={label}
        value={address}
        error={error}
        maxLength={LIMITS.addressLength}
        placeholder={t('location.placeholder')}
        keypad="name"
        onChangeText={(text) => {
          setIsSearching(true);
          onChange({ address: text, pin });
        }}
      />
      {isSearching && (
        <AddressSuggestions
          address={address}
          onSelect={(result) => selectLocation(applyGeocodeResult(address, result))}
        />
      )}
      <MapFrame
        height={MAP_HEIGHT}
        center={pin ?? defaultCenter ?? MONTREAL}
        zoomLevel={ZOOM_LEVELS[pin?.precision ?? 'none']}
        markers={pin ? [{ id: 'pin', kind: 'pin', lat: pin.lat, lng: pin.lng }] : []}
        accessibilityLabel={t('location.map')}
        onPress={(position) => selectLocation(toExactLocation(position))}
      />
      {pin && (
        <Row>
          <Pill
            tone={pin.precision === 'exact' ? 'success' : 'warning'}
            icon="map-pin"
            label={t(`location.precision.${pin.precision}`)}
          />
        </Row>
      )}
      <Button
        variant="tinted"
        icon="crosshair"
        label={t('location.useMyPosition')}
        isLoading={positionRequest.isPending}
        onPress={requestPosition}
      />
      {positionRequest.data === null && (
        <Banner
          icon="map-pin"
          message={t(permission.isDenied ? 'location.denied' : 'location.unavailable')}
          action={
            permission.isDenied
              ? { label: t('location.allow'), onPress: permission.requestOrOpenSettings }
              : undefined
          }
        />
      )}
    </>
  );
}
