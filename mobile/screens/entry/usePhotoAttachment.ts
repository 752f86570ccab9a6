import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/Toast';
import type { DraftAutosave } from '@/hooks/useDraftAutosave';
import { usePermission } from '@/hooks/usePermission';
import { usePhotoImport } from '@/hooks/usePhotos';
import { useServices } from '@/hooks/useRuntime';
import type { PhotoTarget } from '@/lib/domain/entryForm';

export type PhotoSource = 'camera' | 'gallery';

interface PhotoRequest {
  target: PhotoTarget;
  source: PhotoSource;
  maximumCount: number;
  onAdd: (photoId: string) => void;
}

/** Opens the camera or the gallery and stores the chosen images as photos of the entry. */
export function usePhotoAttachment(entryId: string, runPicker: DraftAutosave['runPicker']) {
  const { t } = useTranslation();
  const toast = useToast();
  const { photoPicker } = useServices();
  const camera = usePermission('camera');
  const importPhoto = usePhotoImport(entryId);
  const [pending, setPending] = useState<{ target: PhotoTarget; count: number } | null>(null);
  const showFailure = () => toast.showError(t('entry.photos.importFailed'));

  async function pickUris({ source, maximumCount }: PhotoRequest): Promise<string[]> {
    if (source === 'gallery') return photoPicker.pickFromGallery(maximumCount);
    return (await camera.request()) ? photoPicker.takePhoto() : [];
  }

  async function addPhotos(request: PhotoRequest): Promise<void> {
    const uris = await pickUris(request);
    // One at a time, since each import holds a full-size bitmap in memory.
    for (const [index, uri] of uris.entries()) {
      setPending({ target: request.target, count: uris.length - index });
      await importPhoto(uri).then(request.onAdd, showFailure);
    }
    setPending(null);
  }

  return {
    isImporting: pending !== null,
    getPendingCount: (target: PhotoTarget) => (pending?.target === target ? pending.count : 0),
    requestPhotos(request: PhotoRequest) {
      runPicker(request.target, () => addPhotos(request)).catch(showFailure);
    },
  };
}

export type PhotoAttachment = ReturnType<typeof usePhotoAttachment>;
