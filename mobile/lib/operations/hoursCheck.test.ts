import { addEntry, addSite } from '@/test/fixtures';
import { createOfflinePhone } from '@/test/phone';

import { listDeclarations } from '../db/declarationRepository';
import { listEmployerAliases } from '../db/employerRepository';
import { listComparisons, listOpenDifferences } from '../db/hoursCheckRepository';
import { listOutboxItems } from '../db/outboxRepository';
import { saveDeclaration } from './declarations';
import { addEmployerAlias, removeEmployerAlias } from './employerAliases';
import { enterDeclaredHours, importDeclaredHours, settleDifference } from './hoursCheck';
import { updateProfile } from './profile';

const EMPLOYER = { employer: 'Coffrages Boréal', employerKey: 'coffragesboreal' };
const NUMBERED_COMPANY = { employer: '9123-4567 Québec inc.', employerKey: '91234567quebec' };

let phone;
let siteId;

beforeEach(async () => {
  phone = await createOfflinePhone();
  siteId = await addSite(phone);
  // April 27 is in the calendar month 2026-04 and the regulator period 2026-05.
  for (const date of ['2026-03-10', '2026-04-14', '2026-04-27']) {
    await addEntry(phone, siteId, { date });
  }
});

function enterHours(period, hours, employer = EMPLOYER) {
  return phone.edit(enterDeclaredHours, { period, changes: [{ ...employer, hours }] });
}

function importRows(...rows) {
  const numberedRows = rows.map(([period, employer, hours], index) => {
    return { lineNumber: index + 2, period, employer, hours };
  });
  return phone.edit(importDeclaredHours, { rows: numberedRows, errors: [] });
}

function settleMarch(differenceHours) {
  return phone.edit(settleDifference, { ...EMPLOYER, period: '2026-03', differenceHours });
}

test.each([
  ['regulator', [8, 8, 8]],
  ['calendar', [8, 16]],
])('logged hours follow the %s basis', async (basis, expectedHours) => {
  const rows = await phone.read(listComparisons, ['2026-03', '2026-04', '2026-05'], basis);

  expect(rows.map((row) => row.loggedHours)).toEqual(expectedHours);
});

test('null hours remove the declaration', async () => {
  await enterHours('2026-03', 8);
  await enterHours('2026-03', null);

  expect(await phone.read(listDeclarations)).toEqual([]);
});

test('declaring hours again, in any spelling and for a past year, replaces the figure', async () => {
  const declaration = { period: '2025-03', source: 'manual' };
  await phone.edit(saveDeclaration, { ...declaration, employer: EMPLOYER.employer, hours: 150 });
  await phone.edit(saveDeclaration, {
    ...declaration,
    employer: 'COFFRAGES BOREAL INC.',
    hours: 152,
  });

  expect(await phone.read(listDeclarations)).toMatchObject([{ period: '2025-03', hours: 152 }]);
});

test('two figures typed together for one employer are refused', async () => {
  const changes = [{ ...EMPLOYER, hours: 100 }];
  const addition = { employer: 'COFFRAGES BOREAL INC.', hours: 52 };

  await expect(
    phone.edit(enterDeclaredHours, { period: '2026-03', changes, addition }),
  ).rejects.toThrow('declaration_collision');
  expect(await phone.read(listDeclarations)).toEqual([]);
});

test('a typed name replaces the earlier figure of that name', async () => {
  await enterHours('2026-03', 100);
  const addition = { employer: 'COFFRAGES BOREAL INC.', hours: 52 };
  await phone.edit(enterDeclaredHours, { period: '2026-03', changes: [], addition });

  expect(await phone.read(listDeclarations)).toMatchObject([{ hours: 52 }]);
});

describe('the basis question', () => {
  test('is not asked when both bases give the same total', async () => {
    expect(await enterHours('2026-03', 8)).toBeNull();
  });

  test('gives both totals when they differ', async () => {
    expect(await enterHours('2026-04', 16)).toMatchObject({
      period: '2026-04',
      loggedHoursByBasis: { regulator: 8, calendar: 16 },
    });
  });

  test('is asked by an import', async () => {
    const question = await importRows(
      ['2026-03', EMPLOYER.employer, 8],
      ['2026-05', EMPLOYER.employer, 8],
    );

    expect(question.loggedHoursByBasis).toEqual({ regulator: 8, calendar: 0 });
  });

  test('is not asked again once answered', async () => {
    await phone.edit(updateProfile, { periodBasis: 'regulator' });

    expect(await enterHours('2026-04', 16)).toBeNull();
  });
});

