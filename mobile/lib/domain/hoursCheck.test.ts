import {
  addRunningDifferences,
  chooseInitialPeriod,
  comparePeriods,
  getPeriodStage,
  listHistoryPeriods,
  summarizeComparisons,
} from './hoursCheck';

function createComparison(loggedHours, declaredHours, period = '2026-05') {
  const employer = { period, employer: 'a', employerKey: 'a' };
  const declarations = declaredHours === null ? [] : [{ ...employer, hours: declaredHours }];
  return comparePeriods([period], [{ ...employer, hours: loggedHours }], declarations)[0];
}

describe('summarizeComparisons', () => {
  test('missing and excess hours do not cancel out', () => {
    const summary = summarizeComparisons([createComparison(160, 152), createComparison(16, 24)]);

    expect(summary).toMatchObject({ missingHours: 8, excessHours: 8 });
  });

  test('a row without a figure adds no missing hours', () => {
    const summary = summarizeComparisons([createComparison(160, null), createComparison(16, 16)]);

    expect(summary).toMatchObject({ loggedHours: 176, uncomparedHours: 160, missingHours: 0 });
  });

  test('a declared 0 is a figure', () => {
    const summary = summarizeComparisons([createComparison(40, 0)]);

    expect(summary).toMatchObject({ hasFigure: true, missingHours: 40 });
  });
});

test('the running difference skips periods without a figure', () => {
  const rows = [
    createComparison(160, 152),
    createComparison(100, null),
    createComparison(80, 85.1),
  ];

  expect(addRunningDifferences(rows).map((row) => row.runningDifferenceHours)).toEqual([8, 8, 2.9]);
});

test.each([
  ['regulator', '2026-04-25', 'running'],
  ['regulator', '2026-04-26', 'awaitingReport'],
  ['calendar', '2026-04-30', 'running'],
  ['regulator', '2026-05-15', 'awaitingReport'],
  ['regulator', '2026-05-16', 'reportDue'],
])('period 2026-04 on the %s basis on %s is %s', (basis, today, expectedStage) => {
  expect(getPeriodStage('2026-04', basis, today)).toBe(expectedStage);
});

test.each([
  ['2026-06', '2025-07', '2026-06'],
  ['2025-07', '2025-07', '2026-06'],
  ['2025-06', '2024-07', '2025-06'],
  ['2026-09', '2025-10', '2026-09'],
])('in 2026-06, the history for %s runs from %s to %s', (period, firstPeriod, lastPeriod) => {
  const periods = listHistoryPeriods(period, '2026-06');

  expect([periods.length, periods[0], periods.at(-1)]).toEqual([12, firstPeriod, lastPeriod]);
});

describe('chooseInitialPeriod', () => {
  const [april, may, june] = ['2026-04', '2026-05', '2026-06'].map((period) =>
    createComparison(160, null, period),
  );

  test.each([
    ['the latest period whose report is due', [april, may, june], '2026-06-10', '2026-04'],
    ['last period once its report is due', [april, may, june], '2026-06-16', '2026-05'],
    ['a later period with a figure', [april, createComparison(8, 8)], '2026-06-10', '2026-05'],
    ['an ended period when no report is due', [may, june], '2026-06-10', '2026-05'],
    ['the current period when no other has hours', [june], '2026-06-20', '2026-06'],
    ['the current period for an empty log', [], '2026-06-20', '2026-06'],
  ])('chooses %s', (_, comparisons, today, expectedPeriod) => {
    expect(chooseInitialPeriod(comparisons, '2026-06', today)).toBe(expectedPeriod);
  });
});
