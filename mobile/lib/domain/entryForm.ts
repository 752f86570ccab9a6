import { z } from 'zod';

import type { DistanceUnit, Expense } from '@/lib/api/generated';

import { convertFromKm, convertToKm, getDefaultEntryKm } from './distance';
import type { ExpenseFormValues } from './expenseForm';
import { createDecimalSchema, notesSchema } from './fieldSchemas';
import { LIMITS } from './limits';
import type { EntryRecord } from './records';
import type { Shift } from './shift';

/**
 * Null follows the site's default. A value stays in kilometres until the user types over it, so
 * that showing it in miles never changes it.
 */
export type DistanceValue = { km: number } | { text: string; unit: DistanceUnit } | null;

export const distanceSchema = z.custom<DistanceValue>().transform((distance, context) => {
  if (distance === null) return null;
  if ('km' in distance) return distance.km;
  const { text, unit } = distance;
  const result = createDecimalSchema(convertFromKm(LIMITS.entryKm, unit)).safeParse(text);
  if (result.success) return convertToKm(result.data, unit);
  context.addIssue({ code: 'custom', message: result.error.issues[0]?.message });
  return z.NEVER;
});

/** The rules on times need the day's other entries, so buildEntry applies them. */
export const entryFormSchema = z.object({
  siteId: z.string().min(1, 'entry.siteRequired'),
  date: z.string(),
  start: z.string(),
  end: z.string(),
  breakMin: z.number(),
  manualOvertimeHours: z.number().nullable(),
  distance: distanceSchema,
  notes: notesSchema,
  photoIds: z.array(z.string()).max(LIMITS.photosPerEntry),
  expenses: z.array(z.custom<Expense>()).max(LIMITS.expensesPerEntry),
});

export type EntryFormValues = z.input<typeof entryFormSchema>;
export type EntryFormOutput = z.output<typeof entryFormSchema>;

/** What an editor started from. */
export interface EntryBase {
  entryId: string;
  /** Null for a new entry. */
  version: EntryRecord | null;
  /** The default km by the entry's own copy of its site. Null for a new entry. */
  defaultKm: number | null;
  values: EntryFormValues;
}

/** Where the result of an open camera or gallery belongs. */
export type PhotoTarget = 'entry' | 'receipt';

/** An editor's whole unsaved state. */
export interface EntryDraft {
  base: EntryBase;
  values: EntryFormValues;
  openExpense: ExpenseFormValues | null;
  photoTarget: PhotoTarget | null;
  /** The user left the editor on purpose, so the next launch does not reopen it. */
  isDeferred: boolean;
}

export function createNewEntryBase(entryId: string, siteId: string, shift: Shift): EntryBase {
  const details = { manualOvertimeHours: null, distance: null, notes: '' };
  const values = { siteId, ...shift, ...details, photoIds: [], expenses: [] };
  return { entryId, version: null, defaultKm: null, values };
}

export function createStoredEntryBase(version: EntryRecord, isSiteDriven: boolean): EntryBase {
  const { id, siteId, date, start, end, breakMin, km, notes, photoIds, expenses } = version;
  const defaultKm = getDefaultEntryKm({ oneWayKm: version.oneWayKm, isDriven: isSiteDriven });
  const values = {
    ...{ siteId, date, start, end, breakMin, notes, photoIds, expenses },
    manualOvertimeHours: version.isManualOvertime ? version.overtimeHours : null,
    distance: km === defaultKm ? null : { km },
  };
  return { entryId: id, version, defaultKm, values };
}

export function createDraft(base: EntryBase): EntryDraft {
  return { base, values: base.values, openExpense: null, photoTarget: null, isDeferred: false };
}

/** The fields that decide an entry's hours and km. An absent km takes the site's default. */
export function toShiftInput(
  base: EntryBase,
  values: Pick<EntryFormValues, keyof Shift | 'siteId' | 'manualOvertimeHours'>,
  enteredKm: number | null,
) {
  const { siteId, date, start, end, breakMin, manualOvertimeHours } = values;
  const km = enteredKm ?? (siteId === base.version?.siteId ? base.defaultKm : null) ?? undefined;
  return { id: base.entryId, siteId, date, start, end, breakMin, manualOvertimeHours, km };
}

export function toEntryInput(base: EntryBase, output: EntryFormOutput) {
  const { distance, notes, photoIds, expenses } = output;
  return { ...toShiftInput(base, output, distance), notes, photoIds, expenses };
}

/** Adds photos where the draft's picker was opened, up to the entry's limit. */
export function attachPhotos(draft: EntryDraft, newPhotoIds: string[]): EntryDraft {
  const { values, openExpense, photoTarget } = draft;
  if (photoTarget === 'receipt' && openExpense) {
    const photoId = newPhotoIds[0] ?? openExpense.photoId;
    return { ...draft, openExpense: { ...openExpense, photoId }, photoTarget: null };
  }
  const photoIds = [...values.photoIds, ...newPhotoIds].slice(0, LIMITS.photosPerEntry);
  return { ...draft, values: { ...values, photoIds }, photoTarget: null };
}
