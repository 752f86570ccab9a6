import { matchesSearch } from './text';

test.each([
  ['ECOLE coeur', true],
  ['sacre-cœur', true],
  ['école nord', false],
])('searching "%s" in École du Sacré-Cœur gives %s', (query, isMatch) => {
  expect(matchesSearch('École du Sacré-Cœur', query)).toBe(isMatch);
});
