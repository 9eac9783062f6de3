import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { loadSharp } from './imaging.ts';
import { withProfile } from './png.ts';

const LEVELS = [0, 64, 128, 192, 255];
const SWATCHES = Buffer.from(LEVELS.flatMap((r) => LEVELS.flatMap((g) => LEVELS.flatMap((b) => [r, g, b]))));
// Makers round sRGB differently, which shows most in a channel that is near zero.
const UNSEEN_DIFFERENCE = 8;

const verdicts = new LRUCache<string, boolean>({ max: 100 });

/** Whether dropping this ICC profile leaves the colours as they are. Names lie, so it is tried on swatches. */
export async function isSrgb(profile: Buffer): Promise<boolean> {
  if (profile.toString('latin1', 16, 20) !== 'RGB ') return false;
  const key = createHash('sha256').update(profile).digest('base64');
  const known = verdicts.get(key);
  if (known !== undefined) return known;

  const sharp = await loadSharp();
  const swatches = sharp(SWATCHES, { raw: { width: SWATCHES.length / 3, height: 1, channels: 3 } });
  const tagged = sharp(withProfile(await swatches.png().toBuffer(), profile), { failOn: 'error' });
  const shown = await tagged.raw().toBuffer();
  // The PNG reader passes over a profile that it dislikes, which would look like agreement.
  const verdict =
    (await tagged.metadata()).hasProfile &&
    SWATCHES.every((level, at) => Math.abs(level - (shown[at] ?? 0)) <= UNSEEN_DIFFERENCE);
  verdicts.set(key, verdict);
  return verdict;
}
