import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useEntryDrafts } from '@/hooks/useEntryDrafts';
import { useFormat } from '@/hooks/useFormat';
import type { EditRestriction } from '@/lib/domain/editWindow';
import { RestrictionBanner } from '@/screens/entry/RestrictionBanner';
import { ConnectionBanner } from '@/screens/sync/ConnectionBanner';

interface WeekNoticesProps {
  restriction: EditRestriction | null;
  hasOverlap: boolean;
}

export function WeekNotices({ restriction, hasOverlap }: WeekNoticesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const drafts = useEntryDrafts();
  return (
    <>
      {restriction !== 'offline' && <ConnectionBanner />}
      {restriction && <RestrictionBanner restriction={restriction} />}
      {hasOverlap && <Banner tone="danger" icon="layers" message={t('week.overlapNotice')} />}
      {drafts.map(({ base: { entryId }, values }) => (
        <Banner
          key={entryId}
          tone="primary"
          icon="edit-3"
          message={t('week.draft', { date: formatDate(values.date, 'long') })}
          action={{
            label: t('week.continueDraft'),
            onPress: () => navigation.navigate('EntryEditor', { entryId }),
          }}
        />
      ))}
    </>
  );
}
