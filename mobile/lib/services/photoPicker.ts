import * as ImagePicker from 'expo-image-picker';

import { createPermission } from './permission';
import type { PhotoPicker } from './types';

function getUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

export const photoPicker: PhotoPicker = {
  cameraPermission: createPermission(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
  ),

  takePhoto: async () => getUris(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })),

  async pickFromGallery(selectionLimit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
    });
    // The document picker that older Android versions fall back to ignores selectionLimit.
    return getUris(result).slice(0, selectionLimit);
  },

  async recoverPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getUris(result) : [];
  },
};
