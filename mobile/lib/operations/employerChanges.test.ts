import {
  addEntry,
  addSite,
  changeEntry,
  createEntryInput,
  createSiteInput,
  listAllEntries,
  listSplits,
  punchInAt,
  punchOutAt,
  punchShift,
  setTime,
} from '@/test/fixtures';
import { createOfflinePhone } from '@/test/phone';

import { listDeclarations } from '../db/declarationRepository';
import { listEmployerAliases } from '../db/employerRepository';
import { listSites } from '../db/siteRepository';
import { getEmployerKey } from '../domain/employers';
import { previewEntry } from './buildEntry';
import { saveDeclaration } from './declarations';
import { addEmployerAlias } from './employerAliases';
import { saveSite } from './sites';

const createEmployer = (employer) => ({ employer, employerKey: getEmployerKey(employer) });
const FIRST = createEmployer('Cofrages Boréal');
const SECOND = createEmployer('Coffrages Boréal');
const THIRD = createEmployer('Béton Laval');
const YESTERDAY = '2026-06-16';

let phone;
let siteId;

beforeEach(async () => {
  phone = await createOfflinePhone();
  siteId = await addSite(phone, { employer: FIRST.employer });
});

const changeEmployer = ({ employer }, employerChange, id = siteId) =>
  phone.edit(saveSite, createSiteInput({ id, employer }), employerChange);
const declareHours = ({ employer }, hours, period = '2026-06') =>
  phone.edit(saveDeclaration, { period, employer, hours, source: 'manual' });

describe('a new employer', () => {
  test('applies to the entries from today', async () => {
    await addEntry(phone, siteId, { date: YESTERDAY });
    await addEntry(phone, siteId);

    await changeEmployer(SECOND, 'newEmployer');

    expect(await listAllEntries(phone)).toMatchObject([FIRST, SECOND]);
  });

  test('leaves the declarations unchanged', async () => {
    await declareHours(FIRST, 152);

    await changeEmployer(SECOND, 'newEmployer');

    expect(await phone.read(listDeclarations)).toMatchObject([FIRST]);
  });

  test('applies by date to the days that are added later', async () => {
    await changeEmployer(SECOND, 'newEmployer');
    setTime(phone, '2026-06-19T18:00');
    await changeEmployer(THIRD, 'newEmployer');

    for (const day of [16, 17, 18, 19]) await addEntry(phone, siteId, { date: `2026-06-${day}` });

    expect(await listAllEntries(phone)).toMatchObject([FIRST, SECOND, SECOND, THIRD]);
  });

  test('is not in the preview of an earlier day', async () => {
    await changeEmployer(SECOND, 'newEmployer');

    const preview = await phone.edit(previewEntry, createEntryInput(siteId, { date: YESTERDAY }));

    expect(preview.entry).toMatchObject(FIRST);
  });

  test('does not apply to an earlier day after another edit of the site', async () => {
    await changeEmployer(SECOND, 'newEmployer');
    await phone.edit(saveSite, createSiteInput({ id: siteId, name: 'Phase 2' }));

    expect(await addEntry(phone, siteId, { date: YESTERDAY })).toMatchObject(FIRST);
  });

  test('does not follow an entry that is moved to an earlier day', async () => {
    await changeEmployer(SECOND, 'newEmployer');
    const entry = await addEntry(phone, siteId);

    expect(await changeEntry(phone, entry, { date: YESTERDAY })).toMatchObject(FIRST);
  });

  test('lets a punch that was open since yesterday extend that day’s entry', async () => {
    await punchShift(phone, siteId, `${YESTERDAY}T14:00`, `${YESTERDAY}T18:00`);
    const punchId = await punchInAt(phone, siteId, `${YESTERDAY}T19:00`);
    setTime(phone, '00:30');
    await changeEmployer(SECOND, 'newEmployer');

    await punchOutAt(phone, punchId, '01:00');

    expect(await listAllEntries(phone)).toMatchObject([{ ...FIRST, end: '01:00' }]);
  });
});

describe('a name fix', () => {
  beforeEach(async () => {
    await addEntry(phone, siteId, { date: '2025-11-03' });
    await addEntry(phone, siteId);
    await declareHours(FIRST, 152);
  });

  test("changes that employer's sites, entries and declarations", async () => {
    await addSite(phone, { employer: FIRST.employer });

    await changeEmployer(SECOND, 'nameFix');

    expect(await phone.read(listSites)).toMatchObject([SECOND, SECOND]);
    expect(await listAllEntries(phone)).toMatchObject([SECOND, SECOND]);
    expect(await phone.read(listDeclarations)).toMatchObject([{ ...SECOND, hours: 152 }]);
  });

  test('changes the former employer of another site', async () => {
    const otherSiteId = await addSite(phone, { employer: FIRST.employer });
    await changeEmployer(THIRD, 'newEmployer', otherSiteId);

    await changeEmployer(SECOND, 'nameFix');

    expect(await addEntry(phone, otherSiteId, { date: YESTERDAY })).toMatchObject(SECOND);
  });

  test('that joins two employers splits their common day again', async () => {
    await addEntry(phone, await addSite(phone), { start: '16:00', end: '18:00' });

    await changeEmployer(SECOND, 'nameFix');

    expect(await listSplits(phone)).toEqual(['8 + 0', '8 + 0', '0 + 2']);
  });

  test('changes nothing if two declarations would collide', async () => {
    await declareHours(FIRST, 140, '2026-05');
    await declareHours(SECOND, 8);
    const declarations = await phone.read(listDeclarations);

    await expect(changeEmployer(SECOND, 'nameFix')).rejects.toThrow('declaration_collision');
    expect(await phone.read(listDeclarations)).toEqual(declarations);
    expect(await listAllEntries(phone)).toMatchObject([FIRST, FIRST]);
  });

  test.each([
    ['another employer', THIRD],
    ['the renamed employer', FIRST],
  ])('to an alias of %s takes the declarations made under that alias', async (_name, target) => {
    await declareHours(SECOND, 140, '2026-05');
    await phone.edit(addEmployerAlias, { source: SECOND, target });

    await changeEmployer(SECOND, 'nameFix');

    const declarations = await phone.read(listDeclarations);
    expect(declarations).toMatchObject([140, 152].map((hours) => ({ ...SECOND, hours })));
    expect(declarations[0]).not.toHaveProperty('statementEmployer');
    expect(await phone.read(listEmployerAliases)).toEqual([]);
  });

  test('to an alias is refused if both names have a figure for one period', async () => {
    await declareHours(SECOND, 8);
    await phone.edit(addEmployerAlias, { source: SECOND, target: THIRD });

    await expect(changeEmployer(SECOND, 'nameFix')).rejects.toThrow('declaration_collision');
  });
});
