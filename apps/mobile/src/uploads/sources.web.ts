import { addressOf } from './blobs.web';
import type { DeviceSource } from './picking';
import type { ChosenFile } from './upload';

const PHOTO_TYPES = 'image/jpeg,image/png,image/heic,image/heif,.heic,.heif';

export const chosenInBrowser = (files: Iterable<File>): ChosenFile[] =>
  [...files].map((file) => ({ uri: addressOf(file), name: file.name }));

/** Opens the chooser before any wait, as browsers allow it only during the user's tap. Expo's would decode each photo first. */
export function chooseOnDevice(source: DeviceSource, max: number): Promise<ChosenFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept: source === 'pdf' ? 'application/pdf' : source === 'camera' ? 'image/*' : PHOTO_TYPES,
    multiple: max > 1 && source !== 'camera',
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(chosenInBrowser(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

export const interruptedChoice = async (): Promise<ChosenFile[]> => [];

/** A desktop browser would only open the same chooser again. */
export const hasCamera = (): boolean => window.matchMedia('(pointer: coarse)').matches;
