import {
  findUsualBreakMinutes,
  getOvertimeStart,
  listNearbySiteIds,
  suggestCorrection,
} from './punchProgress';

const toTimestamp = (time) => `2026-06-17T${time}:00-04:00`;
const punch = { inAt: toTimestamp('07:00'), status: 'open', breaks: [] };
const lunch = { startAt: toTimestamp('12:00'), endAt: toTimestamp('12:30') };
const nextMorning = new Date('2026-06-18T06:45');

test('a break postpones overtime', () => {
  const start = getOvertimeStart({ ...punch, breaks: [lunch] }, 8, new Date(toTimestamp('13:42')));
  expect(start).toEqual(new Date(toTimestamp('15:30')));
});

test('a punch of valid length is suggested as punched', () => {
  const closedPunch = { ...punch, outAt: toTimestamp('16:10') };
  expect(suggestCorrection(closedPunch, 8, nextMorning)).toMatchObject({ end: '16:10' });
});

test('a forgotten punch is suggested as a regular day plus its break', () => {
  expect(suggestCorrection({ ...punch, breaks: [lunch] }, 8, nextMorning)).toEqual({
    date: '2026-06-17',
    start: '07:00',
    end: '15:30',
    breakMin: 30,
  });
});

test('a forgotten break is not deducted from the suggestion', () => {
  const forgottenPunch = { ...punch, breaks: [{ startAt: toTimestamp('12:00') }] };
  expect(suggestCorrection(forgottenPunch, 8, nextMorning)).toMatchObject({ breakMin: 0 });
});

test('the usual break is the most frequent one', () => {
  const entries = [60, 30, 0, 0, 0, 30].map((breakMin) => ({ breakMin }));
  expect(findUsualBreakMinutes(entries)).toBe(30);
});

test('there is no usual break when none was ever taken', () => {
  expect(findUsualBreakMinutes([{ breakMin: 0 }])).toBeNull();
});

test('only exactly pinned sites close by are listed, nearest first', () => {
  const sites = [
    { id: 'near', lat: 45.51, lng: -73.6, positionPrecision: 'exact' },
    { id: 'far', lat: 46, lng: -73.6, positionPrecision: 'exact' },
    { id: 'town', lat: 45.5, lng: -73.6, positionPrecision: 'town' },
    { id: 'nearest', lat: 45.501, lng: -73.6, positionPrecision: 'exact' },
  ];
  expect(listNearbySiteIds(sites, { lat: 45.5, lng: -73.6 })).toEqual(['nearest', 'near']);
});
