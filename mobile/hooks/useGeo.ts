import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { estimateDistance, geocodeAddress, type Position } from '@/lib/api/generated';
import { estimateDrivingKm } from '@/lib/domain/distance';

import { useAccount } from './useAccount';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';
import { usePermission } from './usePermission';
import { usePreferences } from './usePreferences';

const SEARCH_DELAY_MS = 300;
const MINIMUM_SEARCH_LENGTH = 3;

/** Data is null while `text` is too short to search. */
export function useAddressSearch(text: string) {
  const { api } = useAccount();
  const { locale } = usePreferences();
  const isOnline = useIsOnline();
  const address = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  return useQuery({
    queryKey: ['geocode', address, locale, isOnline],
    queryFn: async () =>
      address.length < MINIMUM_SEARCH_LENGTH
        ? null
        : (await geocodeAddress({ address, locale }, api)).results,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    retry: false,
  });
}

/** Asks for permission if needed. Resolves to null when no position is available. */
export function usePositionRequest() {
  const { location } = useAccount().services;
  const permission = usePermission('location');
  return useMutation({
    mutationFn: async () => ((await permission.request()) ? location.getPosition() : null),
  });
}

/** The server's estimate, and the phone's own until it arrives or when offline. */
export function useDrivingKm(from: Position | null, to: Position | null): number | null {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: ['distance', from, to],
    queryFn: () => from && to && estimateDistance({ from, to }, api),
    staleTime: Infinity,
    retry: false,
  });
  return data?.oneWayKm ?? (from && to && estimateDrivingKm(from, to));
}
