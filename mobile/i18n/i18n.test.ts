// Node and Chromium have Intl.PluralRules, so only this test runs the polyfill that a phone needs.
delete Intl.PluralRules;
const { i18n } = jest.requireActual('./i18n');

test.each([
  ['en', 0, '0 entries'],
  ['en', 1, '1 entry'],
  ['fr', 0, '0 quart'],
  ['fr', 2, '2 quarts'],
])('without native plural rules, %s words a count of %d as "%s"', (lng, count, expected) => {
  expect(i18n.t('archive.entryCount', { lng, count })).toBe(expected);
});
