import type { Crop, FocalPoint } from '@cms/contract/files';

function turned({ x, y }: FocalPoint, degrees: number): FocalPoint {
  return degrees === 0 ? { x, y } : turned({ x: 1 - y, y: x }, degrees - 90);
}

/** Keeps a focal point on its subject when one crop of a photo gives way to another. Null if the subject is cut away. */
export function moveFocalPoint(point: FocalPoint, from: Crop | null, to: Crop | null): FocalPoint | null {
  const inOriginal = from
    ? turned(
        { x: from.area.x + point.x * from.area.width, y: from.area.y + point.y * from.area.height },
        (360 - from.rotate) % 360,
      )
    : point;
  const { x, y } = turned(inOriginal, to?.rotate ?? 0);
  const area = to?.area ?? { x: 0, y: 0, width: 1, height: 1 };
  const round = (share: number) => Math.round(share * 10_000) / 10_000 + 0;
  const moved = { x: round((x - area.x) / area.width), y: round((y - area.y) / area.height) };
  return [moved.x, moved.y].every((share) => share >= 0 && share <= 1) ? moved : null;
}
