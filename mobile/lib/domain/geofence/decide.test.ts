import { GeofenceSimulator, REGIONS } from '@/test/GeofenceSimulator';

const MONDAY_ARRIVAL = 'Mon 07:00 enter tower';
const MONDAY_DEPARTURE = 'Mon 15:30 exit tower';
const END_OF_WEEK = 'Sat 12:00 tick';

function getOutcome(simulator) {
  return [...simulator.run(END_OF_WEEK).listShifts(), ...simulator.listQuestions()];
}

function expectOutcome(_name, steps, expected) {
  expect(getOutcome(new GeofenceSimulator().run(...steps))).toEqual(expected);
}

test.each([
  [
    'a day is recorded with the times of its events',
    [MONDAY_ARRIVAL, MONDAY_DEPARTURE],
    ['Mon 07:00-15:30 tower'],
  ],
  ['driving past records nothing', [MONDAY_ARRIVAL, 'Mon 07:04 exit tower'], []],
  [
    'driving past before arriving does not advance the start',
    ['Mon 06:52 enter tower', 'Mon 06:53 exit tower', MONDAY_ARRIVAL, MONDAY_DEPARTURE],
    ['Mon 07:00-15:30 tower'],
  ],
  [
    'driving past after leaving does not delay the end',
    [MONDAY_ARRIVAL, MONDAY_DEPARTURE, 'Mon 16:15 enter tower', 'Mon 16:17 exit tower'],
    ['Mon 07:00-15:30 tower'],
  ],
  [
    'a lunch run is a break',
    [MONDAY_ARRIVAL, 'Mon 12:00 exit tower', 'Mon 12:40 enter tower', MONDAY_DEPARTURE],
    ['Mon 07:00-15:30 tower break 40'],
  ],
  [
    'a return just before the break limit keeps the visit open while it is unconfirmed',
    [
      MONDAY_ARRIVAL,
      'Mon 12:00 exit tower',
      'Mon 13:29 enter tower',
      'Mon 13:35 tick',
      MONDAY_DEPARTURE,
    ],
    ['Mon 07:00-15:30 tower break 89'],
  ],
  [
    'a longer absence gives two punches',
    [MONDAY_ARRIVAL, 'Mon 10:00 exit tower', 'Mon 13:00 enter tower', MONDAY_DEPARTURE],
    ['Mon 07:00-10:00 tower', 'Mon 13:00-15:30 tower'],
  ],
  [
    'jitter at the edge is no break',
    [
      MONDAY_ARRIVAL,
      'Mon 07:01 exit tower',
      'Mon 07:02 enter tower',
      'Mon 10:00 exit tower',
      'Mon 10:08 enter tower',
      MONDAY_DEPARTURE,
    ],
    ['Mon 07:00-15:30 tower'],
  ],
  [
    'a night shift with a break after midnight is one punch',
    [
      'Mon 22:00 enter tower',
      'Tue 02:00 exit tower',
      'Tue 02:30 enter tower',
      'Tue 06:30 exit tower',
    ],
    ['Mon 22:00-06:30 tower break 30'],
  ],
  [
    'the states repeated at a launch change nothing',
    [
      MONDAY_ARRIVAL,
      'Mon 09:00 enter tower',
      'Mon 09:00 exit bridge',
      MONDAY_DEPARTURE,
      'Mon 16:00 exit tower',
    ],
    ['Mon 07:00-15:30 tower'],
  ],
  [
    'two sites in a day give two punches',
    [MONDAY_ARRIVAL, 'Mon 11:00 exit tower', 'Mon 11:30 enter bridge', 'Mon 16:00 exit bridge'],
    ['Mon 07:00-11:00 tower', 'Mon 11:30-16:00 bridge'],
  ],
  [
    'a move between overlapping sites counts no minute twice',
    [
      MONDAY_ARRIVAL,
      'Mon 11:55 enter annex',
      'Mon 12:00 exit tower',
      'Mon 12:30 tick',
      'Mon 12:31 tick',
      'Mon 16:00 exit annex',
    ],
    ['Mon 07:00-12:00 tower', 'Mon 12:00-16:00 annex'],
  ],
  [
    'a while in an overlapping region stays with the main site',
    [MONDAY_ARRIVAL, 'Mon 10:00 enter annex', 'Mon 11:00 exit annex', MONDAY_DEPARTURE],
    ['Mon 07:00-15:30 tower'],
  ],
  [
    'an event of an unmonitored site is ignored',
    ['Mon 07:00 enter other', 'Mon 15:00 exit other'],
    [],
  ],
])('%s', expectOutcome);

