import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';
import { createShift, formatMinute } from '@/test/shifts';

import { calculateWorkedHours, getClockChangeMinutes } from './shift';

describe('calculateWorkedHours', () => {
  test.each([
    ['07:00', '15:07', 8],
    ['07:00', '15:08', 8.25],
    ['22:00', '06:00', 8],
    ['14:00', '06:00', 16],
    ['07:00', '07:00', 0],
  ])('%s–%s is %d h', (start, end, expectedHours) => {
    expect(calculateWorkedHours(createShift(start, end))).toBe(expectedHours);
  });

  test('rounds after deducting the break', () => {
    expect(calculateWorkedHours(createShift('07:00', '15:14', { breakMin: 7 }))).toBe(8);
  });

  test('rejects 13:45–06:00, which is over 16 h', () => {
    expect(() => calculateWorkedHours(createShift('13:45', '06:00'))).toThrow('shift_too_long');
  });

  test('rejects a break longer than the shift', () => {
    const shift = createShift('07:00', '08:00', { breakMin: 61 });

    expect(() => calculateWorkedHours(shift)).toThrow('break_too_long');
  });

  test.each([
    ['2026-10-31', 9, 60],
    ['2026-03-07', 7, -60],
    ['2026-06-17', 8, 0],
  ])('%s 22:00–06:00 is %d h, with a clock change of %d min', (date, hours, changeMinutes) => {
    const shift = createShift('22:00', '06:00', { date });

    expect([calculateWorkedHours(shift), getClockChangeMinutes(shift)]).toEqual([
      hours,
      changeMinutes,
    ]);
  });

  test('is always the quarter hour nearest to the minutes worked', () => {
    const generateMinutes = (max) => fc.integer({ min: 0, max });
    const property = fc.property(
      generateMinutes(1439),
      generateMinutes(840),
      generateMinutes(120),
      (start, worked, breakMin) => {
        const end = start + worked + breakMin;
        const hours = calculateWorkedHours(
          createShift(formatMinute(start), formatMinute(end), { breakMin }),
        );

        expect(Number.isInteger(hours * 4)).toBe(true);
        expect(Math.abs(hours * 60 - worked)).toBeLessThanOrEqual(7);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
