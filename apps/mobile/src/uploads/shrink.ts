import { limits } from '@cms/contract/limits';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image as NativeImage } from 'react-native';
import { shrunkSize, type Format } from './formats';

const QUALITY = 0.85;
/** A decoded pixel takes four bytes, so a larger photo is decoded straight to a smaller size. */
const LARGEST_DECODED = 50_000_000;

/** Saves a photo upright, no longer than `longEdge`. Only a PNG stays a PNG, for its transparency. */
export async function redraw(uri: string, format: Format | undefined, longEdge: number) {
  const measured = await NativeImage.getSize(uri).catch(() => undefined);
  const huge = measured !== undefined && measured.width * measured.height > LARGEST_DECODED;
  const reduced = huge ? await Image.loadAsync(uri, { maxWidth: longEdge, maxHeight: longEdge }) : undefined;
  const context = ImageManipulator.manipulate(reduced ?? uri);
  const held: ({ release(): void } | undefined)[] = [context, reduced];
  try {
    let image = await context.renderAsync();
    held.push(image);
    const size = shrunkSize(image, longEdge);
    if (size) {
      image = await context.resize(size).renderAsync();
      held.push(image);
    }
    const png = format === 'png';
    const saved = await image.saveAsync({ format: png ? SaveFormat.PNG : SaveFormat.JPEG, compress: QUALITY });
    return { uri: saved.uri, format: png ? ('png' as const) : ('jpeg' as const) };
  } finally {
    for (const native of held) native?.release();
  }
}

/** Undefined for a JPEG or PNG that fits already, which is not compressed again. */
export async function shrink(uri: string, format: Format) {
  const measured = format === 'heic' ? undefined : await NativeImage.getSize(uri).catch(() => undefined);
  return measured && !shrunkSize(measured) ? undefined : redraw(uri, format, limits.photoLongEdge);
}
