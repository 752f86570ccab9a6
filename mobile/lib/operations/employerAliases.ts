import { listDeclarations } from '../db/declarationRepository';
import { type Employer, listEmployerAliases } from '../db/employerRepository';
import { getEmployerKey } from '../domain/employers';
import { getEmployerAliasId } from '../domain/recordIds';
import type { EmployerAliasRecord } from '../domain/records';
import { moveDeclaration } from './declarations';
import { deleteRecord, type Edit, saveRecord } from './edit';

/**
 * Aliases resolve in one step, so those that led to `employerKey` must lead to `target`. One that
 * has the name of `target` is removed, and its declarations follow that name.
 */
export async function moveAliases(edit: Edit, employerKey: string, target: Employer) {
  for (const alias of await listEmployerAliases(edit.db)) {
    if (alias.aliasKey === target.employerKey) {
      await removeEmployerAlias(edit, alias);
    } else if (alias.employerKey === employerKey) {
      await saveRecord(edit, 'employerAlias', { ...alias, ...target });
    }
  }
}

/** Counts the declarations of `source`, a name on statements, for `target`, now and later. */
export async function addEmployerAlias(
  edit: Edit,
  { source, target }: { source: Employer; target: Employer },
): Promise<void> {
  for (const declaration of await listDeclarations(edit.db)) {
    if (declaration.employerKey !== source.employerKey) continue;
    const statementEmployer = declaration.statementEmployer ?? declaration.employer;
    await moveDeclaration(edit, { ...declaration, statementEmployer }, target);
  }
  await moveAliases(edit, source.employerKey, target);
  await saveRecord(edit, 'employerAlias', {
    id: getEmployerAliasId(source.employerKey),
    alias: source.employer,
    aliasKey: source.employerKey,
    ...target,
  });
}

/** Removes `alias` and returns its declarations to the name on their statement. */
export async function removeEmployerAlias(edit: Edit, alias: EmployerAliasRecord): Promise<void> {
  for (const { statementEmployer, ...declaration } of await listDeclarations(edit.db)) {
    if (!statementEmployer || getEmployerKey(statementEmployer) !== alias.aliasKey) continue;
    const target = { employer: statementEmployer, employerKey: alias.aliasKey };
    await moveDeclaration(edit, declaration, target);
  }
  await deleteRecord(edit, 'employerAlias', alias.id);
}
