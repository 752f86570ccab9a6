import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import {
  createCentsSchema,
  createDecimalSchema,
  emailSchema,
  nameSchema,
  notesSchema,
  parseDecimal,
} from './fieldSchemas';
import { LIMITS } from './limits';

const centsSchema = createCentsSchema(LIMITS.expenseCents);
const getMessage = (schema, text) => schema.safeParse(text).error?.issues[0].message;

test.each([
  ['12,50', 1250],
  ['12.50', 1250],
  ['19.99', 1999],
  ['1.15', 115],
  ['1\u00a0200,5', 120_050],
])('"%s" is %d cents', (text, expectedCents) => {
  expect(centsSchema.parse(text)).toBe(expectedCents);
});

test.each([
  ['', 'validation.required'],
  ['-5', 'validation.negativeAmount'],
  ['1,234', 'validation.invalidNumber'],
  ['1.234,56', 'validation.invalidNumber'],
  ['1e3', 'validation.invalidNumber'],
])('"%s" is refused with %s', (text, expectedMessage) => {
  expect(getMessage(centsSchema, text)).toBe(expectedMessage);
});

test('every amount is read exactly, with a comma or a point', () => {
  const amount = fc.integer({ min: 0, max: LIMITS.expenseCents });
  const property = fc.property(amount, fc.constantFrom(',', '.'), (cents, separator) => {
    const text = `${Math.floor(cents / 100)}${separator}${String(cents % 100).padStart(2, '0')}`;

    expect(centsSchema.parse(text)).toBe(cents);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('parseDecimal never returns NaN', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'0123456789,.-− e') });
  const property = fc.property(anyText, (text) => {
    expect(parseDecimal(text)).not.toBeNaN();
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['a name', nameSchema, 'é'.repeat(200), 'é'.repeat(201), 'validation.tooLong'],
  ['notes', notesSchema, 'é'.repeat(5000), 'é'.repeat(5001), 'validation.tooLong'],
  ['an expense', centsSchema, '100000', '100000.01', 'validation.tooHigh'],
  [
    'declared hours',
    createDecimalSchema(LIMITS.declaredHours),
    '744',
    '744,25',
    'validation.tooHigh',
  ],
])('the limit on %s is inclusive', (_field, schema, atLimit, overLimit, expectedMessage) => {
  expect(getMessage(schema, atLimit)).toBeUndefined();
  expect(getMessage(schema, overLimit)).toBe(expectedMessage);
});

test('an email is trimmed and lower-cased', () => {
  expect(emailSchema.parse('  Worker@Example.COM ')).toBe('worker@example.com');
});

test('an email without a domain is refused', () => {
  expect(getMessage(emailSchema, 'worker@')).toBe('validation.invalidEmail');
});
