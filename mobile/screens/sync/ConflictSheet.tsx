import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/QueryState';
import { useToast } from '@/components/Toast';
import { useFormat } from '@/hooks/useFormat';
import { useConflicts, useResolveConflict, type VersionChoice } from '@/hooks/useUnsent';
import type { EntryVersions } from '@/lib/db/unsentRepository';

import { VersionChoiceSheet } from './VersionChoiceSheet';

function getMessageKey({ local, remote }: EntryVersions) {
  if (!local) return 'sync.conflict.deletedHere';
  return remote ? 'sync.conflict.bothChanged' : 'sync.conflict.deletedThere';
}

interface ConflictSheetProps {
  /** Null closes the sheet. */
  entryId: string | null;
  onClose: () => void;
}

export function ConflictSheet({ entryId, onClose }: ConflictSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { formatDate } = useFormat();
  const resolution = useResolveConflict();
  const query = useConflicts();
  const versions = query.data?.find((conflict) => conflict.entryId === entryId) ?? null;
  const date = (versions?.local ?? versions?.remote)?.date;

  function keepVersion(choice: VersionChoice) {
    if (!entryId) return;
    resolution.mutateAsync({ entryId, choice }).then(() => {
      onClose();
      toast.showSuccess(t('sync.conflict.resolved'));
    }, toast.showError);
  }

  return (
    <VersionChoiceSheet
      versions={versions}
      message={
        versions && date ? t(getMessageKey(versions), { date: formatDate(date, 'long') }) : ''
      }
      titles={{ local: t('sync.conflict.local'), remote: t('sync.conflict.remote') }}
      onChoose={keepVersion}
      onClose={onClose}
      fallback={entryId !== null && !query.data && <QueryState query={query} />}
    />
  );
}
