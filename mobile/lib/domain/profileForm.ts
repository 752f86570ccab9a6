import { z } from 'zod';

import { createCentsSchema, createTextSchema } from './fieldSchemas';
import { LIMITS } from './limits';
import { locationSchema } from './location';

const MAXIMUM_HOURLY_RATE_CENTS = 100_000;

/** Ten digits with an optional leading 1, in any punctuation. The server checks the area code. */
function isPhoneNumber(text: string): boolean {
  return /^1?[2-9]\d{2}[2-9]\d{6}$/.test(text.replace(/[\s().+-]/g, ''));
}

export const profileFormSchema = z
  .object({
    name: createTextSchema(LIMITS.nameLength),
    trade: z.string().min(1, 'profile.tradeRequired'),
    certificateNo: createTextSchema(LIMITS.nameLength),
    home: locationSchema.refine(({ pin }) => pin !== null, 'profile.homeRequired'),
    regions: z.array(z.string()).min(1, 'profile.regionRequired'),
    phone: createTextSchema(30).refine(
      (text) => !text || isPhoneNumber(text),
      'errors.invalid_phone',
    ),
    hourlyRate: z
      .string()
      .transform((text) => text.trim() || '0')
      .pipe(createCentsSchema(MAXIMUM_HOURLY_RATE_CENTS)),
  })
  .transform(({ home, hourlyRate, ...fields }) => ({
    ...fields,
    homeAddress: home.address,
    homeLat: home.pin?.lat,
    homeLng: home.pin?.lng,
    homePrecision: home.pin?.precision,
    hourlyRateCents: hourlyRate,
  }));

export type ProfileFormValues = z.input<typeof profileFormSchema>;
export type ProfileFormOutput = z.output<typeof profileFormSchema>;
