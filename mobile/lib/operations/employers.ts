import { listDeclarations } from '../db/declarationRepository';
import { listEmployerEntries } from '../db/entryRepository';
import { listSites } from '../db/siteRepository';
import { getEmployerKey } from '../domain/employers';
import { isSameJson } from '../domain/isSameJson';
import { renameSiteEmployer } from '../domain/siteEmployers';
import { moveDeclaration } from './declarations';
import { type Edit, saveRecord } from './edit';
import { moveAliases } from './employerAliases';
import { splitDays } from './splitDays';

/** Fixes an employer's name in its sites, entries, declarations and aliases. */
export async function renameEmployer(edit: Edit, employerKey: string, name: string): Promise<void> {
  const target = { employer: name, employerKey: getEmployerKey(name) };
  for (const declaration of await listDeclarations(edit.db)) {
    if (declaration.employerKey === employerKey) await moveDeclaration(edit, declaration, target);
  }
  for (const site of await listSites(edit.db)) {
    const renamed = renameSiteEmployer(site, employerKey, target);
    if (!isSameJson(renamed, site)) await saveRecord(edit, 'site', renamed);
  }
  await moveAliases(edit, employerKey, target);
  const entries = await listEmployerEntries(edit.db, employerKey);
  for (const entry of entries) await saveRecord(edit, 'entry', { ...entry, ...target });
  await splitDays(
    edit,
    entries.map(({ date }) => date),
  );
}
