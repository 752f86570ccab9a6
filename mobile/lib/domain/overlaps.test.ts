import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';
import { createShift, formatMinute } from '@/test/shifts';

import { findOverlappingIds, isOverlapping } from './overlaps';

test('shifts that only touch do not overlap', () => {
  expect(isOverlapping(createShift('07:00', '11:00'), createShift('11:00', '15:00'))).toBe(false);
});

test('a night shift overlaps the next morning', () => {
  const morning = createShift('05:00', '09:00', { date: '2026-06-18' });

  expect(isOverlapping(createShift('22:00', '06:00'), morning)).toBe(true);
});

test('findOverlappingIds agrees with comparing every pair', () => {
  const time = fc.integer({ min: 0, max: 23 }).map((hour) => formatMinute(hour * 60));
  const date = fc.constantFrom('2026-06-16', '2026-06-17', '2026-06-18', '2026-06-19');
  const shiftList = fc.array(fc.record({ id: fc.uuid(), date, start: time, end: time }), {
    maxLength: 6,
  });
  const property = fc.property(shiftList, (shifts) => {
    const expectedIds = shifts
      .filter((shift) => shifts.some((other) => other !== shift && isOverlapping(shift, other)))
      .map(({ id }) => id);

    expect(findOverlappingIds(shifts)).toEqual(new Set(expectedIds));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
