import { useTranslation } from 'react-i18next';

import { AnimatedCard } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { LIMITS } from '@/lib/domain/limits';

import { PhotoGrid } from './PhotoGrid';
import type { EntryEditor } from './useEntryEditor';

export function PhotosCard({ editor }: { editor: EntryEditor }) {
  const { base, form, values, isReadOnly, attachment } = editor;
  const { t } = useTranslation();
  if (isReadOnly && values.photoIds.length === 0) return null;
  // An import ends after later renders, so each change starts from the form's current value.
  const changePhotoIds = (change: (photoIds: string[]) => string[]) =>
    form.setValue('photoIds', change(form.getValues('photoIds')));
  const counts = { number: values.photoIds.length, total: LIMITS.photosPerEntry };

  return (
    <AnimatedCard>
      <SectionHeader
        isInCard
        title={t('entry.photos.title')}
        trailing={!isReadOnly && <Text variant="caption">{t('entry.photos.count', counts)}</Text>}
      />
      <PhotoGrid
        entryId={base.entryId}
        photoIds={values.photoIds}
        target="entry"
        maximumCount={LIMITS.photosPerEntry}
        attachment={attachment}
        isReadOnly={isReadOnly}
        onAdd={(photoId) => changePhotoIds((ids) => [...ids, photoId])}
        onRemove={(photoId) => changePhotoIds((ids) => ids.filter((id) => id !== photoId))}
      />
    </AnimatedCard>
  );
}
