import type { PickedFile, PickOptions } from './picking';

/** Phones have no drop or paste of files. */
export const queueDroppedFiles = async (_files: File[], _options: PickOptions): Promise<PickedFile[]> => [];

/** Takes files that are dropped or pasted anywhere on the page, and tells whether some are being dragged over it. */
export const useDroppedFiles = (_onFiles: (files: File[]) => void): boolean => false;
