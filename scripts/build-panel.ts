import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { buildEditor } from './build-editor.ts';
import { expo, MOBILE } from './commands.ts';
import { filesUnder, unlessFresh } from './fresh.ts';

const PANEL = 'dist/panel';

async function writePolicy() {
  const page = await readFile(`${PANEL}/index.html`, 'utf8');
  const inline = [...page.matchAll(/<script(?![^>]* src=)[^>]*>(.*?)<\/script>/gs)].map(
    ([, code = '']) => `sha256-${createHash('sha256').update(code).digest('base64')}`,
  );
  // The editor's frame has no address of its own, so it inherits this policy.
  const editor = JSON.parse(await readFile(`${MOBILE}/src/editor/csp.generated.json`, 'utf8')) as {
    scriptHashes: string[];
  };
  const policy = [
    "default-src 'none'",
    `script-src 'self' ${[...inline, ...editor.scriptHashes].map((hash) => `'${hash}'`).join(' ')}`,
    // React Native for Web writes its styles as it runs.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "font-src 'self' data:",
    "connect-src 'self' data: blob:",
    'frame-src blob:',
    "worker-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ];
  await writeFile(`${PANEL}/policy.txt`, policy.join('; '));
}

async function compress(file: string) {
  const bytes = await readFile(file);
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 11 } }),
  );
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

export function buildPanel(): Promise<void> {
  const inputs = [
    'packages/contract/src',
    ...['src', 'assets', 'public', 'app.json', 'babel.config.js', 'metro.config.js'].map((path) => `${MOBILE}/${path}`),
  ];
  return unlessFresh({ name: 'web panel', inputs, output: PANEL }, async () => {
    await buildEditor();
    expo(`export --platform web --output-dir ../../${PANEL}`);
    await writePolicy();
    await Promise.all(
      filesUnder(PANEL)
        .filter((file) => /\.(js|css|html|ttf|wasm)$/.test(file))
        .map(compress),
    );
  });
}
