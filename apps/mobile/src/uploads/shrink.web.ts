import { limits } from '@cms/contract/limits';
import { addressOf, blobAt } from './blobs.web';
import { formats, shrunkSize, type Format, type Size } from './formats';

const QUALITY = 0.88;

/** Reads the header only. */
const measure = (uri: string) =>
  new Promise<Size>((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.onerror = () => reject(new Error('This browser cannot read the photo'));
    image.src = uri;
  });

// The browser decodes and encodes off the main thread, where expo-image-manipulator would hold it for a second a photo.
export async function redraw(uri: string, format: Format | undefined, longEdge: number) {
  const saved = format === 'png' ? ('png' as const) : ('jpeg' as const);
  const bitmap = await createImageBitmap(blobAt(uri));
  try {
    const { width, height } = shrunkSize(bitmap, longEdge) ?? bitmap;
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('This browser cannot draw the photo');
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    return {
      uri: addressOf(await canvas.convertToBlob({ type: formats[saved].mime, quality: QUALITY })),
      format: saved,
    };
  } finally {
    bitmap.close();
  }
}

/** Few browsers read HEIC, so the server converts it. */
export async function shrink(uri: string, format: Format) {
  return format !== 'heic' && shrunkSize(await measure(uri)) ? redraw(uri, format, limits.photoLongEdge) : undefined;
}
