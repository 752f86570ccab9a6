import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { MINUTE_MS, toTimestamp } from './dates';
import { getBreakMs } from './punch';
import { mergePunchVersions } from './punchMerge';

const toInstant = (minute) => toTimestamp(new Date(minute * MINUTE_MS));
const OUT_MINUTE = 480;

/** Each break is [startMinute, endMinute], without endMinute while it runs. */
function createPunch(breaks, fields = {}) {
  const intervals = breaks.map(([startMinute, endMinute]) => ({
    startAt: toInstant(startMinute),
    endAt: endMinute === undefined ? undefined : toInstant(endMinute),
  }));
  return { inAt: toInstant(0), breaks: intervals, ...fields };
}

const createClosedPunch = (breaks) => createPunch(breaks, { outAt: toInstant(OUT_MINUTE) });
const getBreakMinutes = (punch) => getBreakMs(punch, new Date(toInstant(OUT_MINUTE))) / MINUTE_MS;

test('a running break ends at the punch out', () => {
  const merged = mergePunchVersions(createClosedPunch([]), createPunch([[450]]));

  expect(merged).toEqual(createClosedPunch([[450, OUT_MINUTE]]));
});

test('a break that starts after the punch out is not part of the punch', () => {
  const merged = mergePunchVersions(createClosedPunch([]), createPunch([[500, 510]]));

  expect(merged.breaks).toEqual([]);
});

test('a break that both phones recorded a minute apart is deducted once', () => {
  const merged = mergePunchVersions(createClosedPunch([[301, 331]]), createPunch([[300, 330]]));

  expect(getBreakMinutes(merged)).toBe(31);
});

test('the current position is not replaced', () => {
  const position = { inLat: 45, inLng: -73 };
  const overwritten = createPunch([], { inLat: 46, inLng: -74, siteDistanceMeters: 20 });

  expect(mergePunchVersions(createPunch([], position), overwritten)).toEqual(
    createPunch([], position),
  );
});

test('a merged punch lacks nothing of either version, so phones stop rewriting it', () => {
  const minuteArbitrary = fc.integer({ min: 0, max: 12 }).map((step) => step * 45);
  const breaksArbitrary = fc.uniqueArray(
    fc.tuple(minuteArbitrary, fc.option(minuteArbitrary, { nil: undefined })),
    { selector: ([startMinute]) => startMinute },
  );
  fc.assert(
    fc.property(breaksArbitrary, breaksArbitrary, (currentBreaks, overwrittenBreaks) => {
      const current = createClosedPunch(currentBreaks);
      const overwritten = createPunch(overwrittenBreaks);
      const merged = mergePunchVersions(current, overwritten);

      expect(mergePunchVersions(merged, overwritten)).toEqual(merged);
      expect(mergePunchVersions(merged, current)).toEqual(merged);
    }),
    PROPERTY_OPTIONS,
  );
});
