import { PHOTO_LONG_EDGE_PIXELS } from '@rigwalk/common';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/** Returns the URI of a JPEG whose long edge is at most PHOTO_LONG_EDGE_PIXELS. */
export default async function resizePhoto(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker can report a size of 0. The rendered image has the real size, after EXIF rotation.
  const originalImage = await context.renderAsync();
  const longEdgeName = originalImage.width >= originalImage.height ? 'width' : 'height';
  if (originalImage[longEdgeName] > PHOTO_LONG_EDGE_PIXELS) {
    context.resize({ [longEdgeName]: PHOTO_LONG_EDGE_PIXELS });
  }

  const resizedImage = await context.renderAsync();
  try {
    const { uri } = await resizedImage.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } finally {
    // A 12-megapixel bitmap takes 48 MB, too much to keep until the next garbage collection.
    [originalImage, resizedImage, context].forEach((nativeObject) => nativeObject.release());
  }
}
