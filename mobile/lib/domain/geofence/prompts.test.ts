import { GeofenceSimulator, parseWeekTime } from '@/test/GeofenceSimulator';

import { dismissPrompt, listQuestions, removeQuestion } from './prompts';
import { getQuestionId } from './questions';

const MANUAL_MORNING = ['Mon 07:00 enter tower', 'Mon 07:02 punchIn tower'];

function runInRemindMode(...steps) {
  return new GeofenceSimulator('remind').run(...steps);
}

test('an arrival is offered five minutes later, with its own time', () => {
  expect(runInRemindMode('Mon 07:00 enter tower').findPrompt()).toMatchObject({
    type: 'arrival',
    atMs: parseWeekTime('Mon 07:00'),
    dueMs: parseWeekTime('Mon 07:05'),
    isAutomatic: false,
  });
});

test('driving past withdraws the arrival', () => {
  expect(runInRemindMode('Mon 07:00 enter tower', 'Mon 07:02 exit tower').findPrompt()).toBeNull();
});

test('an initial enter offers no arrival time', () => {
  expect(new GeofenceSimulator('remind', []).run('Mon 10:00 enter tower').findPrompt()).toBeNull();
});

test('coming home next to a site offers nothing', () => {
  expect(runInRemindMode('Mon 17:00 enter duplex').findPrompt()).toBeNull();
});

test('a departure is offered once jitter is ruled out', () => {
  expect(runInRemindMode(...MANUAL_MORNING, 'Mon 15:30 exit tower').findPrompt()).toMatchObject({
    type: 'departure',
    atMs: parseWeekTime('Mon 15:30'),
    dueMs: parseWeekTime('Mon 15:40'),
  });
});

test('a return from lunch withdraws the departure', () => {
  const simulator = runInRemindMode(
    ...MANUAL_MORNING,
    'Mon 12:00 exit tower',
    'Mon 12:30 enter tower',
  );
  expect(simulator.findPrompt()).toBeNull();
});

test('a forgotten punch keeps its own departure on the next day', () => {
  const simulator = runInRemindMode(...MANUAL_MORNING, 'Mon 15:30 exit tower');
  simulator.run('Tue 07:00 enter tower', 'Tue 16:00 exit tower');
  expect(simulator.findPrompt().atMs).toBe(parseWeekTime('Mon 15:30'));
});

test('an exit with no stay offers no departure', () => {
  expect(
    runInRemindMode('Mon 07:00 punchIn tower', 'Mon 09:00 exit tower').findPrompt(),
  ).toBeNull();
});

test('an ignored arrival becomes a question and never hours', () => {
  const simulator = runInRemindMode(
    'Mon 07:00 enter tower',
    'Mon 15:30 exit tower',
    'Tue 12:00 tick',
  );
  expect(simulator.punches).toEqual([]);
  expect(simulator.listQuestions()).toEqual(['notPunched Mon 07:00-15:30 tower']);
});

test('a declined arrival is neither punched nor asked about', () => {
  const simulator = new GeofenceSimulator('punch').run('Mon 07:00 enter tower');
  simulator.state = dismissPrompt(simulator.state, simulator.findPrompt().atMs);
  simulator.run('Mon 08:00 tick', 'Mon 15:30 exit tower', 'Tue 12:00 tick');
  expect([...simulator.punches, ...simulator.listQuestions()]).toEqual([]);
});

test('a declined departure leaves the automatic punch open', () => {
  const simulator = new GeofenceSimulator('punch');
  simulator.run('Mon 07:00 enter tower', 'Mon 13:00 exit tower');
  simulator.state = dismissPrompt(simulator.state, simulator.findPrompt().atMs);
  expect(simulator.run('Mon 16:00 tick').context.openPunches).toHaveLength(1);
});

test('a question removed before its visit is final does not return', () => {
  const simulator = runInRemindMode(
    'Mon 07:00 enter tower',
    'Mon 15:30 exit tower',
    'Mon 15:45 tick',
  );
  const [question] = listQuestions(simulator.state, simulator.context);
  simulator.state = removeQuestion(simulator.state, getQuestionId(question), simulator.context);
  expect(simulator.run('Tue 12:00 tick').listQuestions()).toEqual([]);
});

test('a question disappears once the user logs its hours elsewhere', () => {
  const simulator = runInRemindMode(
    'Mon 07:00 enter tower',
    'Mon 15:30 exit tower',
    'Tue 12:00 tick',
  );
  simulator.punches.push({ inAt: '2026-06-15T07:15', outAt: '2026-06-15T15:00', breaks: [] });
  expect(simulator.run('Tue 12:01 tick').listQuestions()).toEqual([]);
});
