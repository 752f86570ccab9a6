import { z } from 'zod';

import { createOptionalDecimalSchema, createTextSchema } from './fieldSchemas';
import { LIMITS } from './limits';

/** An empty field is null, which means no figure and differs from a declared 0. */
const optionalHoursSchema = createOptionalDecimalSchema(LIMITS.declaredHours);

export const declarationFormSchema = z
  .object({
    /** One value per listed employer, in the list's order. */
    hours: z.array(optionalHoursSchema),
    otherEmployer: createTextSchema(LIMITS.nameLength),
    otherHours: optionalHoursSchema,
  })
  .refine((form) => form.otherEmployer !== '' || form.otherHours === null, {
    path: ['otherEmployer'],
    message: 'validation.required',
  })
  .refine((form) => form.otherEmployer === '' || form.otherHours !== null, {
    path: ['otherHours'],
    message: 'check.form.hoursRequired',
  });

export type DeclarationFormInput = z.input<typeof declarationFormSchema>;
export type DeclarationFormOutput = z.output<typeof declarationFormSchema>;
