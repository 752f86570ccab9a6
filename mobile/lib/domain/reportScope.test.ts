import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { shiftDate } from './dates';
import { createReportFormSchema, getPresetRange, RANGE_PRESETS, resolveScope } from './reportScope';

const NO_BOUNDS = { firstDate: null, lastDate: null, firstDeclaredPeriod: null };
const REQUESTED = { startDate: '2026-04-10', endDate: '2026-04-28', employerKey: 'boreal' };

test.each([
  ['regulator', '2026-03-29', '2026-05-30'],
  ['calendar', '2026-04-01', '2026-04-30'],
])('a PDF widens to whole %s periods', (periodBasis, startDate, endDate) => {
  const scope = resolveScope({ ...REQUESTED, format: 'pdf', periodBasis });

  expect(scope).toMatchObject({ startDate, endDate, employerKey: 'boreal' });
});

test('a workbook keeps its dates and has every employer', () => {
  const scope = resolveScope({ ...REQUESTED, format: 'xlsx', periodBasis: 'regulator' });

  expect(scope).toMatchObject({ ...REQUESTED, employerKey: undefined });
});

test.each([
  ['thisMonth', 'calendar', '2026-06-01', '2026-06-30'],
  ['lastMonth', 'regulator', '2026-04-26', '2026-05-30'],
  ['lastThreeMonths', 'calendar', '2026-03-01', '2026-05-31'],
  ['thisYear', 'calendar', '2026-01-01', '2026-06-30'],
  ['lastYear', 'calendar', '2025-01-01', '2025-12-31'],
  ['lastYear', 'regulator', '2024-12-29', '2025-12-27'],
  ['everything', 'calendar', '2026-06-01', '2026-06-30'],
])('%s on the %s basis is %s to %s', (preset, basis, startDate, endDate) => {
  expect(getPresetRange(preset, '2026-06-17', basis, NO_BOUNDS)).toEqual({ startDate, endDate });
});

test('everything covers the first declaration and the last entry', () => {
  const bounds = {
    firstDate: '2020-05-04',
    lastDate: '2026-07-02',
    firstDeclaredPeriod: '2019-11',
  };

  expect(getPresetRange('everything', '2026-06-17', 'calendar', bounds)).toEqual({
    startDate: '2019-11-01',
    endDate: '2026-07-31',
  });
});

test('a PDF never widens a preset', () => {
  const property = fc.property(
    fc.constantFrom(...RANGE_PRESETS),
    fc.constantFrom('regulator', 'calendar'),
    fc.nat(3650),
    (preset, periodBasis, dayCount) => {
      const today = shiftDate('2020-01-01', dayCount);
      const range = getPresetRange(preset, today, periodBasis, NO_BOUNDS);
      expect(resolveScope({ ...range, format: 'pdf', periodBasis })).toMatchObject(range);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a name that is not asked for is dropped', () => {
  const values = { recipient: ' Worker@Example.com ', name: 'Typed Earlier' };

  expect(createReportFormSchema(false).parse(values)).toEqual({ recipient: 'worker@example.com' });
});
