import type { EntryRecord } from '@/lib/domain/records';

/** An 8 h manual entry that is stored nowhere, for tests of pure rules. */
export function createEntryRecord(fields: Partial<EntryRecord> = {}): EntryRecord {
  return {
    id: 'entry',
    siteId: 'site',
    siteName: 'Tour du Havre',
    siteAddress: '',
    employer: 'Coffrages Boréal',
    employerKey: 'coffragesboreal',
    sector: 'commercial',
    oneWayKm: 15,
    date: '2026-06-17',
    start: '07:00',
    end: '15:00',
    breakMin: 0,
    regularHours: 8,
    overtimeHours: 0,
    isManualOvertime: false,
    overtimeThresholdHours: 8,
    km: 30,
    notes: '',
    entrySource: 'manual',
    punchIds: [],
    photoIds: [],
    expenses: [],
    updatedAt: '2026-06-17T15:00:00-04:00',
    ...fields,
  };
}
