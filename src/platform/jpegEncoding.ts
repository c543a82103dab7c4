import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

// An A4 page at 300 dpi. A limit on the area, unlike one on the longer side, leaves a tall screenshot legible.
const MAX_PIXEL_COUNT = 2480 * 3508;
const JPEG_QUALITY = 0.9;

async function limitSize(context: ImageManipulatorContext): Promise<void> {
  const image = await context.renderAsync();
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height));
  if (scale < 1) context.resize({ width: Math.round(image.width * scale), height: Math.round(image.height * scale) });
  image.release();
}

/**
 * Writes the image at `uri` to a temporary JPEG file and returns its URI. Rejects when the image cannot be decoded.
 * The platform's decoder reads HEIC and applies the EXIF orientation, and only the pixels are written.
 */
export async function encodeJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    await limitSize(context);
    const image = await context.renderAsync();
    const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
    return (await image.saveAsync(options).finally(() => image.release())).uri;
  } finally {
    // A decoded photo holds about 50 MB of native memory, which would otherwise wait for garbage collection.
    context.release();
  }
}
