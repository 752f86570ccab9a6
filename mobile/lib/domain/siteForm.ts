import { z } from 'zod';

import type { Sector } from '@/lib/api/generated';

import { createOptionalDecimalSchema, nameSchema, notesSchema } from './fieldSchemas';
import { locationSchema } from './location';

const MAXIMUM_ONE_WAY_DISTANCE = 5000;

export const SECTORS = [
  'residential',
  'commercial',
  'institutional',
  'industrial',
  'civil',
] satisfies Sector[];

export const siteFormSchema = z.object({
  name: nameSchema,
  employer: nameSchema,
  sector: z.enum(SECTORS).nullable().pipe(z.enum(SECTORS, 'sites.sectorRequired')),
  location: locationSchema,
  isDriven: z.boolean(),
  /** In the user's unit. Empty selects the estimate. */
  odometerDistance: createOptionalDecimalSchema(MAXIMUM_ONE_WAY_DISTANCE),
  notes: notesSchema,
});

export type SiteFormValues = z.input<typeof siteFormSchema>;
export type SiteFormOutput = z.output<typeof siteFormSchema>;
