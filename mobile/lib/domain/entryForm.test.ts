import fc from 'fast-check';

import { createEntryRecord } from '@/test/entryRecord';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import {
  attachPhotos,
  createDraft,
  createStoredEntryBase,
  distanceSchema,
  entryFormSchema,
  toEntryInput,
} from './entryForm';
import { createExpenseValues } from './expenseForm';

test('an untouched form gives back the stored km', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000 }), fc.boolean(), (hundredths, isDriven) => {
      const base = createStoredEntryBase(createEntryRecord({ km: hundredths / 100 }), isDriven);
      expect(toEntryInput(base, entryFormSchema.parse(base.values)).km).toBe(hundredths / 100);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  { km: 30, expectedKm: undefined },
  { km: 42, expectedKm: 42 },
])('with a default of 30 km, $km km becomes $expectedKm at another site', ({ km, expectedKm }) => {
  const base = createStoredEntryBase(createEntryRecord({ km, oneWayKm: 15 }), true);
  const output = entryFormSchema.parse({ ...base.values, siteId: 'other-site' });
  expect(toEntryInput(base, output).km).toBe(expectedKm);
});

test('turning off a typed distance returns to the default that the entry was saved with', () => {
  const base = createStoredEntryBase(createEntryRecord({ km: 42, oneWayKm: 15 }), true);
  const output = entryFormSchema.parse({ ...base.values, distance: null });
  expect(toEntryInput(base, output).km).toBe(30);
});

test.each([
  ['12,5', 'km', 12.5],
  ['10', 'mi', 16.09],
  ['621.37', 'mi', 1000],
])('%s %s is %d km', (text, unit, km) => {
  expect(distanceSchema.parse({ text, unit })).toBe(km);
});

test.each([
  ['', 'km', 'validation.required'],
  ['far', 'km', 'validation.invalidNumber'],
  ['-1', 'km', 'validation.negativeAmount'],
  ['1000.01', 'km', 'validation.tooHigh'],
  ['621.38', 'mi', 'validation.tooHigh'],
])('"%s" %s is refused with %s', (text, unit, message) => {
  expect(distanceSchema.safeParse({ text, unit }).error?.issues).toMatchObject([{ message }]);
});

test('recovered photos stop at the limit of ten', () => {
  const draft = createDraft(
    createStoredEntryBase(createEntryRecord({ photoIds: [...'abcdefghi'] }), true),
  );
  expect(attachPhotos(draft, ['j', 'k']).values.photoIds).toEqual([...'abcdefghij']);
});

test('a recovered receipt goes to the open expense', () => {
  const draft = createDraft(createStoredEntryBase(createEntryRecord(), true));
  const openExpense = createExpenseValues('expense');
  expect(attachPhotos({ ...draft, openExpense, photoTarget: 'receipt' }, ['a'])).toMatchObject({
    openExpense: { photoId: 'a' },
    values: { photoIds: [] },
    photoTarget: null,
  });
});
