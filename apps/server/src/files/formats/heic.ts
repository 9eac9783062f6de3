import { fileLimits } from '@cms/contract/files';
import { createWorkerPool } from '../../workers/pool.ts';
import type * as heicTasks from './heic.worker.ts';
import { lanes, loadSharp } from './imaging.ts';
import { readHeader, requireMegapixels, saveAs, withinLongEdge, type Content } from './photo.ts';
import { withProfile } from './png.ts';
import { damaged } from './refusals.ts';

const PATIENCE_MS = 120_000;

const decoder = createWorkerPool<typeof heicTasks>(new URL('./heic.worker.ts', import.meta.url), { threads: 1 });

async function displayP3(): Promise<Buffer | undefined> {
  const sharp = await loadSharp();
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } });
  return (await sharp(await dot.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/** Replaces the HEIC at `path` with a JPEG. */
export async function prepareHeic(path: string): Promise<Content> {
  const header = await readHeader(path);
  requireMegapixels(header, fileLimits.megapixels.heic, 'a HEIC photo');
  const sharp = await loadSharp();
  return lanes.wholeFrame(async () => {
    const input = { path, pixels: header.width * header.height, resize: withinLongEdge };
    const decoded = await decoder.run('decodeHeic', input, AbortSignal.timeout(PATIENCE_MS));
    if (!decoded) throw damaged('photo');
    const profile = header.icc ?? (decoded.namesDisplayP3 ? await displayP3() : undefined);
    const png = profile ? withProfile(decoded.png, profile) : decoded.png;
    return saveAs(path, 'image/jpeg', sharp(png, { failOn: 'error' }));
  });
}
