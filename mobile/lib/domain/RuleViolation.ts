import type { EntryRecord } from './records';

export type Violation =
  | { code: 'shift_too_long' }
  | { code: 'break_too_long' }
  | { code: 'overtime_too_long' }
  | { code: 'overlap'; entry: EntryRecord }
  | { code: 'read_only'; restriction: 'offline' | 'archived' }
  /** The stored entry is no longer the version that the editor loaded. */
  | { code: 'entry_changed' }
  | { code: 'site_missing' }
  /** Joining two employers would leave two declarations for `period`. */
  | { code: 'declaration_collision'; period: string };

/** An operation refused its input and wrote nothing. */
export class RuleViolation extends Error {
  constructor(readonly violation: Violation) {
    super(`rule violated: ${violation.code}`);
    this.name = 'RuleViolation';
  }
}
