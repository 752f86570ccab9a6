import fc from 'fast-check';

import { parseDecimal } from '@/lib/domain/fieldSchemas';

import { createFormatter } from './format';

const formatters = { en: createFormatter('en', 'km'), fr: createFormatter('fr', 'km') };

function replaceNoBreakSpaces(text) {
  return text.replaceAll('\u00A0', ' ');
}

test.each([
  ['formatHours', [7.75], '7.75 h', '7,75 h'],
  ['formatHours', [8], '8 h', '8 h'],
  ['formatHours', [1840.5], '1,840.5 h', '1 840,5 h'],
  ['formatSignedHours', [-8], '−8 h', '−8 h'],
  ['formatSignedHours', [2.5], '+2.5 h', '+2,5 h'],
  ['formatSignedHours', [-0.001], '0 h', '0 h'],
  ['formatMinutes', [30], '30 min', '30 min'],
  ['formatMoney', [1850], '$18.50', '18,50 $'],
  ['formatMoney', [10_000_000], '$100,000.00', '100 000,00 $'],
  ['formatMoney', [37_580, { isRounded: true }], '$376', '376 $'],
  ['formatDistance', [62.44], '62.4 km', '62,4 km'],
  ['formatDecimalInput', [1234.5], '1234.5', '1234,5'],
  ['formatDecimalInput', [null], '', ''],
  ['formatTime', ['07:00'], '07:00', '7 h'],
  ['formatTime', ['00:05'], '00:05', '0 h 05'],
  ['formatTimeRange', ['07:00', '15:30'], '07:00 – 15:30', '7 h – 15 h 30'],
  ['formatDate', ['2027-03-11'], 'March 11', '11 mars'],
  ['formatDate', ['2027-03-01', 'long'], 'Monday, March 1', 'lundi 1er mars'],
  ['formatDate', ['2026-12-01', 'shortWithYear'], 'Dec 1, 2026', '1er déc. 2026'],
  ['formatWeekday', ['2027-03-11', 'short'], 'Thu', 'jeu'],
  ['formatMonth', ['2027-02'], 'February', 'février'],
  ['formatPeriod', ['2027-02'], 'February 2027', 'février 2027'],
  ['formatDateRange', ['2027-03-01', '2027-03-07', 'medium'], 'March 1 – 7', '1er – 7 mars'],
  ['formatDateRange', ['2027-01-31', '2027-02-27'], 'Jan 31 – Feb 27', '31 janv. – 27 févr.'],
  [
    'formatDateRange',
    ['2027-03-08', '2027-03-14', 'mediumWithYear'],
    'March 8 – 14, 2027',
    '8 – 14 mars 2027',
  ],
  [
    'formatDateRange',
    ['2026-12-28', '2027-01-03'],
    'Dec 28, 2026 – Jan 3, 2027',
    '28 déc. 2026 – 3 janv. 2027',
  ],
  ['formatDateRange', ['2027-03-08', '2027-03-08'], 'Mar 8', '8 mars'],
  [
    'formatInstant',
    [new Date(2027, 2, 9, 23, 34).toISOString()],
    'March 9 at 23:34',
    '9 mars à 23 h 34',
  ],
])('%s(%j) is "%s" and "%s"', (method, parameters, expectedEnglish, expectedFrench) => {
  expect(replaceNoBreakSpaces(formatters.en[method](...parameters))).toBe(expectedEnglish);
  expect(replaceNoBreakSpaces(formatters.fr[method](...parameters))).toBe(expectedFrench);
});

test.each([
  ['en', 'Monday, March\u00A01'],
  ['fr', 'lundi 1er\u00A0mars'],
])('in %s, a line cannot break between the day and the month', (locale, expected) => {
  expect(formatters[locale].formatDate('2027-03-01', 'long')).toBe(expected);
});

test('converts kilometres when the unit is miles', () => {
  expect(replaceNoBreakSpaces(createFormatter('en', 'mi').formatDistance(100))).toBe('62.1 mi');
});

test('the initial text of an amount field parses back to the same cents', () => {
  const property = fc.property(fc.constantFrom('en', 'fr'), fc.nat(10_000_000), (locale, cents) => {
    expect(Math.round(parseDecimal(formatters[locale].formatMoneyInput(cents)) * 100)).toBe(cents);
  });
  fc.assert(property, { seed: 1 });
});
