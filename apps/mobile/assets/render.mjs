// Draws the app's icons from mark.svg. Run it after changing the mark: node apps/mobile/assets/render.mjs
import { Buffer } from 'node:buffer';
import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const beside = (name) => new URL(name, import.meta.url);
const mark = await readFile(beside('mark.svg'), 'utf8');

const navyGround = (cornerRadius) => `
  <linearGradient id="ground" x2="1" y2="1"><stop stop-color="#1a2a5c"/><stop offset="1" stop-color="#080a0f"/></linearGradient>
  <rect width="100" height="100" rx="${cornerRadius}" fill="url(#ground)"/>`;

const pictures = [
  // The App Store refuses an icon with an alpha channel.
  { name: 'icon.png', size: 1024, markShare: 64, ground: navyGround(0), opaque: true },
  // Android's masks may cut all but the middle 61%.
  { name: 'adaptive-icon.png', size: 1024, markShare: 46 },
  { name: 'splash.png', size: 512, markShare: 68 },
  { name: 'favicon.png', size: 96, markShare: 76, ground: navyGround(22) },
];

for (const { name, size, markShare, ground = '', opaque } of pictures) {
  const margin = (100 - markShare) / 2;
  const placed = mark.replace('<svg ', `<svg x="${margin}" y="${margin}" width="${markShare}" height="${markShare}" `);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${ground}${placed}</svg>`;
  const picture = sharp(Buffer.from(svg));
  await writeFile(
    beside(name),
    await (opaque ? picture.removeAlpha() : picture).png({ compressionLevel: 9 }).toBuffer(),
  );
}
