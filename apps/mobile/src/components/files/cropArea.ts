import type { Crop } from '@cms/contract/files';
import { clamp } from '@/components/files/zoom';
import type { Size } from '@/uploads/formats';

export type Area = Crop['area'];
export type Corner = { x: 'left' | 'right'; y: 'top' | 'bottom' };

export const WHOLE: Area = { x: 0, y: 0, width: 1, height: 1 };
const SMALLEST = 0.1;

export const turnedSize = ({ width, height }: Size, rotate: Crop['rotate']): Size =>
  rotate % 180 === 0 ? { width, height } : { width: height, height: width };

const NEXT_TURN = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

/** A quarter turn clockwise, keeping the same part of the photo. */
export function turned({ rotate, area: { x, y, width, height } }: Crop): Crop {
  return { rotate: NEXT_TURN[rotate], area: { x: Math.max(1 - y - height, 0), y: x, width: height, height: width } };
}

export function moved(area: Area, dx: number, dy: number): Area {
  return { ...area, x: clamp(area.x + dx, 0, 1 - area.width), y: clamp(area.y + dy, 0, 1 - area.height) };
}

/** A shape's width over its height, counted in fractions of this photo. */
export const ratioWithin = (shape: number, photo: Size): number => (shape * photo.height) / photo.width;

/** The largest area of that ratio, as near as it can be to the middle of the present one. */
export function shaped(area: Area, ratio: number): Area {
  const width = Math.min(1, ratio);
  const height = Math.min(1, 1 / ratio);
  return moved({ ...area, width, height }, (area.width - width) / 2, (area.height - height) / 2);
}

/** Drags one corner while the opposite one stays. */
export function resized(area: Area, corner: Corner, dx: number, dy: number, ratio?: number): Area {
  const left = corner.x === 'left';
  const top = corner.y === 'top';
  const fixedX = left ? area.x + area.width : area.x;
  const fixedY = top ? area.y + area.height : area.y;
  const roomX = Math.min(left ? fixedX : 1 - fixedX, 1);
  const roomY = Math.min(top ? fixedY : 1 - fixedY, 1);
  const wantedWidth = area.width + (left ? -dx : dx);
  const wantedHeight = area.height + (top ? -dy : dy);

  const width = ratio
    ? clamp((wantedWidth + wantedHeight * ratio) / 2, SMALLEST * Math.min(ratio, 1), Math.min(roomX, roomY * ratio))
    : clamp(wantedWidth, SMALLEST, roomX);
  const height = ratio ? Math.min(width / ratio, 1) : clamp(wantedHeight, SMALLEST, roomY);
  return {
    x: Math.max(left ? fixedX - width : fixedX, 0),
    y: Math.max(top ? fixedY - height : fixedY, 0),
    width,
    height,
  };
}

/** Moves the bottom right corner. At the photo's edge the area grows the other way instead. */
export function grown(area: Area, dx: number, dy: number, ratio?: number): Area {
  // With a fixed shape, either side takes the other along.
  const [across, down] = ratio ? [dx + dy * ratio, dy + dx / ratio] : [dx, dy];
  const lacking = (end: number) => -Math.max(end - 1, 0);
  const withRoom = moved(area, lacking(area.x + area.width + across), lacking(area.y + area.height + down));
  return resized(withRoom, { x: 'right', y: 'bottom' }, across, down, ratio);
}

export function areaInWords({ x, y, width, height }: Area, photo: Size): string {
  const size = `${Math.round(photo.width * width)} × ${Math.round(photo.height * height)} px`;
  return `${size}, left ${Math.round(photo.width * x)}, top ${Math.round(photo.height * y)}`;
}

export const isSameCrop = (a: Crop, b: Crop): boolean =>
  a.rotate === b.rotate &&
  (['x', 'y', 'width', 'height'] as const).every((key) => Math.abs(a.area[key] - b.area[key]) < 1e-4);
