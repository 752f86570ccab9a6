import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { splitOvertime } from './overtime';
import { getEntryHours, sumEntries } from './totals';

const quarterHoursArbitrary = fc
  .integer({ min: 0, max: 32 })
  .map((quarterCount) => quarterCount / 4);

function generateEntries(fields = {}) {
  const entry = fc.record({
    id: fc.uuid(),
    date: fc.constantFrom('2026-06-16', '2026-06-17'),
    start: fc.constantFrom('06:00', '12:00', '18:00'),
    employerKey: fc.constantFrom('a', 'b'),
    regularHours: quarterHoursArbitrary,
    overtimeHours: quarterHoursArbitrary,
    isManualOvertime: fc.boolean(),
    overtimeThresholdHours: fc.double({ min: 6, max: 12, noNaN: true }),
    km: fc.constant(0),
    expenses: fc.constant([]),
    ...fields,
  });
  return fc.uniqueArray(entry, { selector: ({ id }) => id, maxLength: 8 });
}

test('each entry keeps its total, in two parts that are quarter hours', () => {
  const property = fc.property(generateEntries(), (entries) => {
    for (const split of splitOvertime(entries)) {
      expect(getEntryHours(split)).toBe(getEntryHours(entries.find(({ id }) => id === split.id)));
      expect([split.regularHours % 0.25, split.overtimeHours % 0.25]).toEqual([0, 0]);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('the split does not depend on the input order', () => {
  const property = fc.property(generateEntries(), (entries) => {
    expect(splitOvertime([...entries].reverse())).toEqual(splitOvertime(entries));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('splitting again changes nothing', () => {
  const property = fc.property(generateEntries(), (entries) => {
    const split = splitOvertime(entries);

    expect(splitOvertime(split)).toEqual(split);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("one employer's day has regular hours up to the threshold and no more", () => {
  const entryList = generateEntries({
    date: fc.constant('2026-06-17'),
    employerKey: fc.constant('a'),
    isManualOvertime: fc.constant(false),
    overtimeThresholdHours: fc.constant(8),
  });
  const property = fc.property(entryList, (entries) => {
    const { hours, regularHours } = sumEntries(splitOvertime(entries));

    expect(regularHours).toBe(Math.min(8, hours));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
