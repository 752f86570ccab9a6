import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ConflictSheet } from '@/screens/sync/ConflictSheet';
import { useUnsentReason } from '@/screens/sync/useUnsentReason';

import { RestrictionBanner } from './RestrictionBanner';
import type { EntryEditor } from './useEntryEditor';

export function EntryNotices({ editor, isRestored }: { editor: EntryEditor; isRestored: boolean }) {
  const { base, stored, restriction, isChanged } = editor;
  const { t } = useTranslation();
  const describeReason = useUnsentReason();
  const [isChoosing, setIsChoosing] = useState(false);
  const outboxItem = stored?.outboxItem;
  return (
    <>
      {restriction && <RestrictionBanner restriction={restriction} hasUnsavedChanges={isChanged} />}
      {isRestored && isChanged && !restriction && (
        <Banner icon="rotate-ccw" tone="success" message={t('entry.restored')} />
      )}
      {outboxItem?.status === 'rejected' && (
        <Banner tone="danger" message={describeReason(outboxItem)} />
      )}
      {outboxItem?.status === 'conflict' && (
        <Banner
          tone="danger"
          message={t('entry.conflict')}
          action={{ label: t('entry.chooseVersion'), onPress: () => setIsChoosing(true) }}
        />
      )}
      <ConflictSheet
        entryId={isChoosing ? base.entryId : null}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
