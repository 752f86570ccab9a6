import { classifyStartDate, groupOffersByDay } from './jobAlerts';

test.each([
  ['2026-06-16', 'past'],
  ['2026-06-17', 'today'],
  ['2026-06-18', 'tomorrow'],
  ['2026-06-23', 'weekday'],
  ['2026-06-24', 'later'],
])('on 2026-06-17, a start on %s is "%s"', (startDate, expected) => {
  expect(classifyStartDate(startDate, '2026-06-17')).toBe(expected);
});

test('offers are grouped by their local date of publication', () => {
  const offers = ['2026-06-18T04:00:00Z', '2026-06-18T03:59:00Z', '2026-06-17T12:00:00Z'].map(
    (publishedAt) => ({ publishedAt }),
  );

  expect(groupOffersByDay(offers)).toEqual([
    { type: 'day', date: '2026-06-18' },
    { type: 'offer', offer: offers[0], isFirst: true, isLast: true },
    { type: 'day', date: '2026-06-17' },
    { type: 'offer', offer: offers[1], isFirst: true, isLast: false },
    { type: 'offer', offer: offers[2], isFirst: false, isLast: true },
  ]);
});