describe('weak evidence', () => {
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
    expect(getOutcome(simulator)).toEqual(['unknownArrival Mon 10:00-15:30 tower']);
  });

  test('a night on a site is asked about while home has no exact position', () => {
    const simulator = Object.assign(new GeofenceSimulator(), { isHomeKnown: false });
    simulator.run('Mon 19:00 enter tower', 'Tue 06:30 exit tower');
    expect(getOutcome(simulator)).toEqual(['overnight Mon 19:00-06:30 tower']);
  });

  test('a break left running is asked about instead of deducting the afternoon', () => {
    const simulator = new GeofenceSimulator().run(MONDAY_ARRIVAL, 'Mon 12:00 tick');
    simulator.punches[0].breaks.push({ startAt: '2026-06-15T12:00:00-04:00' });
    expect(getOutcome(simulator.run(MONDAY_DEPARTURE))).toEqual([
      'runningBreak Mon 07:00-15:30 tower',
    ]);
  });

  test('a clock corrected backwards does not block later days', () => {
    const simulator = new GeofenceSimulator();
    simulator.run('Fri 07:00 enter tower', 'Fri 15:00 exit tower', 'Fri 18:00 tick');
    simulator.run(MONDAY_ARRIVAL, MONDAY_DEPARTURE);
    expect(getOutcome(simulator)).toEqual(['Fri 07:00-15:00 tower', 'Mon 07:00-15:30 tower']);
  });
});

describe('the user’s own punches', () => {
  test.each([
    [
      'a manual day is not counted again',
      ['Mon 06:40 enter tower', 'Mon 06:50 punchIn tower', 'Mon 15:20 punchOut', MONDAY_DEPARTURE],
      ['Mon 06:50-15:20 tower'],
    ],
    [
      'a manual punch is never closed automatically',
      ['Mon 06:55 punchIn tower', MONDAY_ARRIVAL, MONDAY_DEPARTURE],
      [],
    ],
    [
      'a manual punch out of an automatic punch is final',
      [MONDAY_ARRIVAL, 'Mon 08:00 tick', 'Mon 15:00 punchOut', 'Mon 15:20 tick', MONDAY_DEPARTURE],
      ['Mon 07:00-15:00 tower'],
    ],
    [
      'hours on the site after a manual punch out are asked about',
      [MONDAY_ARRIVAL, 'Mon 07:05 punchIn tower', 'Mon 12:00 punchOut', MONDAY_DEPARTURE],
      ['Mon 07:05-12:00 tower', 'partlyLogged Mon 12:00-15:30 tower'],
    ],
    [
      'a return after a manual punch out is recorded',
      [
        MONDAY_ARRIVAL,
        'Mon 07:05 punchIn tower',
        'Mon 12:00 punchOut',
        'Mon 12:03 exit tower',
        'Mon 12:40 enter tower',
        MONDAY_DEPARTURE,
      ],
      ['Mon 07:05-12:00 tower', 'Mon 12:40-15:30 tower'],
    ],
    [
      'a manual punch out explains a missed exit',
      [MONDAY_ARRIVAL, 'Mon 07:05 punchIn tower', 'Mon 15:00 punchOut', 'Tue 05:00 exit tower'],
      ['Mon 07:05-15:00 tower'],
    ],
  ])('%s', expectOutcome);

  test('a day that follows a forgotten punch is recorded once that punch is closed', () => {
    const simulator = new GeofenceSimulator();
    simulator.run('Mon 06:55 punchIn tower', 'Tue 07:00 enter bridge', 'Tue 15:00 exit bridge');
    simulator.run('Wed 18:00 tick', 'Wed 18:01 punchOut');
    expect(getOutcome(simulator)).toContain('Tue 07:00-15:00 bridge');
  });

  test('a discarded automatic punch does not come back', () => {
    const simulator = new GeofenceSimulator().run(MONDAY_ARRIVAL, 'Mon 08:00 tick');
    simulator.punches = [];
    simulator.run('Mon 08:01 tick', MONDAY_DEPARTURE);
    expect(getOutcome(simulator)).toEqual(['notPunched Mon 07:00-15:30 tower']);
  });

  test('a lunch run during a break that the user recorded is deducted once', () => {
    const simulator = new GeofenceSimulator().run(MONDAY_ARRIVAL, 'Mon 12:05 exit tower');
    const userBreak = { startAt: '2026-06-15T12:00:00-04:00', endAt: '2026-06-15T12:45:00-04:00' };
    simulator.punches[0].breaks.push(userBreak);
    simulator.run('Mon 12:40 enter tower', MONDAY_DEPARTURE);
    expect(getOutcome(simulator)).toEqual(['Mon 07:00-15:30 tower break 45']);
  });

  test('an automatic punch is left open when its site stops being monitored', () => {
    const simulator = new GeofenceSimulator().run(MONDAY_ARRIVAL, 'Mon 09:00 tick');
    simulator.dispatch({ type: 'regionsChanged', regions: REGIONS.slice(0, 1) });
    expect(simulator.run('Mon 14:00 tick').context.openPunches).toHaveLength(1);
  });
});
