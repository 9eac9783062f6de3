import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  colourAt,
  hasSamples,
  pdf,
  photo,
  QUARTERS,
  quarters,
  samplesFolder,
} from '../apps/server/test/fileFixtures.ts';
import { choose, drawnWidth, given, openFiles, storedFiles, storedNames, tray, upload } from './support/files.ts';
import { button } from './support/records.ts';
import { expect, test } from './support/test.ts';

const UPLOADS = /^POST \/files/;
const isUpload = (url: URL) => url.pathname === '/files' && url.searchParams.has('id');

test('Acceptance check 6: a 12 MP photo is stored upright at 2,560 px and shows in Files', async ({
  page,
  cms,
  signIn,
}) => {
  const shot = await quarters({ width: 4032, height: 3024 }).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await signIn('editor');
  await button(page, 'Upload photos').click();
  await choose(page, 'Camera', [given('Terrace.jpg', shot)]);

  await expect(button(page, 'Terrace.jpg')).toBeVisible();
  const [file] = await storedFiles(cms);
  expect(file).toMatchObject({ name: 'Terrace.jpg', width: 1920, height: 2560 });
  const topRight = await colourAt((await cms.as('editor').get(`/files/${file.id}`)).bytes, 0.75, 0.25);
  QUARTERS[0].forEach((value, channel) => expect(Math.abs(topRight[channel] - value)).toBeLessThan(12));
  await expect.poll(() => drawnWidth(button(page, 'Terrace.jpg'))).toBe(200);
});

test('a small photo is not enlarged, a large PNG stays transparent, and names keep their accents', async ({
  page,
  cms,
  signIn,
}) => {
  const clear = { width: 3000, height: 1500, channels: 4, background: '#ff000000' } as const;
  const small = await photo();
  const name = 'Città "vecchia" (100%) 🌅.jpg';
  await signIn('editor');
  await openFiles(page);
  await upload(page, 'Photo library', [
    given(name, small),
    given('Logo.png', await sharp({ create: clear }).png().toBuffer()),
  ]);

  await expect(button(page, 'Logo.png')).toBeVisible();
  await expect(button(page, name)).toBeVisible();
  const [logo, town] = await storedFiles(cms);
  expect(town).toMatchObject({ name, width: 640, sizeBytes: small.length });
  expect(logo).toMatchObject({ mime: 'image/png', width: 2560, height: 1280 });
  expect((await colourAt((await cms.as('editor').get(`/files/${logo.id}`)).bytes, 0.5, 0.5))[3]).toBe(0);
});

test('every sample photo arrives, but for the HEIC that only a phone can shrink', async ({ page, cms, signIn }) => {
  test.skip(!hasSamples);
  const folder = join(samplesFolder, 'photos');
  const paths = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((path) =>
    /\.(jpe?g|png|hei[cf])$/i.test(path),
  );
  await signIn('editor');
  await openFiles(page);
  await upload(
    page,
    'Photo library',
    paths.map((path) => join(folder, path)),
  );

  await expect(button(page, 'Uploads: 1 file not uploaded')).toBeVisible({ timeout: 100_000 });
  const files = await storedFiles(cms);
  expect(files).toHaveLength(paths.length - 1);
  for (const { name, width, height } of files) {
    if (name.startsWith('Landscape')) expect([name, width, height]).toEqual([name, 1800, 1200]);
    if (name.startsWith('Portrait')) expect([name, width, height]).toEqual([name, 1200, 1800]);
  }
  await expect(button(page, '200MP.jpg: Not uploaded')).toBeVisible();
});

