import { GeofenceSimulator } from '@/test/GeofenceSimulator';

const MONDAY_ARRIVAL = 'Mon 07:00 enter tower';
const MONDAY_DEPARTURE = 'Mon 15:30 exit tower';

function expectOutcome(_name, steps, expected) {
  expect(new GeofenceSimulator().run(...steps).getOutcome()).toEqual(expected);
}

test.each([
  [
    'a day inside two regions asks which site it was',
    [MONDAY_ARRIVAL, 'Mon 07:01 enter annex', 'Mon 15:29 exit annex', MONDAY_DEPARTURE],
    ['overlappingSites Mon 07:00-15:30 tower,annex'],
  ],
  [
    'a short stop is asked about, and its punch removed',
    [MONDAY_ARRIVAL, 'Mon 07:20 tick', 'Mon 07:30 exit tower'],
    ['tooShort Mon 07:00-07:30 tower'],
  ],
  [
    'a very long day is asked about',
    [MONDAY_ARRIVAL, 'Mon 21:00 exit tower'],
    ['tooLong Mon 07:00-21:00 tower'],
  ],
  [
    'an exit reported late is not used as the end',
    [MONDAY_ARRIVAL, 'Mon 18:00 exit tower', 'Mon 18:00 delayedExit tower'],
    ['unknownDeparture Mon 07:00-15:00 tower'],
  ],
  [
    'a missed exit does not block the following days',
    [
      MONDAY_ARRIVAL,
      'Mon 08:00 tick',
      'Tue 05:00 exit tower',
      'Tue 07:00 enter tower',
      'Tue 15:00 exit tower',
    ],
    ['Tue 07:00-15:00 tower', 'unknownDeparture Mon 07:00-15:00 tower'],
  ],
  [
    'an enter after a missed exit has no known arrival',
    [MONDAY_ARRIVAL, 'Tue 07:10 enter tower', 'Tue 15:00 exit tower'],
    ['unknownDeparture Mon 07:00-15:00 tower', 'unknownArrival Tue 07:10-15:00 tower'],
  ],
  [
    'a weekday with neither the missed exit nor an enter is still asked about',
    [MONDAY_ARRIVAL, 'Tue 15:30 exit tower'],
    ['unknownDeparture Mon 07:00-15:00 tower', 'noEvents Tue 07:00-15:00 tower'],
  ],
  [
    'arriving at a distant site reveals a missed exit',
    [MONDAY_ARRIVAL, 'Mon 12:00 enter bridge', 'Mon 16:00 exit bridge'],
    ['Mon 12:00-16:00 bridge', 'unknownDeparture Mon 07:00-12:00 tower'],
  ],
  [
    'nights at home inside a region are neither recorded nor asked about',
    [
      'Mon 17:00 enter duplex',
      'Tue 06:30 exit duplex',
      'Tue 18:00 enter duplex',
      'Wed 06:30 exit duplex',
    ],
    [],
  ],
  [
    'each weekday spent at a site next to home is asked about once',
    ['Sun 10:00 enter duplex', 'Mon 16:00 tick', 'Mon 17:00 tick', 'Wed 06:30 exit duplex'],
    ['nearHome Mon 07:00-15:00 duplex', 'nearHome Tue 07:00-15:00 duplex'],
  ],
])('%s', expectOutcome);

test('an initial enter has no known arrival', () => {
  const simulator = new GeofenceSimulator('punch', []);
  simulator.run('Mon 10:00 enter tower', 'Mon 11:00 tick', MONDAY_DEPARTURE);
  expect(simulator.getOutcome()).toEqual(['unknownArrival Mon 10:00-15:30 tower']);
});

test('a night on a site is asked about while home has no exact position', () => {
  const simulator = Object.assign(new GeofenceSimulator(), { isHomeKnown: false });
  simulator.run('Mon 19:00 enter tower', 'Tue 06:30 exit tower');
  expect(simulator.getOutcome()).toEqual(['overnight Mon 19:00-06:30 tower']);
});

test('a break left running is asked about instead of deducting the afternoon', () => {
  const simulator = new GeofenceSimulator().run(MONDAY_ARRIVAL, 'Mon 12:00 tick');
  simulator.punches[0].breaks.push({ startAt: '2026-06-15T12:00:00-04:00' });
  expect(simulator.run(MONDAY_DEPARTURE).getOutcome()).toEqual([
    'runningBreak Mon 07:00-15:30 tower',
  ]);
});

test('a clock corrected backwards does not block later days', () => {
  const simulator = new GeofenceSimulator();
  simulator.run('Fri 07:00 enter tower', 'Fri 15:00 exit tower', 'Fri 18:00 tick');
  simulator.run(MONDAY_ARRIVAL, MONDAY_DEPARTURE);
  expect(simulator.getOutcome()).toEqual(['Fri 07:00-15:00 tower', 'Mon 07:00-15:30 tower']);
});
