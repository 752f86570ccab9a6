import { listEntries } from '@/lib/db/entryRepository';
import { listOutboxItems } from '@/lib/db/outboxRepository';
import { listOpenPunches, listPunchCorrections } from '@/lib/db/punchRepository';
import { listSites } from '@/lib/db/siteRepository';
import { shiftDate } from '@/lib/domain/dates';
import { saveDeclaration } from '@/lib/operations/declarations';
import type { Edit } from '@/lib/operations/edit';
import { deleteEntry, writeEntry } from '@/lib/operations/entries';
import { updateProfile } from '@/lib/operations/profile';
import { addPunchPosition, endBreak, punchIn, startBreak } from '@/lib/operations/punchIn';
import { correctPunch, discardPunch, punchOut } from '@/lib/operations/punchOut';
import { deleteSite, saveSite } from '@/lib/operations/sites';

import { ALL_DATES, createSiteInput, TODAY } from '../fixtures';
import type { Random } from './random';

type UserAction = (edit: Edit, random: Random) => Promise<unknown>;

/** An action on one random item of a list. It does nothing when the list is empty. */
function defineAction<Item>(
  listItems: (edit: Edit) => Promise<Item[]>,
  apply: (edit: Edit, item: Item, random: Random) => Promise<unknown>,
): UserAction {
  return async (edit, random) => {
    const item = random.pickItem(await listItems(edit));
    if (item) await apply(edit, item, random);
  };
}

const getSites = ({ db }: Edit) => listSites(db);
const getEntries = ({ db }: Edit) => listEntries(db, ALL_DATES);
const getOpenPunches = ({ db }: Edit) => listOpenPunches(db);
const getCorrections = ({ db }: Edit) => listPunchCorrections(db);

/** Few dates and long shifts, so that phones often meet on a day with overtime. */
function pickShift(random: Random) {
  const formatHour = (hour: number) => `${String(hour % 24).padStart(2, '0')}:00`;
  const startHour = 6 * random.pickInteger(4);
  return {
    date: shiftDate(TODAY, -random.pickInteger(4)),
    start: formatHour(startHour),
    end: formatHour(startHour + 4 + random.pickInteger(3)),
    breakMin: 15 * random.pickInteger(3),
  };
}

const createEntry = defineAction(getSites, (edit, site, random) =>
  writeEntry(edit, { ...pickShift(random), id: random.createUuid(), siteId: site.id }),
);

// Each edit has unique notes, so that the history can tell which version a phone holds.
const editNotes = defineAction(getEntries, (edit, entry, random) =>
  writeEntry(edit, { ...entry, notes: random.createUuid() }),
);

const editShift = defineAction(getEntries, (edit, { id, siteId }, random) => {
  const manualOvertimeHours = random.pickBoolean(20) ? 1 : null;
  const notes = random.createUuid();
  return writeEntry(edit, { ...pickShift(random), id, siteId, notes, manualOvertimeHours });
});

const openPunch = defineAction(getSites, (edit, site) =>
  punchIn(edit, { siteId: site.id, at: edit.now, source: 'punch' }),
);

const closePunch = defineAction(getOpenPunches, (edit, punch) => punchOut(edit, punch.id));

/** A repeated action is picked more often. */
export const USER_ACTIONS: UserAction[] = [
  ...[createEntry, editNotes, editShift, openPunch, closePunch].flatMap((action) => [
    action,
    action,
    action,
  ]),
  defineAction(getEntries, (edit, entry) => deleteEntry(edit, entry.id)),
  ...[startBreak, startBreak, endBreak].map((operation) =>
    defineAction(getOpenPunches, (edit, punch) => operation(edit, punch.id)),
  ),
  defineAction(getOpenPunches, (edit, punch) =>
    addPunchPosition(edit, punch.id, { lat: 45.5, lng: -73.6 }),
  ),
  defineAction(getCorrections, (edit, { punch }, random) =>
    random.pickBoolean(30)
      ? discardPunch(edit, punch.id)
      : correctPunch(edit, punch.id, { ...pickShift(random), siteId: punch.siteId }),
  ),
  defineAction(getSites, (edit, site, random) => {
    const employerChange = random.pickBoolean(70) ? 'nameFix' : 'newEmployer';
    return saveSite(edit, { ...site, employer: random.createUuid() }, employerChange);
  }),
  defineAction(getSites, (edit, site, random) =>
    random.pickBoolean(25)
      ? deleteSite(edit, site.id)
      : saveSite(edit, createSiteInput({ id: random.createUuid(), employer: site.employer })),
  ),
  defineAction(getSites, (edit, { employer }, random) =>
    saveDeclaration(edit, {
      period: '2026-06',
      employer,
      hours: random.pickInteger(200),
      source: 'manual',
    }),
  ),
  (edit, random) => updateProfile(edit, { overtimeThresholdHours: 6 + random.pickInteger(7) }),
];

export async function listConflicts(db: Edit['db']) {
  return (await listOutboxItems(db)).filter(({ status }) => status === 'conflict');
}
