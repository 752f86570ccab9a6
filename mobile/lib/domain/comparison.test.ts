import vectors from '../../../testdata/comparisons.json';
import { compareHours, getComparisonStatus, sumMissingHours } from './comparison';

const createRow = (employer, hours) => ({ employer, employerKey: employer, hours });

test.each(vectors)('$name', ({ logged, declared, expected }) => {
  expect(compareHours(logged, declared)).toEqual(expected);
});

test.each([
  [152, 'missing'],
  [162, 'excess'],
  [160, 'matches'],
  [159.9, 'matches'],
  [0, 'notDeclared'],
])('160 h logged and %d h declared is %s', (declaredHours, expectedStatus) => {
  const [row] = compareHours([createRow('a', 160)], [createRow('a', declaredHours)]);

  expect(getComparisonStatus(row)).toBe(expectedStatus);
});

test('an employer without a figure has no difference', () => {
  const rows = compareHours([createRow('a', 160)], []);

  expect([getComparisonStatus(rows[0]), sumMissingHours(rows)]).toEqual(['noFigure', 0]);
});

test('differences at two employers never cancel out', () => {
  const logged = [createRow('a', 80), createRow('b', 80)];

  expect(sumMissingHours(compareHours(logged, [createRow('a', 72), createRow('b', 88)]))).toBe(8);
});
