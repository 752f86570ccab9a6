import type { DeclaredHours } from '../api/generated';
import { listEmployerAliases } from '../db/employerRepository';
import { resolveEmployerName } from '../domain/employerAliases';
import { getDeclarationId } from '../domain/recordIds';
import { type Edit, saveRecord } from './edit';

export type DeclarationInput = Pick<DeclaredHours, 'period' | 'employer' | 'hours' | 'source'>;

/** Replaces the employer's declaration for the period. */
export async function saveDeclaration(edit: Edit, input: DeclarationInput): Promise<void> {
  const employer = resolveEmployerName(input.employer, await listEmployerAliases(edit.db));
  const id = getDeclarationId(input.period, employer.employerKey);
  await saveRecord(edit, 'declaredHours', { ...input, ...employer, id });
}
