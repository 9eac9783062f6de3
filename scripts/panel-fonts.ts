import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { MOBILE } from './commands.ts';
import { filesUnder } from './fresh.ts';

const ICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const TEXT_FONTS = { Inter: 'inter', JetBrainsMono: 'jetbrains-mono' };
const ICONS_IN_A_SLICE = 64;

interface Face {
  family: string;
  weight: string;
  display: 'swap' | 'block';
  unicodeRange: string;
  woff2: Buffer;
}

/** One face for each script, as Fontsource cuts them. */
async function textFaces([family, name]: [string, string]): Promise<Face[]> {
  const folder = `node_modules/@fontsource-variable/${name}`;
  const rules = (await readFile(`${folder}/wght.css`, 'utf8')).matchAll(/url\((.+?)\).*?unicode-range: (.+?);/gs);
  return Promise.all(
    [...rules].map(async ([, file, unicodeRange = '']) => ({
      family,
      weight: '400 700',
      display: 'swap' as const,
      unicodeRange,
      woff2: await readFile(`${folder}/${file}`),
    })),
  );
}

async function wordsQuotedInTheApp(): Promise<Set<string>> {
  const files = filesUnder(`${MOBILE}/src`).filter((file) => /(?<!\.(test|generated))\.tsx?$/.test(file));
  const code = (await Promise.all(files.map((file) => readFile(file, 'utf8')))).join('\n');
  return new Set(code.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
}

/** The icons that the app names are one small face. A section may name any other, so the whole set follows in slices. */
async function iconFaces(): Promise<Face[]> {
  const font = await readFile(`${ICONS}/Fonts/Ionicons.ttf`);
  const glyphs = JSON.parse(await readFile(`${ICONS}/glyphmaps/Ionicons.json`, 'utf8')) as Record<string, number>;
  const quoted = await wordsQuotedInTheApp();
  const named = Object.entries(glyphs)
    .filter(([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')))
    .map(([, code]) => code);
  const all = Object.values(glyphs).sort((a, b) => a - b);

  const face = async (codes: number[], unicodeRange: string): Promise<Face> => ({
    family: 'ionicons',
    weight: '400',
    display: 'block',
    unicodeRange,
    woff2: await subsetFont(font, String.fromCodePoint(...codes), { targetFormat: 'woff2', noLayoutClosure: true }),
  });
  const faces = [];
  for (let start = 0; start < all.length; start += ICONS_IN_A_SLICE) {
    const slice = all.slice(start, start + ICONS_IN_A_SLICE);
    faces.push(await face(slice, `U+${slice[0]?.toString(16)}-${slice.at(-1)?.toString(16)}`));
  }
  // Where ranges overlap, a browser takes the face that is declared last.
  return [...faces, await face(named, named.map((code) => `U+${code.toString(16)}`).join())];
}

/** Writes the panel's fonts, of which a browser fetches only the parts that it draws, and answers their CSS. */
export async function writeFonts(panel: string, baseUrl: string): Promise<string> {
  const faces = await Promise.all([...Object.entries(TEXT_FONTS).map(textFaces), iconFaces()]);
  await mkdir(`${panel}/fonts`);
  const rules = faces.flat().map(async ({ family, weight, display, unicodeRange, woff2 }) => {
    const path = `fonts/${family}.${createHash('md5').update(woff2).digest('hex')}.woff2`;
    await writeFile(`${panel}/${path}`, woff2);
    return `@font-face{font-family:${family};font-weight:${weight};font-display:${display};src:url(${baseUrl}/${path});unicode-range:${unicodeRange}}`;
  });
  return (await Promise.all(rules)).join('');
}
