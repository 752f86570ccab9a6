import { listDeclarations } from '../db/declarationRepository';
import { type Employer, listEmployerAliases } from '../db/employerRepository';
import { listEmployerEntries } from '../db/entryRepository';
import { findRecord } from '../db/recordRepository';
import { listSites } from '../db/siteRepository';
import { getEmployerKey } from '../domain/employers';
import { getDeclarationId } from '../domain/recordIds';
import type { DeclarationRecord } from '../domain/records';
import { RuleViolation } from '../domain/RuleViolation';
import { deleteRecord, type Edit, saveRecord } from './edit';
import { splitDays } from './splitDays';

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

/** Aliases resolve in one step, so those that led to `employerKey` must lead to `target`. */
export async function moveAliases(edit: Edit, employerKey: string, target: Employer) {
  for (const alias of await listEmployerAliases(edit.db)) {
    if (alias.aliasKey === target.employerKey) {
      await deleteRecord(edit, 'employerAlias', alias.id);
    } else if (alias.employerKey === employerKey) {
      await saveRecord(edit, 'employerAlias', { ...alias, ...target });
    }
  }
}

/** Fixes an employer's name in its sites, entries, declarations and aliases. */
export async function renameEmployer(edit: Edit, employerKey: string, name: string): Promise<void> {
  const target = { employer: name, employerKey: getEmployerKey(name) };
  for (const declaration of await listDeclarations(edit.db)) {
    if (declaration.employerKey === employerKey) await moveDeclaration(edit, declaration, target);
  }
  for (const site of await listSites(edit.db)) {
    if (site.employerKey === employerKey) await saveRecord(edit, 'site', { ...site, ...target });
  }
  await moveAliases(edit, employerKey, target);
  const entries = await listEmployerEntries(edit.db, employerKey);
  for (const entry of entries) await saveRecord(edit, 'entry', { ...entry, ...target });
  await splitDays(
    edit,
    entries.map(({ date }) => date),
  );
}
