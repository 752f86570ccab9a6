import { v5 as createUuidV5 } from 'uuid';

// Stored ids derive from this value, so it can never change.
const ID_NAMESPACE = '6f1d2c3e-8a47-4b59-9c10-5e7a3d92b8f4';

export function getDeclarationId(period: string, employerKey: string): string {
  return createUuidV5(`${period}:${employerKey}`, ID_NAMESPACE);
}

export function getEmployerAliasId(aliasKey: string): string {
  return createUuidV5(`alias:${aliasKey}`, ID_NAMESPACE);
}

/** Two phones that close the same punch write the same entry, so its hours are counted once. */
export function getPunchEntryId(punchId: string): string {
  return createUuidV5(`entry:${punchId}`, ID_NAMESPACE);
}
