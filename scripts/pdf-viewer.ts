import { cp, readFile } from 'node:fs/promises';
import { MOBILE } from './commands.ts';

const PDFJS = 'node_modules/pdfjs-dist';
const PARTS = {
  'worker.mjs': 'legacy/build/pdf.worker.min.mjs',
  cmaps: 'cmaps',
  fonts: 'standard_fonts',
  iccs: 'iccs',
  wasm: 'wasm',
};

/** Puts what pdf.js fetches on demand among the panel's public files. The version keeps it in step with the bundle. */
export async function copyPdfViewer(): Promise<void> {
  const { version } = JSON.parse(await readFile(`${PDFJS}/package.json`, 'utf8')) as { version: string };
  for (const [name, source] of Object.entries(PARTS))
    await cp(`${PDFJS}/${source}`, `${MOBILE}/public/pdfjs.generated.${version}/${name}`, { recursive: true });
}
