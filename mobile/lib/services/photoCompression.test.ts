import { ImageManipulator } from 'expo-image-manipulator';

import { compressPhoto } from './photoCompression';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function stubImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///output.${format}` });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1600, 900, []],
])('resizes %i × %i px with %j', async (width, height, expectedCalls) => {
  const context = stubImage(width, height);
  await compressPhoto('file:///input.heic');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('converts a small image to JPEG too', async () => {
  stubImage(800, 600);

  expect(await compressPhoto('file:///input.heic')).toBe('file:///output.jpeg');
});
