import type {
  DeclaredHours,
  EmployerAlias,
  Entry,
  Profile,
  Punch,
  Site,
} from '@/lib/api/generated';

export interface ContentByType {
  profile: Profile;
  site: Site;
  punch: Punch;
  entry: Entry;
  declaredHours: DeclaredHours;
  employerAlias: EmployerAlias;
}

export type RecordContent = ContentByType[keyof ContentByType];

export type WithId<Content> = Content & { id: string };
export type SiteRecord = WithId<Site>;
export type PunchRecord = WithId<Punch>;
export type EntryRecord = WithId<Entry>;
export type DeclarationRecord = WithId<DeclaredHours>;
export type EmployerAliasRecord = WithId<EmployerAlias>;

export type SyncState = 'local' | 'synced' | 'rejected' | 'conflict';

/** An entry with the state that lists and editors show beside it. */
export interface LoggedEntry extends EntryRecord {
  syncState: SyncState;
  isOverlapping: boolean;
}
