import { z } from 'zod';

import { LIMITS } from './limits';

// Each message is a translation key.

/** Reads a number typed with a decimal comma or point and at most two decimals, else null. */
export function parseDecimal(text: string): number | null {
  const compactText = text.replace(/\s/g, '').replace(',', '.').replace('−', '-');
  // Three decimals are refused because "1,234" may also mean 1234.
  return /^-?(\d+\.?\d{0,2}|\.\d{1,2})$/.test(compactText) ? Number(compactText) : null;
}

export function createTextSchema(maximumLength: number) {
  return z.string().trim().max(maximumLength, 'validation.tooLong');
}

export function createDecimalSchema(maximum: number) {
  return z
    .string()
    .trim()
    .min(1, 'validation.required')
    .transform(parseDecimal)
    .pipe(
      z
        .number('validation.invalidNumber')
        .min(0, 'validation.negativeAmount')
        .max(maximum, 'validation.tooHigh'),
    );
}

/** As createDecimalSchema, except that an empty field gives null. */
export function createOptionalDecimalSchema(maximum: number) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createDecimalSchema(maximum).nullable());
}

/** Dollars as typed, to integer cents. */
export function createCentsSchema(maximumCents: number) {
  return createDecimalSchema(maximumCents / 100).transform((dollars) => Math.round(dollars * 100));
}

export const nameSchema = createTextSchema(LIMITS.nameLength).min(1, 'validation.required');
export const notesSchema = createTextSchema(LIMITS.notesLength);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'validation.required')
  .pipe(z.email('validation.invalidEmail').max(254, 'validation.tooLong'));
