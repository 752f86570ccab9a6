import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '@/lib/domain/dates';
import { GeofenceSimulator, parseWeekTime, REGIONS } from '@/test/GeofenceSimulator';
import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { getDurationMs, listEndedBreaks, MAX_SHIFT_MS, subtractIntervals } from './intervals';

const WEEK_START_MS = parseWeekTime('Mon 00:00');
const DAY_MS = 24 * HOUR_MS;

const generateMinutes = (min, max) => fc.integer({ min, max }).map((count) => count * MINUTE_MS);

const workdayArbitrary = fc.record({
  siteId: fc.constantFrom('tower', 'bridge'),
  arrivalMs: generateMinutes(5 * 60, 9 * 60),
  morningMs: generateMinutes(120, 300),
  lunchMs: fc.oneof(fc.constant(0), generateMinutes(10, 90)),
  afternoonMs: generateMinutes(60, 300),
  jitterMs: generateMinutes(0, 9),
  drivePastMs: generateMinutes(0, 10),
});
const tickTimesArbitrary = fc.array(generateMinutes(0, 5 * 24 * 60), { maxLength: 40 });

const anyEventsArbitrary = fc.array(
  fc.record({
    delayMs: fc.oneof(generateMinutes(0, 20), generateMinutes(0, 600)),
    type: fc.constantFrom('enter', 'exit', 'tick'),
    siteId: fc.constantFrom(...REGIONS.map(({ siteId }) => siteId)),
  }),
  { maxLength: 40, size: 'max' },
);

function planWorkday(day, dayIndex) {
  const startMs = WEEK_START_MS + dayIndex * DAY_MS + day.arrivalMs;
  const lunchStartMs = startMs + day.morningMs;
  const endMs = lunchStartMs + day.lunchMs + day.afternoonMs;
  const presences = [
    [startMs, startMs + HOUR_MS],
    [startMs + HOUR_MS + day.jitterMs, lunchStartMs],
    [lunchStartMs + day.lunchMs, endMs],
    [endMs + HOUR_MS / 2, endMs + HOUR_MS / 2 + day.drivePastMs],
  ];
  const events = presences.flatMap(([enterMs, exitMs]) => [
    { type: 'enter', siteId: day.siteId, atMs: enterMs },
    { type: 'exit', siteId: day.siteId, atMs: exitMs },
    { type: 'exitLocated', siteId: day.siteId, atMs: exitMs, distanceKm: 0.3, isDelayed: false },
  ]);
  const breaks = day.lunchMs ? [{ startMs: lunchStartMs, endMs: lunchStartMs + day.lunchMs }] : [];
  return { events, shift: { siteId: day.siteId, startMs, endMs, breaks } };
}

function runEvents(events, mode = 'punch') {
  const simulator = new GeofenceSimulator(mode);
  for (const { atMs, ...event } of [...events].sort((a, b) => a.atMs - b.atMs)) {
    simulator.dispatch(event, atMs);
  }
  simulator.dispatch({ type: 'tick' }, simulator.nowMs + 2 * DAY_MS);
  return simulator;
}

function addEventTimes(events) {
  let atMs = WEEK_START_MS;
  return events.map(({ delayMs, ...event }) => ({ ...event, atMs: (atMs += delayMs) }));
}

function listShifts({ punches }) {
  return punches.map((punch) => ({
    siteId: punch.siteId,
    startMs: Date.parse(punch.inAt),
    endMs: Date.parse(punch.outAt),
    breaks: listEndedBreaks(punch),
  }));
}

/** The intervals during which the events put the phone inside `siteId`. */
function listReportedPresences(events, siteId) {
  const siteEvents = events.filter((event) => event.siteId === siteId);
  return siteEvents.flatMap(({ type, atMs }, index) => {
    const exit = siteEvents.slice(index).find((event) => event.type === 'exit');
    return type === 'enter' && exit ? { startMs: atMs, endMs: exit.atMs } : [];
  });
}

test('noisy workdays give the true shifts, whenever the app happens to run', () => {
  const weekArbitrary = fc.array(workdayArbitrary, { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(weekArbitrary, tickTimesArbitrary, (days, tickTimes) => {
      const plans = days.map(planWorkday);
      const ticks = tickTimes.map((timeMs) => ({ type: 'tick', atMs: WEEK_START_MS + timeMs }));
      const simulator = runEvents([...plans.flatMap(({ events }) => events), ...ticks]);
      expect(listShifts(simulator)).toEqual(plans.map(({ shift }) => shift));
      expect(simulator.listQuestions()).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any events give closed punches within the shift limit that never overlap', () => {
  fc.assert(
    fc.property(anyEventsArbitrary, (events) => {
      let previousEndMs = 0;
      for (const shift of listShifts(runEvents(addEventTimes(events)))) {
        expect(shift.startMs).toBeGreaterThanOrEqual(previousEndMs);
        expect(getDurationMs(shift)).toBeLessThanOrEqual(MAX_SHIFT_MS);
        previousEndMs = shift.endMs;
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('any events record no quarter of an hour that the phone spent off the site', () => {
  fc.assert(
    fc.property(anyEventsArbitrary, (untimedEvents) => {
      const events = addEventTimes(untimedEvents);
      for (const shift of listShifts(runEvents(events))) {
        const explained = [...shift.breaks, ...listReportedPresences(events, shift.siteId)];
        const unexplainedMs = subtractIntervals(shift, explained).map(getDurationMs);
        expect(Math.max(0, ...unexplainedMs)).toBeLessThan(15 * MINUTE_MS);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('deciding again at the same time changes no punch and adds no question', () => {
  fc.assert(
    fc.property(anyEventsArbitrary, (events) => {
      const simulator = new GeofenceSimulator();
      for (const { atMs, ...event } of addEventTimes(events)) {
        simulator.dispatch(event, atMs);
        const punchesText = JSON.stringify(simulator.punches);
        const questions = simulator.listQuestions();
        simulator.dispatch({ type: 'tick' });
        expect(JSON.stringify(simulator.punches)).toBe(punchesText);
        expect(questions).toEqual(expect.arrayContaining(simulator.listQuestions()));
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});

test('the remind mode never punches by itself', () => {
  fc.assert(
    fc.property(anyEventsArbitrary, (events) => {
      expect(runEvents(addEventTimes(events), 'remind').punches).toEqual([]);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});
