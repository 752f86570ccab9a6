import { z } from 'zod';

import type { GeocodeResult, PositionPrecision } from '@/lib/api/generated';

import { createTextSchema } from './fieldSchemas';
import { LIMITS } from './limits';

export const locationSchema = z.object({
  address: createTextSchema(LIMITS.addressLength),
  pin: z
    .object({ lat: z.number(), lng: z.number(), precision: z.enum(['exact', 'town']) })
    .nullable(),
});

export type LocationValue = z.infer<typeof locationSchema>;

export function toLocationValue(
  address = '',
  lat?: number,
  lng?: number,
  precision: PositionPrecision = 'exact',
): LocationValue {
  return { address, pin: lat === undefined || lng === undefined ? null : { lat, lng, precision } };
}

/** A town-level match keeps a typed street address, which the complaint PDF prints. */
export function applyGeocodeResult(typedAddress: string, result: GeocodeResult): LocationValue {
  const { label, ...pin } = result;
  const hasStreetNumber = /\d/.test(typedAddress);
  return { address: pin.precision === 'town' && hasStreetNumber ? typedAddress : label, pin };
}
