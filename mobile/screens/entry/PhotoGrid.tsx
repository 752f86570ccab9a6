import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AnimatedItem } from '@/components/AnimatedItem';
import { Banner } from '@/components/Banner';
import { IconTile } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useColors } from '@/components/useColors';
import { usePermission } from '@/hooks/usePermission';
import { usePhotoUri, useUnsentPhotos } from '@/hooks/usePhotos';
import type { UnsentItem } from '@/lib/db/unsentRepository';
import type { PhotoTarget } from '@/lib/domain/entryForm';
import { useUnsentReason } from '@/screens/sync/useUnsentReason';

import { PhotoThumbnail, THUMBNAIL_SIZE, ThumbnailFrame } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';
import type { PhotoAttachment, PhotoSource } from './usePhotoAttachment';

interface PhotoButtonProps {
  entryId: string;
  photoId: string;
  label: string;
  upload: UnsentItem | undefined;
  onPress: () => void;
}

function PhotoButton({ entryId, photoId, label, upload, onPress }: PhotoButtonProps) {
  const { t } = useTranslation();
  const { isError } = usePhotoUri(entryId, photoId);
  const isRejected = upload?.status === 'rejected';
  const state = upload ? (isRejected ? 'rejected' : 'pending') : isError && 'unavailable';
  return (
    <Touchable
      aria-label={state ? `${label}, ${t(`entry.photos.state.${state}`)}` : label}
      onPress={onPress}
    >
      <PhotoThumbnail entryId={entryId} photoId={photoId} />
      {upload && (
        <Column position="absolute" right={4} bottom={4}>
          <IconTile
            size={28}
            name={isRejected ? 'alert-circle' : 'upload-cloud'}
            tone={isRejected ? 'danger' : 'warning'}
          />
        </Column>
      )}
    </Touchable>
  );
}

function UploadNotice({ uploads }: { uploads: UnsentItem[] }) {
  const { t } = useTranslation();
  const describeReason = useUnsentReason();
  const rejected = uploads.find(({ status }) => status === 'rejected');
  if (rejected) return <Banner tone="danger" message={describeReason(rejected)} />;
  if (uploads.length === 0) return null;
  return <Text variant="caption">{t('entry.photos.waiting', { count: uploads.length })}</Text>;
}

interface PhotoGridProps {
  entryId: string;
  photoIds: string[];
  target: PhotoTarget;
  maximumCount: number;
  attachment: PhotoAttachment;
  isReadOnly: boolean;
  onAdd: (photoId: string) => void;
  onRemove: (photoId: string) => void;
}

/** Thumbnails that open the viewer, followed by the camera and gallery buttons. */
export function PhotoGrid(props: PhotoGridProps) {
  const { entryId, photoIds, target, maximumCount, attachment, isReadOnly, onAdd } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const camera = usePermission('camera');
  const uploads = useUnsentPhotos().filter(({ id }) => photoIds.includes(id));
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const remainingCount = maximumCount - photoIds.length;
  const canAdd = !isReadOnly && remainingCount > 0 && !attachment.isImporting;
  const requestPhotos = (source: PhotoSource) =>
    attachment.requestPhotos({ target, source, maximumCount: remainingCount, onAdd });

  return (
    <>
      <Row gap="sm" flexWrap="wrap">
        {photoIds.map((photoId, index) => (
          <AnimatedItem key={photoId}>
            <PhotoButton
              entryId={entryId}
              photoId={photoId}
              label={t('entry.photos.photo', { number: index + 1 })}
              upload={uploads.find(({ id }) => id === photoId)}
              onPress={() => setViewedIndex(index)}
            />
          </AnimatedItem>
        ))}
        {Array.from({ length: attachment.getPendingCount(target) }, (_, index) => (
          <ThumbnailFrame key={index}>
            <ActivityIndicator color={colors.primary} aria-label={t('entry.photos.adding')} />
          </ThumbnailFrame>
        ))}
        {canAdd && !camera.isDenied && (
          <AnimatedItem>
            <IconButton
              size={THUMBNAIL_SIZE}
              icon="camera"
              label={t('entry.photos.take')}
              onPress={() => requestPhotos('camera')}
            />
          </AnimatedItem>
        )}
        {canAdd && (
          <AnimatedItem>
            <IconButton
              size={THUMBNAIL_SIZE}
              icon="image"
              label={t('entry.photos.choose')}
              onPress={() => requestPhotos('gallery')}
            />
          </AnimatedItem>
        )}
      </Row>
      {canAdd && camera.isDenied && (
        <Banner
          icon="camera-off"
          message={t('entry.photos.cameraOff')}
          action={{ label: t('entry.photos.allowCamera'), onPress: camera.requestOrOpenSettings }}
        />
      )}
      <UploadNotice uploads={uploads} />
      <PhotoViewer
        entryId={entryId}
        photoIds={photoIds}
        initialIndex={viewedIndex}
        onClose={() => setViewedIndex(null)}
        onRemove={isReadOnly ? undefined : props.onRemove}
      />
    </>
  );
}
