import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { shiftDate } from './dates';
import { getEditableRange } from './editableRange';
import { getDateRestriction } from './editWindow';

test('the range starts on the first date that has no restriction', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 800 }), fc.boolean(), (dayCount, isOnline) => {
      const today = shiftDate('2025-12-20', dayCount);
      const conditions = { now: new Date(`${today}T12:00`), isOnline };
      const { startDate } = getEditableRange(today, isOnline);
      expect(getDateRestriction(startDate, conditions)).toBeNull();
      expect(getDateRestriction(shiftDate(startDate, -1), conditions)).not.toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});
