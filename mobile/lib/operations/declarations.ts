import type { DeclaredHours } from '../api/generated';
import { findRecord } from '../db/recordRepository';
import { getEmployerKey } from '../domain/employers';
import { getDeclarationId, getEmployerAliasId } from '../domain/recordIds';
import { type Edit, saveRecord } from './edit';

export type DeclarationInput = Pick<DeclaredHours, 'period' | 'employer' | 'hours' | 'source'>;

/** The employer in the log that `name` stands for, through an alias if there is one. */
export async function resolveEmployer({ db }: Edit, name: string) {
  const nameKey = getEmployerKey(name);
  const alias = await findRecord(db, 'employerAlias', getEmployerAliasId(nameKey));
  return alias
    ? { employer: alias.employer, employerKey: alias.employerKey, statementEmployer: name }
    : { employer: name, employerKey: nameKey };
}

/** Replaces the employer's declaration for the period. */
export async function saveDeclaration(edit: Edit, input: DeclarationInput): Promise<void> {
  const employer = await resolveEmployer(edit, input.employer);
  const id = getDeclarationId(input.period, employer.employerKey);
  await saveRecord(edit, 'declaredHours', { ...input, ...employer, id });
}
