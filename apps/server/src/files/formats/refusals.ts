import { limits } from '@cms/contract/limits';
import { Refusal } from '../../http/refusal.ts';

export function damaged(what: 'photo' | 'PDF'): Refusal {
  return new Refusal(
    422,
    'damaged_file',
    `This ${what} is cut off or damaged. Save it again, then upload the new copy`,
  );
}

export function tooManyPixels({ width, height }: { width: number; height: number }, limit: string): Refusal {
  const advice = `Shrink it to ${limits.photoLongEdge} pixels on its long edge, or upload it from the phone app`;
  return new Refusal(413, 'too_many_pixels', `This photo has ${width} × ${height} pixels, and ${limit}. ${advice}`);
}