test('a wrong, empty, oversized or cut-off file is refused with its reason and leaves nothing', async ({
  page,
  cms,
  signIn,
}) => {
  const large = await photo({ width: 4000, height: 3000 });
  await signIn('editor');
  await openFiles(page);

  await upload(page, 'Photo library', [given('notes.jpg', Buffer.from('Only words'))]);
  await expect(page.getByText(/“notes.jpg” was not uploaded. Only JPEG, PNG and HEIC photos and PDF/)).toBeVisible();
  await upload(page, 'Photo library', [given('nothing.jpg', Buffer.alloc(0))]);
  await expect(page.getByText(/“nothing.jpg” was not uploaded. This file is empty/)).toBeVisible();
  await upload(page, 'PDF document', [
    given('atlas.pdf', Buffer.concat([await pdf(), Buffer.alloc(26 * 1024 * 1024)])),
  ]);
  await expect(page.getByText(/“atlas.pdf” was not uploaded. This file is larger than 25 MB/)).toBeVisible();
  await upload(page, 'Photo library', [given('half.jpg', large.subarray(0, large.length / 2))]);
  await expect(page.getByText(/“half.jpg” was not uploaded/)).toBeVisible();
  expect(await storedFiles(cms)).toEqual([]);
});

async function handToPage(page: Page, how: 'drop' | 'paste', name: string, bytes: Buffer) {
  await page.evaluate(
    ([how, name, bytes]) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], name));
      const init = { bubbles: true, cancelable: true, dataTransfer: data, clipboardData: data };
      document.body.dispatchEvent(how === 'drop' ? new DragEvent(how, init) : new ClipboardEvent(how, init));
    },
    [how, name, [...bytes]] as const,
  );
}

test('files can be dropped and pasted', async ({ page, cms, signIn }) => {
  await signIn('editor');
  await openFiles(page);
  await handToPage(page, 'drop', 'Menu.pdf', await pdf());
  await handToPage(page, 'paste', 'Pool.jpg', await photo());
  await expect.poll(() => storedNames(cms)).toEqual(['Menu.pdf', 'Pool.jpg']);
});

test('an open picker takes a drop or a paste, once, for whoever asked', async ({ page, cms, signIn }) => {
  await signIn('editor');
  await openFiles(page);
  await button(page, 'Upload').click();
  await expect(button(page, 'Photo library')).toBeVisible();
  await handToPage(page, 'drop', 'Menu.pdf', await pdf());
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'Write news').click();
  await button(page, /^Cover photo/).click();
  await button(page, 'Files').click();
  await expect(page.getByRole('dialog', { name: 'Choose from Files' })).toBeVisible();
  await handToPage(page, 'paste', 'Pool.jpg', await photo());
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => drawnWidth(page.locator('body'))).toBe(640);
  await expect.poll(() => storedNames(cms)).toEqual(['Menu.pdf', 'Pool.jpg']);
});

test('a photo picked offline shows at once, is seen from every screen, and goes when the connection returns', async ({
  page,
  context,
  cms,
  signIn,
}) => {
  await signIn('editor');
  await openFiles(page);
  await context.setOffline(true);
  await upload(page, 'Photo library', [given('Garden.jpg', await photo()), given('Mistake.jpg', await photo())]);
  await expect.poll(() => drawnWidth(button(page, /^Garden\.jpg: Waiting/))).toBe(640);

  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'Uploads: 2 files waiting for a connection').click();
  await button(page, 'Cancel Mistake.jpg').click();
  await expect(button(page, 'Cancel Mistake.jpg')).toBeHidden();
  await context.setOffline(false);
  await expect(page.getByText('Nothing left to upload')).toBeVisible();
  expect(await storedNames(cms)).toEqual(['Garden.jpg']);
});

test('a refusal stops the upload and says why, also after a restart, until Retry', async ({ page, cms, signIn }) => {
  let tries = 0;
  await page.route(isUpload, (route) =>
    ++tries > 1 ? route.continue() : route.fulfill({ status: 403, json: { code: 'read_only' } }),
  );
  await signIn('editor');
  await openFiles(page);
  await upload(page, 'PDF document', [given('Prices.pdf', await pdf())]);
  await expect(button(page, 'Prices.pdf: Not uploaded')).toBeVisible();

  await page.reload();
  await tray(page).click();
  await expect(page.getByRole('dialog').getByText('You can only read this section')).toBeVisible();
  expect(tries).toBe(1);
  await button(page, 'Retry Prices.pdf').click();
  await expect(page.getByText('Nothing left to upload')).toBeVisible();
  expect(await storedNames(cms)).toEqual(['Prices.pdf']);
});

