import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const assets = [{ uri: 'file:///1.jpg' }, { uri: 'file:///2.jpg' }];

test('returns no photo when the camera is cancelled', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.takePhoto()).toEqual([]);
});

test('enforces the selection limit when the gallery ignores it', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  expect(await photoPicker.pickFromGallery(1)).toEqual(['file:///1.jpg']);
});

test.each([
  [{ canceled: false, assets }, ['file:///1.jpg', 'file:///2.jpg']],
  [{ code: 'ERR_FAILED_TO_WRITE_FILE', message: 'No space left' }, []],
  [null, []],
])('recovers the pending result %j as %j', async (result, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.recoverPendingPhotos()).toEqual(expected);
});
