import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { shiftDate } from './dates';
import { sumBy } from './totals';
import { countTravelDays, summarizeYear } from './yearSummary';

function createEntry(fields = {}) {
  return {
    date: '2026-03-02',
    employer: 'Coffrages Boréal',
    employerKey: 'coffragesboreal',
    sector: 'commercial',
    regularHours: 8,
    overtimeHours: 0,
    km: 0,
    expenses: [],
    ...fields,
  };
}

function listBandCounts(...entries) {
  return countTravelDays(entries.map(createEntry)).bands.map(({ dayCount }) => dayCount);
}

test.each([
  [65, [0, 0, 0]],
  [65.1, [1, 0, 0]],
  [90, [1, 0, 0]],
  [90.1, [0, 1, 0]],
  [120, [0, 1, 0]],
  [120.1, [0, 0, 1]],
])('%d km one way gives the band counts %j', (oneWayKm, expected) => {
  expect(listBandCounts({ oneWayKm })).toEqual(expected);
});

test.each([
  ['industrial', 1],
  ['institutional', 1],
  ['commercial', 1],
  ['residential', 0],
  ['civil', 0],
])('a far %s site counts for %d day', (sector, expected) => {
  expect(listBandCounts({ sector, oneWayKm: 70 })[0]).toBe(expected);
});

test('a date with two sites counts once, for the farther one', () => {
  expect(listBandCounts({ oneWayKm: 70 }, { oneWayKm: 130 })).toEqual([0, 0, 1]);
});

test('days without a distance are counted apart', () => {
  const entries = [createEntry(), createEntry({ date: '2026-03-03', sector: 'civil' })];

  expect(countTravelDays(entries).unknownDistanceDayCount).toBe(1);
});

test('an employer has one row under its latest spelling', () => {
  const entries = [createEntry({ employer: 'coffrages boreal' }), createEntry()];

  expect(summarizeYear(2026, entries).hoursByEmployer).toEqual([
    { key: 'coffragesboreal', employer: 'Coffrages Boréal', value: 16 },
  ]);
});

test('expenses add up by category, largest first', () => {
  const meal = { category: 'meal', amountCents: 1850 };
  const tools = { category: 'tools', amountCents: 9999 };
  const entries = [createEntry({ expenses: [meal, tools] }), createEntry({ expenses: [meal] })];

  expect(summarizeYear(2026, entries).centsByCategory).toEqual([
    { key: 'tools', value: 9999 },
    { key: 'meal', value: 3700 },
  ]);
});

test('months, sectors and employers each add up to the year’s hours', () => {
  const entry = fc.record({
    date: fc.nat(364).map((dayCount) => shiftDate('2026-01-01', dayCount)),
    employerKey: fc.constantFrom('a', 'b', 'c'),
    sector: fc.constantFrom('residential', 'civil'),
    regularHours: fc.nat(32).map((quarterCount) => quarterCount / 4),
    overtimeHours: fc.nat(32).map((quarterCount) => quarterCount / 4),
  });
  const property = fc.property(fc.array(entry.map(createEntry)), (entries) => {
    const { totals, months, hoursBySector, hoursByEmployer } = summarizeYear(2026, entries);
    expect(sumBy(months, ({ hours }) => hours)).toBe(totals.hours);
    expect(sumBy(hoursBySector, ({ value }) => value)).toBe(totals.hours);
    expect(sumBy(hoursByEmployer, ({ value }) => value)).toBe(totals.hours);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
