import { getDateRestriction, getEntryRestriction } from './editWindow';

test.each([
  ['2026-06-21T23:59', false, '2026-06-15', null],
  ['2026-06-22T00:00', false, '2026-06-21', 'offline'],
  ['2026-06-17T12:00', true, '2026-01-01', null],
  ['2026-06-17T12:00', true, '2025-12-31', 'archived'],
  ['2026-06-17T12:00', false, '2025-12-31', 'archived'],
  ['2027-01-03T23:59', false, '2026-12-31', null],
  ['2027-01-04T00:00', true, '2026-12-31', 'archived'],
])('at %s with isOnline %s, %s has the restriction %s', (now, isOnline, date, expected) => {
  expect(getDateRestriction(date, { now: new Date(now), isOnline })).toBe(expected);
});

describe("last week's entry, offline", () => {
  const conditions = { now: new Date('2026-06-22T15:00'), isOnline: false };
  const entry = { date: '2026-06-21', syncState: 'synced', isOverlapping: false };

  test.each([
    ['2026-06-21T15:00:00-04:00', null],
    ['2026-06-21T14:59:00-04:00', 'offline'],
  ])('closed at %s has the restriction %s', (outAt, expected) => {
    expect(getEntryRestriction(entry, [{ outAt }], conditions)).toBe(expected);
  });

  test.each([{ syncState: 'rejected' }, { syncState: 'conflict' }, { isOverlapping: true }])(
    'is editable with %j',
    (fault) => {
      expect(getEntryRestriction({ ...entry, ...fault }, [], conditions)).toBeNull();
    },
  );
});
