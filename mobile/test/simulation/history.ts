import type { Entry, Punch } from '@/lib/api/generated';
import type { RecordContent } from '@/lib/domain/records';

import type { Records } from '../records';

const DELETED = 'deleted';

type Content = RecordContent | null | undefined;

interface UserEdit {
  phoneIndex: number;
  key: string;
  before: string;
  after: string;
}

/** Identifies a version by what a person entered. It is independent of the app's merge rule. */
function getFingerprint(key: string, content: Content): string {
  if (!content) return DELETED;
  const fields: Record<string, unknown> = { ...content };
  if (key.startsWith('entry')) {
    const { regularHours, overtimeHours, isManualOvertime } = content as Entry;
    Object.assign(fields, {
      updatedAt: '',
      regularHours: regularHours + overtimeHours,
      overtimeHours: isManualOvertime ? overtimeHours : 0,
    });
  }
  return JSON.stringify(fields, [...Object.keys(fields).sort(), 'startAt', 'endAt']);
}

/** True if `punch` has the status, position and breaks that its `versions` add up to. */
function isCompletePunch(punch: Punch | undefined, versions: Punch[]): boolean {
  const outTimes = versions.flatMap(({ outAt }) => (outAt ? Date.parse(outAt) : []));
  if (punch?.status !== (outTimes.length > 0 ? 'closed' : 'open')) return false;
  const hasPosition = punch.inLat !== undefined;
  const breakStarts = punch.breaks.map(({ startAt }) => startAt);
  return (
    hasPosition === versions.some(({ inLat }) => inLat !== undefined) &&
    versions
      .flatMap(({ breaks }) => breaks)
      .filter(({ startAt }) => Date.parse(startAt) < Math.min(...outTimes))
      .every(({ startAt }) => breakStarts.includes(startAt))
  );
}

/** What users did, from which the allowed final states follow. */
export class History {
  private readonly edits: UserEdit[] = [];
  private readonly choices: { key: string; discarded: string }[] = [];

  recordEdits(phoneIndex: number, recordsBefore: Records, recordsAfter: Records): void {
    for (const key of Object.keys({ ...recordsBefore, ...recordsAfter })) {
      const before = getFingerprint(key, recordsBefore[key]);
      const after = getFingerprint(key, recordsAfter[key]);
      if (before !== after) this.edits.push({ phoneIndex, key, before, after });
    }
  }

  recordChoice(key: string, discardedContent: Content): void {
    this.choices.push({ key, discarded: getFingerprint(key, discardedContent) });
  }

  /** Entry edits that no copy holds, no later edit saw and no user discarded in a conflict. */
  listLostEntryEdits(copies: Records[]): UserEdit[] {
    return this.edits.filter(({ key, after }, index) => {
      if (!key.startsWith('entry')) return false;
      // Every entry starts out absent, so only a later edit can have seen a deletion.
      const candidates = after === DELETED ? this.edits.slice(index + 1) : this.edits;
      return !(
        copies.some((records) => getFingerprint(key, records[key]) === after) ||
        candidates.some((edit) => edit.key === key && edit.before === after) ||
        this.choices.some((choice) => choice.key === key && choice.discarded === after)
      );
    });
  }

  /** True if both this phone and another have edited the record. */
  isEditedOnBothSides(phoneIndex: number, key: string): boolean {
    const editors = new Set(
      this.edits.filter((edit) => edit.key === key).map((edit) => edit.phoneIndex),
    );
    return editors.has(phoneIndex) && editors.size > 1;
  }

  /** Punches that nobody discarded and that are missing, reopened, or short of a position or break. */
  listLostPunches(records: Records): string[] {
    return this.listKeys('punch').filter((key) => {
      const versions = this.edits.filter((edit) => edit.key === key).map(({ after }) => after);
      if (versions.includes(DELETED)) return false;
      const punches = versions.map((version) => JSON.parse(version) as Punch);
      return !isCompletePunch(records[key] as Punch | undefined, punches);
    });
  }

  /** True if a break was recorded on a punch that `entry` cites, and two phones edited that punch. */
  hasConcurrentBreak(entry: Entry | undefined): boolean {
    return (entry?.punchIds ?? []).some((punchId) => {
      const edits = this.edits.filter(({ key }) => key === `punch ${punchId}`);
      const editors = new Set(edits.map(({ phoneIndex }) => phoneIndex));
      return editors.size > 1 && edits.some(({ after }) => after.includes('startAt'));
    });
  }

  /** Sites and declarations whose final version is no phone's last write. */
  listStaleRecords(records: Records): string[] {
    return [...this.listKeys('site'), ...this.listKeys('declaredHours')].filter((key) => {
      const edits = this.edits.filter((edit) => edit.key === key);
      const lastWrites = new Map(edits.map(({ phoneIndex, after }) => [phoneIndex, after]));
      return ![...lastWrites.values()].includes(getFingerprint(key, records[key]));
    });
  }

  private listKeys(type: string): string[] {
    return [...new Set(this.edits.map(({ key }) => key))].filter((key) => key.startsWith(type));
  }
}