describe('open differences', () => {
  test('are the flagged rows with a figure, latest period first', async () => {
    await enterHours('2026-02', 4);
    await enterHours('2026-03', 0);
    await enterHours('2026-04', 8);

    expect(await phone.read(listOpenDifferences)).toMatchObject([
      { period: '2026-03', differenceHours: 8 },
      { period: '2026-02', differenceHours: -4 },
    ]);
  });

  test('exclude a settled difference until it changes', async () => {
    await enterHours('2026-03', 6);
    await settleMarch(2);
    expect(await phone.read(listOpenDifferences)).toEqual([]);

    await addEntry(phone, siteId, { date: '2026-03-11' });
    expect(await phone.read(listOpenDifferences)).toMatchObject([{ differenceHours: 10 }]);
  });

  test('include a difference whose settlement was undone', async () => {
    await enterHours('2026-03', 6);
    await settleMarch(2);
    await settleMarch(null);

    expect(await phone.read(listOpenDifferences)).toHaveLength(1);
  });

  test('stay settled when the same figure is imported again', async () => {
    await enterHours('2026-03', 6);
    await settleMarch(2);
    await importRows(['2026-03', EMPLOYER.employer, 6]);

    expect(await phone.read(listOpenDifferences)).toEqual([]);
  });
});

// More rows than one write batch holds.
const MANY_ROWS = Array.from({ length: 1200 }, (_, index) => ['2026-03', `Employer ${index}`, 8]);

test('a large import saves and queues every declaration', async () => {
  await importRows(...MANY_ROWS);

  const outboxItems = await phone.read(listOutboxItems);
  expect(await phone.read(listDeclarations)).toHaveLength(MANY_ROWS.length);
  expect(outboxItems.filter(({ type }) => type === 'declaredHours')).toHaveLength(MANY_ROWS.length);
});

test('an import that fails partway saves nothing', async () => {
  let insertCount = 0;
  phone.services.databaseFiles.onStatement = (sql) => {
    if (sql.includes('insert into "declared_hours"') && ++insertCount === 2) {
      throw new Error('disk full');
    }
  };

  await expect(importRows(...MANY_ROWS)).rejects.toThrow();

  expect(await phone.read(listDeclarations)).toEqual([]);
});

describe('an alias', () => {
  const joinEmployers = () =>
    phone.edit(addEmployerAlias, { source: NUMBERED_COMPANY, target: EMPLOYER });
  const statementEmployer = NUMBERED_COMPANY.employer;

  beforeEach(() => enterHours('2026-03', 6, NUMBERED_COMPANY));

  test('moves the declarations and applies to later imports and typed names', async () => {
    await joinEmployers();
    await importRows(['2026-04', statementEmployer, 7]);
    const addition = { employer: statementEmployer, hours: 8 };
    await phone.edit(enterDeclaredHours, { period: '2026-05', changes: [], addition });

    expect(await phone.read(listDeclarations)).toMatchObject(
      [6, 7, 8].map((hours) => ({ ...EMPLOYER, statementEmployer, hours })),
    );
  });

  test('is refused when both names have a figure for one period', async () => {
    await enterHours('2026-03', 2);

    await expect(joinEmployers()).rejects.toMatchObject({
      violation: { code: 'declaration_collision', period: '2026-03' },
    });
    expect(await phone.read(listEmployerAliases)).toEqual([]);
  });

  test("does not let a typed figure replace the other name's", async () => {
    await joinEmployers();
    await enterHours('2026-04', 100);
    const addition = { employer: statementEmployer, hours: 52 };

    await expect(
      phone.edit(enterDeclaredHours, { period: '2026-04', changes: [], addition }),
    ).rejects.toThrow('declaration_collision');
  });

  test('returns only its own declarations when removed, even after a correction', async () => {
    await joinEmployers();
    await enterHours('2026-03', 7);
    await enterHours('2026-04', 8);
    const [alias] = await phone.read(listEmployerAliases);

    await phone.edit(removeEmployerAlias, alias);

    const declarations = await phone.read(listDeclarations);
    expect(declarations).toMatchObject([
      { ...NUMBERED_COMPANY, hours: 7 },
      { ...EMPLOYER, hours: 8 },
    ]);
    expect(declarations[0].statementEmployer).toBeUndefined();
    expect(await phone.read(listEmployerAliases)).toEqual([]);
  });
});
