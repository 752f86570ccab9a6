import type {
  DeclaredHours,
  EmployerAlias,
  ImportErrorCode,
  ImportLineError,
  ImportPreview,
  ImportRow,
} from '@/lib/api/generated';

import { type ResolvedEmployer, resolveEmployerName } from './employerAliases';
import { getEmployerKey } from './employers';
import { LIMITS } from './limits';
import { roundTo } from './totals';

/** The phone's records that decide what a file changes. */
export interface ImportContext {
  aliases: EmployerAlias[];
  declarations: DeclaredHours[];
  /** The employers of sites and entries. */
  employers: ResolvedEmployer[];
}

/** The sum of a file's rows for one period and employer. */
interface RowGroup extends ResolvedEmployer {
  period: string;
  hours: number;
  lineNumbers: number[];
}

export interface PlannedDeclaration extends RowGroup {
  status: 'new' | 'replaces' | 'unchanged';
  previousHours: number | null;
  isKnownEmployer: boolean;
}

export type ImportProblem =
  | { code: ImportErrorCode; lineNumbers: number[]; value: string }
  | (RowGroup & { code: 'sum_out_of_range' });

export interface ImportPlan {
  /** Latest period first. */
  declarations: PlannedDeclaration[];
  /** In line order. */
  problems: ImportProblem[];
}

function getGroupKey({ period, employerKey }: Pick<RowGroup, 'period' | 'employerKey'>): string {
  return `${period} ${employerKey}`;
}

function groupRows(rows: ImportRow[], aliases: EmployerAlias[]): RowGroup[] {
  const groups = new Map<string, RowGroup>();
  for (const { period, employer: name, hours, lineNumber } of rows) {
    const row = { ...resolveEmployerName(name, aliases), period };
    const group = groups.get(getGroupKey(row)) ?? { ...row, hours: 0, lineNumbers: [] };
    group.hours = roundTo(group.hours + hours, 2);
    group.lineNumbers.push(lineNumber);
    // A sum of several names belongs to none of them, so removing an alias must not move it.
    if (
      group.statementEmployer &&
      getEmployerKey(group.statementEmployer) !== getEmployerKey(name)
    ) {
      group.statementEmployer = undefined;
    }
    groups.set(getGroupKey(row), group);
  }
  return [...groups.values()];
}

function listProblems(errors: ImportLineError[], groups: RowGroup[]): ImportProblem[] {
  const problems: ImportProblem[] = [
    ...errors.map(({ code, value, lineNumber }) => ({ code, value, lineNumbers: [lineNumber] })),
    ...groups
      .filter(({ hours }) => hours > LIMITS.declaredHours)
      .map((group) => ({ ...group, code: 'sum_out_of_range' as const })),
  ];
  return problems.sort((a, b) => (a.lineNumbers[0] ?? 0) - (b.lineNumbers[0] ?? 0));
}

function getImportStatus(hours: number, previousHours: number | null) {
  if (previousHours === null) return 'new';
  return previousHours === hours ? 'unchanged' : 'replaces';
}

export function planImport({ rows, errors }: ImportPreview, context: ImportContext): ImportPlan {
  const groups = groupRows(rows, context.aliases);
  const storedHours = new Map(context.declarations.map((row) => [getGroupKey(row), row.hours]));
  const knownNames = new Map(context.employers.map((row) => [row.employerKey, row.employer]));
  const declarations = groups
    .filter(({ hours }) => hours <= LIMITS.declaredHours)
    .map((group): PlannedDeclaration => {
      const previousHours = storedHours.get(getGroupKey(group)) ?? null;
      return {
        ...group,
        employer: knownNames.get(group.employerKey) ?? group.employer,
        isKnownEmployer: knownNames.has(group.employerKey),
        previousHours,
        status: getImportStatus(group.hours, previousHours),
      };
    })
    .sort((a, b) => Number(a.period < b.period) - Number(a.period > b.period));
  return { declarations, problems: listProblems(errors, groups) };
}
