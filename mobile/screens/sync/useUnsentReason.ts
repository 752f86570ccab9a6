import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { getErrorMessage } from '@/i18n/errorMessages';
import { ApiError, type FailureCode } from '@/lib/api/ApiError';
import type { UnsentItem } from '@/lib/db/unsentRepository';
import type { EntryField } from '@/lib/domain/entryDifferences';

/** By the first segment of the field that the API names. */
const EDITABLE_FIELDS: Record<string, EntryField> = {
  date: 'date',
  start: 'start',
  end: 'end',
  breakMin: 'breakMin',
  regularHours: 'hours',
  overtimeHours: 'overtime',
  km: 'km',
  oneWayKm: 'oneWayKm',
  siteName: 'site',
  address: 'address',
  employer: 'employer',
  hours: 'hours',
  notes: 'notes',
  expenses: 'expenses',
  photoIds: 'photos',
};

type Failure = Pick<UnsentItem, 'type' | 'status' | 'failureCode' | 'failureField'> & {
  isDeleted?: boolean;
};

/** False for an item that no form can change and save again. */
export function hasEditor({ type, isDeleted }: Failure): boolean {
  return !isDeleted && type !== 'punch' && type !== 'employerAlias';
}

/** Returns a function that says why an item is not on the server yet. */
export function useUnsentReason() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { needsReauthentication } = useSession();
  const { isSyncing, failureCode: syncFailureCode } = useSyncStatus();
  const describeCode = (code: string) =>
    getErrorMessage(t, new ApiError(code as FailureCode, code));

  function describePending(): string {
    if (!isOnline) return t('sync.reason.offline');
    if (needsReauthentication) return t('sync.reason.signedOut');
    if (isSyncing) return t('sync.reason.sending');
    if (syncFailureCode && syncFailureCode !== 'offline') return describeCode(syncFailureCode);
    return t('sync.reason.queued');
  }

  function describeRejection(item: Failure): string {
    const { type, failureCode, failureField } = item;
    if (type === 'photo' && failureCode === 'not_found') return t('sync.reason.photoMissing');
    if (failureCode && failureCode !== 'invalid_request') return describeCode(failureCode);
    if (!hasEditor(item)) return t('sync.reason.rejectedWithoutEditor');
    const field = EDITABLE_FIELDS[failureField?.match(/\w+/)?.[0] ?? ''];
    if (!field) return t('sync.reason.rejected');
    return t('sync.reason.rejectedField', { field: t(`sync.field.${field}`) });
  }

  return (item: Failure): string => {
    if (item.status === 'conflict') return t('sync.reason.conflict');
    return item.status === 'rejected' ? describeRejection(item) : describePending();
  };
}
