import type { ImportPreview } from '../api/generated';
import { type Employer, listEmployerAliases } from '../db/employerRepository';
import { findPendingBasisQuestion, readImportContext } from '../db/hoursCheckRepository';
import { findRecord } from '../db/recordRepository';
import { resolveEmployerName } from '../domain/employerAliases';
import { getEmployerKey } from '../domain/employers';
import { planImport } from '../domain/importPlan';
import { getDeclarationId } from '../domain/recordIds';
import { RuleViolation } from '../domain/RuleViolation';
import { type DeclarationInput, saveDeclaration } from './declarations';
import { deleteRecord, type Edit, saveRecord, saveRecords } from './edit';

interface DeclaredHoursInput {
  period: string;
  /** Null hours remove the employer's declaration. */
  changes: (Employer & { hours: number | null })[];
  /** A typed name, which may be an alias. */
  addition?: { employer: string; hours: number };
}

interface SettlementInput {
  period: string;
  employerKey: string;
  /** The difference that the user saw. Null marks it as not settled. */
  differenceHours: number | null;
}

/**
 * A figure replaces an earlier one of the same name. One that was typed with it, or that came
 * from another name of the employer, may be a separate part and is never overwritten.
 */
async function addDeclaration(
  edit: Edit,
  declaration: DeclarationInput,
  changes: DeclaredHoursInput['changes'],
): Promise<void> {
  const { period, employer: name } = declaration;
  const { employerKey } = resolveEmployerName(name, await listEmployerAliases(edit.db));
  const stored = await findRecord(edit.db, 'declaredHours', getDeclarationId(period, employerKey));
  if (stored) {
    const isOtherName =
      getEmployerKey(stored.statementEmployer ?? stored.employer) !== getEmployerKey(name);
    if (isOtherName || changes.some((change) => change.employerKey === employerKey)) {
      throw new RuleViolation({ code: 'declaration_collision', period });
    }
  }
  await saveDeclaration(edit, declaration);
}

/** Saves typed figures. Returns the basis question to ask, if any. */
export async function enterDeclaredHours(
  edit: Edit,
  { period, changes, addition }: DeclaredHoursInput,
) {
  for (const { employer, employerKey, hours } of changes) {
    const id = getDeclarationId(period, employerKey);
    const previous = await findRecord(edit.db, 'declaredHours', id);
    if (hours !== null) {
      // The previous statementEmployer is kept, since removing its alias relies on it.
      const declaration = { ...previous, id, period, employer, employerKey, hours };
      await saveRecord(edit, 'declaredHours', { ...declaration, source: 'manual' });
    } else if (previous) {
      await deleteRecord(edit, 'declaredHours', id);
    }
  }
  if (addition) await addDeclaration(edit, { ...addition, period, source: 'manual' }, changes);
  return findPendingBasisQuestion(edit.db, [period]);
}

export async function settleDifference(edit: Edit, input: SettlementInput): Promise<void> {
  const id = getDeclarationId(input.period, input.employerKey);
  const declaration = await findRecord(edit.db, 'declaredHours', id);
  if (!declaration) return;
  const settledDifferenceHours = input.differenceHours ?? undefined;
  await saveRecord(edit, 'declaredHours', { ...declaration, settledDifferenceHours });
}

/** Saves a file's new and changed figures. Returns the basis question to ask, if any. */
export async function importDeclaredHours(edit: Edit, preview: ImportPreview) {
  const { declarations } = planImport(preview, await readImportContext(edit.db));
  const records = declarations
    .filter(({ status }) => status !== 'unchanged')
    .map(({ period, employer, employerKey, statementEmployer, hours }) => {
      const id = getDeclarationId(period, employerKey);
      return {
        id,
        period,
        employer,
        employerKey,
        statementEmployer,
        hours,
        source: 'import' as const,
      };
    });
  await saveRecords(edit, 'declaredHours', records);
  const periods = [...new Set(declarations.map(({ period }) => period))].sort();
  return findPendingBasisQuestion(edit.db, periods);
}
