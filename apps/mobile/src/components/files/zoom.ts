import type { Size } from '@/uploads/formats';

export const ZOOM = { noticeable: 1.1, most: 5, doubleTap: 2.5 };
const SWIPE_SHARE = 0.3;
/** Seconds of a fling that count towards its distance. */
const FLING = 0.15;

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

/** The largest size of the picture's shape that fits the stage. */
export function fitted(picture: Size, stage: Size): Size {
  const scale = Math.min(stage.width / picture.width, stage.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

/** Along one axis: keeps a zoomed picture's edge from coming inside the stage. */
export function withinStage(offset: number, picture: number, scale: number, stage: number): number {
  'worklet';
  const room = Math.max(0, (picture * scale - stage) / 2);
  return clamp(offset, -room, room);
}

/** Along one axis: the offset that leaves the point under the fingers where it is. Points count from the centre. */
export function zoomedAbout(point: number, offset: number, factor: number): number {
  'worklet';
  return point - (point - offset) * factor;
}

/** Where a swipe lands. */
export function indexAfterSwipe(index: number, count: number, drag: number, velocity: number, width: number): number {
  'worklet';
  const reach = drag + velocity * FLING;
  return Math.abs(reach) < width * SWIPE_SHARE ? index : clamp(index - Math.sign(reach), 0, count - 1);
}
