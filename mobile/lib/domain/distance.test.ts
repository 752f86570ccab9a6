import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import vectors from '../../../testdata/distances.json';
import { convertFromKm, convertToKm, estimateDrivingKm, getDefaultEntryKm } from './distance';
import { roundTo } from './totals';

test.each(vectors)('$name is $oneWayKm km', ({ from, to, oneWayKm }) => {
  expect(estimateDrivingKm(from, to)).toBe(oneWayKm);
});

const generateDegrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const positionArbitrary = fc.record({ lat: generateDegrees(90), lng: generateDegrees(180) });

test('any estimate is symmetric', () => {
  const property = fc.property(positionArbitrary, positionArbitrary, (from, to) => {
    expect(estimateDrivingKm(from, to)).toBe(estimateDrivingKm(to, from));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('any estimate is within the range that the API accepts', () => {
  const property = fc.property(positionArbitrary, positionArbitrary, (from, to) => {
    expect(estimateDrivingKm(from, to)).toBeLessThanOrEqual(25_000);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [{ oneWayKm: 21.3, isDriven: true }, 42.6],
  [{ oneWayKm: 640, isDriven: true }, 1000],
  [{ oneWayKm: 21.3, isDriven: false }, 0],
  [{ isDriven: true }, 0],
])('an entry at site %j defaults to %d km', (site, expectedKm) => {
  expect(getDefaultEntryKm(site)).toBe(expectedKm);
});

test('miles are stored as kilometres', () => {
  expect(convertToKm(10, 'mi')).toBe(16.09);
});

test('typed miles are displayed again unchanged', () => {
  const property = fc.property(fc.integer({ min: 0, max: 62_000 }), (hundredths) => {
    const miles = hundredths / 100;

    expect(roundTo(convertFromKm(convertToKm(miles, 'mi'), 'mi'), 2)).toBe(miles);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
