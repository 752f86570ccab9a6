import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { useColors } from '@/components/useColors';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePhotoUri } from '@/hooks/usePhotos';

export const THUMBNAIL_SIZE = 72;

export function ThumbnailFrame({ children }: { children: ReactNode }) {
  return (
    <Column
      position="relative"
      width={THUMBNAIL_SIZE}
      height={THUMBNAIL_SIZE}
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      borderRadius="field"
      backgroundColor="mutedSurface"
    >
      {children}
    </Column>
  );
}

/** Decorative: the control around it carries the label. */
export function PhotoThumbnail({ entryId, photoId }: { entryId: string; photoId: string }) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const { data: uri, isFetching } = usePhotoUri(entryId, photoId);
  return (
    <ThumbnailFrame>
      {!!uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && isFetching && <ActivityIndicator color={colors.mutedText} aria-hidden />}
      {!uri && !isFetching && (
        <Icon name={isOnline ? 'image' : 'cloud-off'} size={24} color="mutedText" />
      )}
    </ThumbnailFrame>
  );
}
