import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import vectors from '../../../testdata/periods.json';
import { getWeekRange, isInRange, listWeekDates, shiftDate } from './dates';
import { getPeriodOfDate, getPeriodRange, getReportDueDate } from './periods';

const anyDate = fc
  .integer({ min: 0, max: 15_000 })
  .map((dayCount) => shiftDate('2000-01-01', dayCount));

test.each(vectors)('$periodBasis period $period is $startDate to $endDate', (vector) => {
  const { period, periodBasis, startDate, endDate } = vector;

  expect(getPeriodRange(period, periodBasis)).toEqual({ startDate, endDate });
});

test('every date lies in the range of its own period', () => {
  const property = fc.property(anyDate, fc.constantFrom('regulator', 'calendar'), (date, basis) => {
    expect(isInRange(date, getPeriodRange(getPeriodOfDate(date, basis), basis))).toBe(true);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("December's report is due on January 15", () => {
  expect(getReportDueDate('2026-12')).toBe('2027-01-15');
});

test('every date lies in a week of seven dates from Monday to Sunday', () => {
  const property = fc.property(anyDate, (date) => {
    const weekDates = listWeekDates(date);

    expect(weekDates).toContain(date);
    expect(weekDates.map((weekDate) => new Date(weekDate).getUTCDay())).toEqual([
      1, 2, 3, 4, 5, 6, 0,
    ]);
    expect(getWeekRange(date)).toEqual({ startDate: weekDates[0], endDate: weekDates[6] });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
