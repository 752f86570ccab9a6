import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useColors } from '@/components/useColors';
import { usePhotoUri } from '@/hooks/usePhotos';
import { getFailureCode } from '@/lib/api/ApiError';

import { ZoomableImage } from './ZoomableImage';

interface PhotoViewerPageProps extends Omit<ComponentProps<typeof ZoomableImage>, 'uri'> {
  entryId: string;
  photoId: string;
}

function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const code = getFailureCode(error);
  const otherKey = code === 'not_found' ? 'entry.photos.notUploaded' : 'common.loadFailed';
  return (
    <>
      <Icon name={code === 'offline' ? 'cloud-off' : 'image'} size={40} color="onBrand" />
      <Text color="onBrand" align="center">
        {t(code === 'offline' ? 'entry.photos.offline' : otherKey)}
      </Text>
      <Column alignSelf="stretch">
        <Button icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
      </Column>
    </>
  );
}

export function PhotoViewerPage({ entryId, photoId, ...imageProps }: PhotoViewerPageProps) {
  const colors = useColors();
  const { data: uri, error, isFetching, refetch } = usePhotoUri(entryId, photoId);
  if (uri) return <ZoomableImage uri={uri} {...imageProps} />;
  return (
    <Column
      width={imageProps.width}
      height={imageProps.height}
      gap="lg"
      padding="xxl"
      alignItems="center"
      justifyContent="center"
    >
      {isFetching ? (
        <ActivityIndicator size="large" color={colors.onBrand} aria-label={imageProps.label} />
      ) : (
        <LoadFailure error={error} onRetry={() => void refetch()} />
      )}
    </Column>
  );
}
