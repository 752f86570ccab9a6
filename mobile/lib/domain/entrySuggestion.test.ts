import { suggestShift } from './entrySuggestion';

const DATE = '2026-06-17';
const USUAL_SHIFT = { date: '2026-06-15', start: '06:30', end: '15:00', breakMin: 30 };

test('a first entry is 07:00 to 15:00 with no break', () => {
  expect(suggestShift(DATE, [], [])).toEqual({
    date: DATE,
    start: '07:00',
    end: '15:00',
    breakMin: 0,
  });
});

test('the most frequent times win over the latest', () => {
  const recentShifts = [{ ...USUAL_SHIFT, end: '19:00' }, USUAL_SHIFT, USUAL_SHIFT];
  expect(suggestShift(DATE, recentShifts, [])).toEqual({ ...USUAL_SHIFT, date: DATE });
});

test('a second entry starts when the first one ends', () => {
  expect(suggestShift(DATE, [USUAL_SHIFT], [{ ...USUAL_SHIFT, date: DATE }])).toMatchObject({
    start: '15:00',
    end: '16:00',
    breakMin: 0,
  });
});
