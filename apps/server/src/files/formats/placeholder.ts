import { rgbaToThumbHash } from 'thumbhash';

export const PLACEHOLDER_EDGE = 32;

export const placeholderFrom = (picture: { width: number; height: number; rgba: ArrayLike<number> }) =>
  Buffer.from(rgbaToThumbHash(picture.width, picture.height, picture.rgba)).toString('base64');
