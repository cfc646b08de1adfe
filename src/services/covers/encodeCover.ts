import { COVER_WIDTH_PIXELS, MAX_COVER_HEIGHT_PIXELS } from '@inkgrove/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.75;

/** Draws the photo's pixels into a new JPEG, which leaves its EXIF data behind. */
export async function encodeCover(photoUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(photoUri);
  try {
    let image = await context.resize({ width: COVER_WIDTH_PIXELS }).renderAsync();
    if (image.height > MAX_COVER_HEIGHT_PIXELS) {
      const originY = Math.floor((image.height - MAX_COVER_HEIGHT_PIXELS) / 2);
      image = await context
        .crop({ originX: 0, originY, width: COVER_WIDTH_PIXELS, height: MAX_COVER_HEIGHT_PIXELS })
        .renderAsync();
    }
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    if (base64 === undefined) {
      throw new Error(`saveAsync returned no base64 for ${photoUri}`);
    }
    return base64;
  } finally {
    context.release();
  }
}
