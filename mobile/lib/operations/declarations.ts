import type { DeclaredHours } from '../api/generated';
import { type Employer, listEmployerAliases } from '../db/employerRepository';
import { findRecord } from '../db/recordRepository';
import { resolveEmployerName } from '../domain/employerAliases';
import { getDeclarationId } from '../domain/recordIds';
import type { DeclarationRecord } from '../domain/records';
import { RuleViolation } from '../domain/RuleViolation';
import { deleteRecord, type Edit, saveRecord } from './edit';

export type DeclarationInput = Pick<DeclaredHours, 'period' | 'employer' | 'hours' | 'source'>;

/** Replaces the employer's declaration for the period. */
export async function saveDeclaration(edit: Edit, input: DeclarationInput): Promise<void> {
  const employer = resolveEmployerName(input.employer, await listEmployerAliases(edit.db));
  const id = getDeclarationId(input.period, employer.employerKey);
  await saveRecord(edit, 'declaredHours', { ...input, ...employer, id });
}

/**
 * Moves a declaration to `target`. Two figures for one period may be a repeat or two parts, so that
 * case is refused rather than guessed.
 */
export async function moveDeclaration(
  edit: Edit,
  declaration: DeclarationRecord,
  target: Employer,
) {
  const id = getDeclarationId(declaration.period, target.employerKey);
  if (id !== declaration.id) {
    if (await findRecord(edit.db, 'declaredHours', id)) {
      throw new RuleViolation({ code: 'declaration_collision', period: declaration.period });
    }
    await deleteRecord(edit, 'declaredHours', declaration.id);
  }
  await saveRecord(edit, 'declaredHours', { ...declaration, ...target, id });
}
