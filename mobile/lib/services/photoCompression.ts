import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PIXELS = 1600;
// At this quality even 1,600 × 1,600 px of noise encodes to less than the API's 5 MB limit.
const JPEG_QUALITY = 0.8;

/** Returns the temporary URI of an upright JPEG copy whose longer side is at most 1,600 px. */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The rendered size accounts for EXIF rotation, which a picker's reported size may not.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Ten full-size bitmaps left to the garbage collector can exhaust a phone's memory.
  for (const sharedObject of [original, resized, context]) sharedObject.release();
  return uri;
}
