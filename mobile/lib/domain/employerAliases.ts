import type { DeclaredHours, EmployerAlias } from '@/lib/api/generated';

import { getEmployerKey } from './employers';

export type ResolvedEmployer = Pick<
  DeclaredHours,
  'employer' | 'employerKey' | 'statementEmployer'
>;

/** The employer in the log that `name` stands for, through an alias if there is one. */
export function resolveEmployerName(name: string, aliases: EmployerAlias[]): ResolvedEmployer {
  const nameKey = getEmployerKey(name);
  const alias = aliases.find(({ aliasKey }) => aliasKey === nameKey);
  return alias
    ? { employer: alias.employer, employerKey: alias.employerKey, statementEmployer: name }
    : { employer: name, employerKey: nameKey };
}