test('a connection that goes silent is given up, and the file is sent again', async ({ page, cms, signIn }) => {
  let tries = 0;
  await page.route(isUpload, (route) => (++tries > 1 ? route.continue() : undefined));
  await page.clock.install();
  await signIn('editor');
  await openFiles(page);
  await upload(page, 'Photo library', [given('Lobby.jpg', await photo())]);
  await expect.poll(() => tries).toBe(1);
  await page.clock.fastForward('02:10');
  await expect.poll(() => storedNames(cms)).toEqual(['Lobby.jpg']);
});

test('uploads and thumbnails outlive their access token', async ({ page, cms, signIn }) => {
  const expireToken = () =>
    page.evaluate(() => {
      const stored = JSON.parse(localStorage.getItem('cms.credentials')!);
      localStorage.setItem('cms.credentials', JSON.stringify({ ...stored, accessToken: 'no-longer-valid' }));
    });
  await signIn('editor');
  await openFiles(page);
  await expireToken();
  await upload(page, 'Photo library', [given('Spa.jpg', await photo())]);
  await expect.poll(() => drawnWidth(button(page, 'Spa.jpg'))).toBe(200);
  expect(await storedNames(cms)).toEqual(['Spa.jpg']);

  await expireToken();
  await button(page, 'Spa.jpg').click();
  await expect.poll(() => drawnWidth(page.getByRole('img', { name: 'Spa.jpg' }))).toBe(640);
});

test('the queue belongs to its user, and signing out asks before dropping it', async ({ page, cms, signIn }) => {
  Object.assign(cms.faults, { only: UPLOADS, failWith: 429 });
  await signIn('editor');
  await openFiles(page);
  await upload(page, 'Photo library', [given('Mine.jpg', await photo())]);
  await expect(tray(page)).toBeVisible();

  await signIn('admin');
  await openFiles(page);
  await expect(page.getByText('No files yet')).toBeVisible();
  await expect(tray(page)).toBeHidden();

  await signIn('editor');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(tray(page)).toBeVisible();
  await button(page, /^Sign out/).click();
  await expect(page.getByRole('dialog')).toContainText('1 unsent file');
});

test('50 photos over a connection that drops at random, with a reload and a second tab, make exactly 50 files', async ({
  page,
  context,
  cms,
  signIn,
}) => {
  test.slow();
  let seed = 20_270_106;
  const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  const dropped = { before: 0, after: 0 };
  cms.faults.only = UPLOADS;
  await context.route(isUpload, (route) => {
    const luck = random();
    if (luck < 0.1) {
      dropped.before += 1;
      return route.abort('connectionreset');
    }
    if (luck < 0.2) {
      dropped.after += 1;
      cms.faults.loseReplies = 1;
    }
    return route.continue();
  });
  const names = Array.from({ length: 50 }, (_, index) => `Room ${String(index + 1).padStart(2, '0')}.jpg`);
  const photos = await Promise.all(
    names.map(async (name, index) =>
      given(name, await photo({ width: (index % 5 ? 600 : 3000) + index, height: 400 })),
    ),
  );

  await signIn('editor');
  const second = await context.newPage();
  await second.goto(`${cms.url}/app/files`);
  await expect(second.getByText('No files yet')).toBeVisible();
  await openFiles(page);
  await upload(page, 'Photo library', photos);
  await expect(button(page, /^Room 50.jpg/)).toBeVisible();
  await expect
    .poll(async () => (await storedFiles(cms)).length, { timeout: 100_000, intervals: [50] })
    .toBeGreaterThan(10);
  await page.reload();

  for (const tab of [page, second]) {
    await expect(tab.getByText('50 files', { exact: true })).toBeVisible({ timeout: 200_000 });
    await expect(tray(tab)).toBeHidden({ timeout: 60_000 });
  }
  expect(await storedNames(cms)).toEqual(names);
  expect(Math.min(dropped.before, dropped.after)).toBeGreaterThan(0);
});
