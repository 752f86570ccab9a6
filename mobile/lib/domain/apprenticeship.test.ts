import { apprenticeFormSchema, getApprenticeProgress } from './apprenticeship';

const PROFILE = {
  apprenticePeriodCount: 3,
  openingBalanceHours: 2400,
  openingBalancePeriod: '2026-03',
};

test.each([undefined, 0])('apprenticePeriodCount %s has no progress', (apprenticePeriodCount) => {
  expect(getApprenticeProgress({ ...PROFILE, apprenticePeriodCount }, [])).toBeNull();
});

test('only declarations after the balance’s period are added', () => {
  const declarations = [
    { period: '2026-03', hours: 160 },
    { period: '2026-04', hours: 100.1 },
    { period: '2026-04', hours: 52.2 },
  ];

  expect(getApprenticeProgress(PROFILE, declarations)).toMatchObject({
    declaredHours: 152.3,
    periodNumber: 2,
    periodHours: 552.3,
    remainingHours: 1447.7,
  });
});

test('without a balance, every declaration counts', () => {
  const declarations = [{ period: '2019-01', hours: 160 }];

  expect(getApprenticeProgress({ apprenticePeriodCount: 3 }, declarations).periodHours).toBe(160);
});

test.each([
  [0, 1, 2000],
  [1999.75, 1, 0.25],
  [2000, 2, 2000],
  [6000, 3, 0],
  [7500, 3, 0],
])('%d h is period %d with %d h left', (openingBalanceHours, periodNumber, remainingHours) => {
  expect(getApprenticeProgress({ ...PROFILE, openingBalanceHours }, [])).toMatchObject({
    periodNumber,
    remainingHours,
  });
});

test.each([
  ['', 0],
  ['2 400,5', 2400.5],
  ['2,400', undefined],
  ['-1', undefined],
  ['20001', undefined],
])('the balance "%s" is read as %s', (openingBalanceHours, expected) => {
  const { data } = apprenticeFormSchema.safeParse({ ...PROFILE, openingBalanceHours });

  expect(data?.openingBalanceHours).toBe(expected);
});
