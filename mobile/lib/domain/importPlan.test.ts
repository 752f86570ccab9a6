import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { planImport } from './importPlan';
import { sumBy } from './totals';

const EMPLOYER = { employer: 'Coffrages Boréal', employerKey: 'coffragesboreal' };
const ALIAS = { ...EMPLOYER, alias: '9123-4567 Québec inc.', aliasKey: '91234567quebec' };

function planRows(rows, context = {}, errors = []) {
  const numberedRows = rows.map(([period, employer, hours], index) => {
    return { lineNumber: index + 2, period, employer, hours };
  });
  const emptyContext = { aliases: [], declarations: [], employers: [] };
  return planImport({ rows: numberedRows, errors }, { ...emptyContext, ...context });
}

test('rows of one employer and period add up, under the name in the log', () => {
  const rows = [
    ['2026-05', 'COFFRAGES BOREAL INC.', 0.1],
    ['2026-05', 'Coffrages Boréal', 0.2],
  ];

  expect(planRows(rows, { employers: [EMPLOYER] }).declarations).toMatchObject([
    { ...EMPLOYER, hours: 0.3, lineNumbers: [2, 3], isKnownEmployer: true },
  ]);
});

test('a row under an alias keeps the name on the statement', () => {
  const { declarations } = planRows([['2026-05', ALIAS.alias, 100]], { aliases: [ALIAS] });

  expect(declarations).toMatchObject([{ ...EMPLOYER, statementEmployer: ALIAS.alias }]);
});

test('rows under an alias and under the name in the log add up, with no statement name', () => {
  const rows = [
    ['2026-05', ALIAS.alias, 100],
    ['2026-05', EMPLOYER.employer, 52],
  ];

  expect(planRows(rows, { aliases: [ALIAS] }).declarations).toMatchObject([
    { ...EMPLOYER, hours: 152, statementEmployer: undefined },
  ]);
});

test('each declaration is new, replaces a figure or is unchanged', () => {
  const declarations = [
    { ...EMPLOYER, period: '2026-03', hours: 8 },
    { ...EMPLOYER, period: '2026-04', hours: 0 },
  ];
  const rows = ['2026-03', '2026-04', '2026-05'].map((period) => [period, EMPLOYER.employer, 8]);

  expect(planRows(rows, { declarations }).declarations).toMatchObject([
    { period: '2026-05', status: 'new' },
    { period: '2026-04', status: 'replaces', previousHours: 0 },
    { period: '2026-03', status: 'unchanged' },
  ]);
});

test('declarations are listed latest period first', () => {
  const rows = ['2026-03', '2026-05'].map((period) => [period, EMPLOYER.employer, 8]);

  expect(planRows(rows).declarations).toMatchObject([{ period: '2026-05' }, { period: '2026-03' }]);
});

test('problems are listed in line order', () => {
  const errors = [{ lineNumber: 3, code: 'invalid_hours', value: 'x' }];

  expect(planRows([['2026-05', 'A', 745]], {}, errors).problems).toMatchObject([
    { code: 'sum_out_of_range', lineNumbers: [2] },
    { code: 'invalid_hours', lineNumbers: [3] },
  ]);
});

test('a sum over 744 h is a problem that names its lines', () => {
  const rows = [
    ['2026-05', 'A', 700],
    ['2026-06', 'A', 744],
    ['2026-05', 'A', 44.25],
  ];

  const plan = planRows(rows);

  expect(plan.declarations).toMatchObject([{ period: '2026-06', hours: 744 }]);
  expect(plan.problems).toMatchObject([
    { code: 'sum_out_of_range', hours: 744.25, lineNumbers: [2, 4] },
  ]);
});

test('every line and every hour is in exactly one declaration or problem', () => {
  const rowArbitrary = fc.tuple(
    fc.constantFrom('2026-04', '2026-05'),
    fc.constantFrom(EMPLOYER.employer, 'COFFRAGES BOREAL', ALIAS.alias, 'Toitures Méridien'),
    fc.nat(74_400).map((hundredths) => hundredths / 100),
  );
  const property = fc.property(fc.array(rowArbitrary), (rows) => {
    const { declarations, problems } = planRows(rows, { aliases: [ALIAS] });
    const groups = [...declarations, ...problems];

    const lineNumbers = groups.flatMap((group) => group.lineNumbers).sort((a, b) => a - b);
    expect(lineNumbers).toEqual(rows.map((_, index) => index + 2));
    expect(sumBy(groups, (group) => group.hours)).toBeCloseTo(sumBy(rows, (row) => row[2]));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
