import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { getEmployerKey } from './employers';

test.each([
  'Coffrages Boréal',
  'COFFRAGES BOREAL',
  ' coffrages   boréal ',
  'Coffrages-Boréal, inc.',
  'Coffrages Boréal Ltée',
  'Coffrages Boreal Ltd.',
])('"%s" has the key coffragesboreal', (name) => {
  expect(getEmployerKey(name)).toBe('coffragesboreal');
});

test('a suffix is removed only as the last of several words', () => {
  expect(['Toitures Zinc', 'Inc.'].map(getEmployerKey)).toEqual(['toitureszinc', 'inc']);
});

test('any name has a key, which its Unicode form does not change', () => {
  const anyName = fc.string({ unit: 'grapheme' }).map((text) => `A${text}`);
  const property = fc.property(anyName, (name) => {
    expect(getEmployerKey(name)).not.toBe('');
    expect(getEmployerKey(name.normalize('NFD'))).toBe(getEmployerKey(name.normalize('NFC')));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a name made only of symbols is its own key', () => {
  expect(getEmployerKey(' +++ ')).toBe('+++');
});
