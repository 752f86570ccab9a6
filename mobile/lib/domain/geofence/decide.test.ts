import { GeofenceSimulator, REGIONS } from '@/test/GeofenceSimulator';

const MONDAY_ARRIVAL = 'Mon 07:00 enter tower';
const MONDAY_DEPARTURE = 'Mon 15:30 exit tower';

function expectOutcome(_name, steps, expected) {
  expect(new GeofenceSimulator().run(...steps).getOutcome()).toEqual(expected);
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
    expect(simulator.getOutcome()).toContain('Tue 07:00-15:00 bridge');
  });

  test('a discarded automatic punch does not come back', () => {
    const simulator = new GeofenceSimulator().run(MONDAY_ARRIVAL, 'Mon 08:00 tick');
    simulator.punches = [];
    simulator.run('Mon 08:01 tick', MONDAY_DEPARTURE);
    expect(simulator.getOutcome()).toEqual(['notPunched Mon 07:00-15:30 tower']);
  });

  test('a lunch run during a break that the user recorded is deducted once', () => {
    const simulator = new GeofenceSimulator().run(MONDAY_ARRIVAL, 'Mon 12:05 exit tower');
    const userBreak = { startAt: '2026-06-15T12:00:00-04:00', endAt: '2026-06-15T12:45:00-04:00' };
    simulator.punches[0].breaks.push(userBreak);
    simulator.run('Mon 12:40 enter tower', MONDAY_DEPARTURE);
    expect(simulator.getOutcome()).toEqual(['Mon 07:00-15:30 tower break 45']);
  });

  test('an automatic punch is left open when its site stops being monitored', () => {
    const simulator = new GeofenceSimulator().run(MONDAY_ARRIVAL, 'Mon 09:00 tick');
    simulator.dispatch({ type: 'regionsChanged', regions: REGIONS.slice(0, 1) });
    expect(simulator.run('Mon 14:00 tick').context.openPunches).toHaveLength(1);
  });
});
