import { randomUUID } from 'node:crypto';

import { listLoggedEntries } from '@/lib/db/entryRepository';
import type { EntryRecord, LoggedEntry } from '@/lib/domain/records';
import type { EntryInput } from '@/lib/operations/buildEntry';
import { saveEntry, writeEntry } from '@/lib/operations/entries';
import { punchIn } from '@/lib/operations/punchIn';
import { punchOut, type PunchOutResult } from '@/lib/operations/punchOut';
import { saveSite, type SiteInput } from '@/lib/operations/sites';

import type { Phone } from './phone';

/** The test clock's initial date, a Wednesday. */
export const TODAY = '2026-06-17';

export const ALL_DATES = { startDate: '2000-01-01', endDate: '2099-12-31' };

export function createSiteInput(fields: Partial<SiteInput> = {}): SiteInput {
  return {
    id: randomUUID(),
    name: 'Tour du Havre',
    employer: 'Coffrages Boréal',
    sector: 'commercial',
    address: '',
    isOdometerKm: false,
    isDriven: true,
    notes: '',
    archived: false,
    ...fields,
  };
}

/** Today from 07:00 to 15:00 by default. */
export function createEntryInput(siteId: string, fields: Partial<EntryInput> = {}): EntryInput {
  const shift = { date: TODAY, start: '07:00', end: '15:00', breakMin: 0 };
  return { id: randomUUID(), siteId, ...shift, ...fields };
}

/** Returns the site's id. */
export async function addSite(phone: Phone, fields: Partial<SiteInput> = {}): Promise<string> {
  const input = createSiteInput(fields);
  await phone.edit(saveSite, input);
  return input.id;
}

/** Saves an entry on any date, whatever the editing window. */
export function addEntry(phone: Phone, siteId: string, fields: Partial<EntryInput> = {}) {
  return phone.edit(writeEntry, createEntryInput(siteId, fields));
}

/** Saves `changes` as the editor would. Other fields keep their stored values. */
export function changeEntry(phone: Phone, entry: EntryRecord, changes: Partial<EntryInput>) {
  const { id, siteId, date, start, end, breakMin } = entry;
  return phone.edit(saveEntry, { id, siteId, date, start, end, breakMin, ...changes });
}

/** `time` is HH:mm or HH:mm:ss today, or a full date and time. */
export function setTime(phone: Phone, time: string): Date {
  phone.services.clock.set(time.includes('T') ? time : `${TODAY}T${time}`);
  return phone.services.clock.getTime();
}

/** Returns the punch's id. */
export async function punchInAt(phone: Phone, siteId: string, time: string): Promise<string> {
  const punchId = await phone.edit(punchIn, { siteId, at: setTime(phone, time), source: 'punch' });
  if (!punchId) throw new Error('a punch is already open');
  return punchId;
}

export function punchOutAt(phone: Phone, punchId: string, time: string): Promise<PunchOutResult> {
  return phone.edit(punchOut, punchId, setTime(phone, time));
}

export async function punchShift(phone: Phone, siteId: string, inTime: string, outTime: string) {
  return punchOutAt(phone, await punchInAt(phone, siteId, inTime), outTime);
}

export function listAllEntries(phone: Phone): Promise<LoggedEntry[]> {
  return phone.read(listLoggedEntries, ALL_DATES);
}

/** Each entry's "regular + overtime" hours, by date and start time. */
export async function listSplits(phone: Phone): Promise<string[]> {
  const entries = await listAllEntries(phone);
  return entries.map(({ regularHours, overtimeHours }) => `${regularHours} + ${overtimeHours}`);
}
