import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type LayoutRectangle, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmOutlet, useConfirm } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { ModalLayer } from '@/components/ModalLayer';
import { Text } from '@/components/Text';

import { PhotoViewerPage } from './PhotoViewerPage';

interface PhotoViewerProps {
  entryId: string;
  photoIds: string[];
  /** Null closes the viewer. */
  initialIndex: number | null;
  onClose: () => void;
  /** Omit when the entry is read-only. */
  onRemove?: (photoId: string) => void;
}

function PhotoPager(props: PhotoViewerProps & { initialIndex: number }) {
  const { entryId, photoIds, initialIndex, onClose, onRemove } = props;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<string>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  function showPhoto(newIndex: number) {
    listRef.current?.scrollToIndex({ index: newIndex, animated: false });
    setIndex(newIndex);
  }

  async function removePhoto() {
    const photoId = photoIds[index];
    const isConfirmed = await confirm({
      icon: 'trash-2',
      isDestructive: true,
      title: t('entry.photos.removeTitle'),
      confirmLabel: t('entry.photos.removeConfirm'),
    });
    if (!isConfirmed || !photoId) return;
    onClose();
    onRemove?.(photoId);
  }

  return (
    <Column
      flex={1}
      position="relative"
      paddingTop={insets.top}
      paddingBottom={insets.bottom}
      backgroundColor="mediaBackground"
    >
      <Row padding="lg" justifyContent="space-between">
        <IconButton tone="header" icon="x" label={t('common.close')} onPress={onClose} />
        {onRemove && (
          <IconButton
            tone="header"
            icon="trash-2"
            label={t('entry.photos.remove')}
            onPress={removePhoto}
          />
        )}
      </Row>
      <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
        {!!layout?.width && (
          <FlatList
            ref={listRef}
            horizontal
            pagingEnabled
            scrollEnabled={!isZoomed}
            showsHorizontalScrollIndicator={false}
            data={photoIds}
            keyExtractor={(photoId) => photoId}
            windowSize={3}
            initialNumToRender={1}
            initialScrollIndex={initialIndex}
            getItemLayout={(_, itemIndex) => ({
              index: itemIndex,
              length: layout.width,
              offset: layout.width * itemIndex,
            })}
            onScroll={({ nativeEvent }) =>
              setIndex(Math.round(nativeEvent.contentOffset.x / layout.width))
            }
            renderItem={({ item, index: itemIndex }) => (
              <PhotoViewerPage
                entryId={entryId}
                photoId={item}
                label={t('entry.photos.photo', { number: itemIndex + 1 })}
                width={layout.width}
                height={layout.height}
                onZoomChange={setIsZoomed}
              />
            )}
          />
        )}
      </View>
      {photoIds.length > 1 && (
        <Row padding="lg" gap="md" aria-live="polite">
          <IconButton
            tone="header"
            icon="chevron-left"
            label={t('entry.photos.previous')}
            isDisabled={isZoomed || index <= 0}
            onPress={() => showPhoto(index - 1)}
          />
          <Text variant="label" color="onBrand" align="center" flex={1}>
            {t('entry.photos.count', { number: index + 1, total: photoIds.length })}
          </Text>
          <IconButton
            tone="header"
            icon="chevron-right"
            label={t('entry.photos.next')}
            isDisabled={isZoomed || index >= photoIds.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        </Row>
      )}
    </Column>
  );
}

export function PhotoViewer(props: PhotoViewerProps) {
  const { t } = useTranslation();
  const { initialIndex, onClose } = props;
  const isOpen = initialIndex !== null;
  return (
    <ModalLayer isOpen={isOpen} label={t('entry.photos.title')} onClose={onClose}>
      {isOpen && <PhotoPager {...props} initialIndex={initialIndex} />}
      {isOpen && <ConfirmOutlet />}
    </ModalLayer>
  );
}
