import { randomUUID } from 'node:crypto';

import type { DevServerClient } from '@/dev/devServerClient';
import type { ChangePage, DeclaredHours, Entry, RecordType, Site } from '@/lib/api/generated';
import { getDefaultEntryKm } from '@/lib/domain/distance';
import { getEmployerKey } from '@/lib/domain/employers';
import { getDeclarationId } from '@/lib/domain/recordIds';
import { calculateWorkedHours } from '@/lib/domain/shift';

type SeededSite = Site & { id: string };

const DEFAULT_SITE = {
  name: 'Tour Horizon',
  employer: 'Construction Boréal',
  sector: 'commercial',
  address: 'Montréal, Québec',
  lat: 45.50884,
  lng: -73.58781,
  positionPrecision: 'exact',
  oneWayKm: 15,
  isOdometerKm: false,
  isDriven: true,
  notes: '',
  archived: false,
} satisfies Partial<Site>;

/** A signed-in API client for one user. A phone sees seeded records at its next sync. */
export class Account {
  constructor(
    private readonly server: DevServerClient,
    readonly email: string,
    readonly userId: string,
    readonly token: string,
  ) {}

  request<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    return this.server.request(method, path, { token: this.token, body });
  }

  seedSite(fields: Partial<SeededSite> = {}): Promise<SeededSite> {
    const site = { ...DEFAULT_SITE, ...fields };
    return this.putRecord('/sites', { employerKey: getEmployerKey(site.employer), ...site });
  }

  /** Defaults to 07:00–15:00 without a break. The hours follow from the times unless given. */
  seedEntry(site: SeededSite, fields: Pick<Entry, 'date'> & Partial<Entry & { id: string }>) {
    const shift = {
      start: '07:00',
      end: '15:00',
      breakMin: 0,
      overtimeThresholdHours: 8,
      ...fields,
    };
    const workedHours = calculateWorkedHours(shift);
    const regularHours = Math.min(workedHours, shift.overtimeThresholdHours);
    return this.putRecord<Omit<Entry, 'updatedAt'>>('/entries', {
      siteId: site.id,
      siteName: site.name,
      siteAddress: site.address,
      employer: site.employer,
      employerKey: site.employerKey,
      sector: site.sector,
      oneWayKm: site.oneWayKm,
      regularHours,
      overtimeHours: workedHours - regularHours,
      isManualOvertime: false,
      km: getDefaultEntryKm(site),
      notes: '',
      entrySource: 'manual',
      punchIds: [],
      photoIds: [],
      expenses: [],
      ...shift,
    });
  }

  seedDeclaredHours(
    fields: Pick<DeclaredHours, 'period' | 'employer' | 'hours'> & Partial<DeclaredHours>,
  ) {
    const employerKey = getEmployerKey(fields.employer);
    const id = getDeclarationId(fields.period, employerKey);
    return this.putRecord('/declared-hours', { id, employerKey, source: 'manual', ...fields });
  }

  /** Returns the server's undeleted records of `type`, among the account's first 1,000 changes. */
  async listRecords(type: RecordType) {
    const { changes } = await this.request<ChangePage>('GET', '/changes');
    return changes
      .filter((change) => change.type === type && !change.deleted)
      .map(({ id, revision, record }) => ({ id, revision, ...record }));
  }

  private async putRecord<Fields extends object>(path: string, fields: Fields & { id?: string }) {
    const record = {
      updatedAt: new Date().toISOString(),
      ...fields,
      id: fields.id ?? randomUUID(),
    };
    const body = { ...record, id: undefined, baseRevision: 0, mutationId: randomUUID() };
    await this.request('PUT', `${path}/${record.id}`, body);
    return record;
  }
}
