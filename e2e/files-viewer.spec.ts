import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { hasSamples, pdf, photo, samplesFolder } from '../apps/server/test/fileFixtures.ts';
import { drawnWidth, openFiles, recordHandOvers, store, storeMany, storedFiles } from './support/files.ts';
import { scannedPdf } from './support/scannedPdf.ts';
import { button } from './support/records.ts';
import { expect, test } from './support/test.ts';

const pdfPage = (page: Page, number = 1) => page.getByRole('group', { name: `Page ${number}`, exact: true });

/** How many of the first page's pixels are not white. */
const ink = (page: Page) =>
  pdfPage(page)
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => {
      const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
      return data.filter((value) => value < 200).length;
    });

const copiesOnDevice = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open('cms-files');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('files').objectStore('files').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );

/** Moves each finger in a line from its first x to its second, across the middle of the screen. */
async function touch(page: Page, fingers: [from: number, to: number][]) {
  const session = await page.context().newCDPSession(page);
  const at = (share: number) => fingers.map(([from, to], id) => ({ id, x: from + (to - from) * share, y: 400 }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= 10; step++) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / 10) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('Acceptance check 7: a generated PDF opens, Print gets the document and Share gets the file', async ({
  page,
  cms,
  signIn,
}) => {
  const booking = await cms.create('bookings', { name: 'Anna Rossi', date: '2027-03-01' });
  const seen = await recordHandOvers(page);
  await signIn('editor');
  await page.goto(`${cms.url}/app/data/${cms.sections.bookings}/${booking.id}`);
  await button(page, /^More/).click();
  await button(page, 'PDF sheet').click();
  await expect(pdfPage(page)).toContainText('Anna Rossi');

  await button(page, 'Print').click();
  await expect.poll(() => seen.printed).toEqual([[1650]]);
  const onPaper = await page.pdf({ format: 'A4' });
  expect(onPaper.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  await page.emulateMedia({ media: 'print' });
  await expect(page.locator('#printout img')).toBeVisible();
  await expect(button(page, 'Print')).toBeHidden();
  await page.emulateMedia({ media: 'screen' });

  await button(page, 'Share').click();
  const [{ name, sizeBytes, origin }] = await storedFiles(cms);
  expect(origin).toBe('generated');
  await expect.poll(() => seen.shared).toEqual([{ name, type: 'application/pdf', size: sizeBytes }]);
});

test('a photo prints, and downloads under its name where the browser has no share sheet', async ({
  page,
  cms,
  signIn,
}) => {
  await store(cms, 'Città (1) 🌅.jpg');
  const seen = await recordHandOvers(page);
  await signIn('reader');
  await openFiles(page);
  await button(page, 'Città (1) 🌅.jpg').click();
  await button(page, 'Print').click();
  await expect.poll(() => seen.printed).toEqual([[640]]);

  await page.evaluate(() => void (navigator.canShare = () => false));
  const download = page.waitForEvent('download');
  await button(page, 'Share').click();
  expect((await download).suggestedFilename()).toBe('Città (1) 🌅.jpg');
});

test('a photo zooms by pinch and double tap, and a swipe leads to the next', async ({ page, cms, signIn }) => {
  await store(cms, 'Second.jpg');
  await store(cms, 'First.jpg');
  const shown = (name: string) => page.getByRole('img', { name });
  const zoom = async () => Math.round((await shown('First.jpg').boundingBox())!.width / 39) / 10;
  await signIn('reader');
  await openFiles(page);
  await button(page, 'First.jpg').click();
  await expect.poll(() => drawnWidth(shown('First.jpg'))).toBe(640);

  await touch(page, [
    [170, 60],
    [220, 330],
  ]);
  await expect.poll(zoom).toBeGreaterThan(1.5);
  await touch(page, [[330, 60]]);
  await expect(page.getByText('1 of 2')).toBeVisible();
  await page.mouse.dblclick(195, 400);
  await expect.poll(zoom).toBe(1);
  await page.mouse.dblclick(195, 400);
  await expect.poll(zoom).toBe(2.5);
  await page.mouse.dblclick(195, 400);
  await expect.poll(zoom).toBe(1);

  await touch(page, [[330, 60]]);
  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect.poll(async () => (await shown('Second.jpg').boundingBox())?.x).toBe(0);
  await button(page, 'Back').click();
  await expect(button(page, 'First.jpg')).toBeVisible();
});

test('swiping goes on past the pages that the grid had loaded', async ({ page, cms, signIn }) => {
  await storeMany(cms, 125);
  await signIn('reader');
  await openFiles(page);
  await button(page, 'Photo 1.jpg').click();
  await expect(page.getByText('1 of 120+')).toBeVisible();
  for (let place = 2; place <= 121; place++) {
    await button(page, 'Next').dispatchEvent('click');
    await page.getByText(`${place} of 12`).waitFor();
  }
  await expect(page.getByText('121 of 125')).toBeVisible();
  await touch(page, [[330, 60]]);
  await expect(page.getByRole('img', { name: 'Photo 122.jpg' })).toBeVisible();
});

test('a JPEG 2000 picture is drawn, and Chinese whose font is not embedded is read', async ({ page, cms, signIn }) => {
  await store(cms, 'Scan.pdf', await scannedPdf());
  await signIn('reader');
  await openFiles(page);
  await button(page, 'Scan.pdf').click();
  await expect(pdfPage(page)).toContainText('你好');
  const middle = await pdfPage(page)
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => [
      ...canvas.getContext('2d')!.getImageData(canvas.width / 2, canvas.height / 2, 1, 1).data,
    ]);
  expect(middle).toEqual([200, 0, 0, 255]);
});

test('a locked PDF asks for its password, and prints once it is open', async ({ page, cms, signIn }) => {
  await store(cms, 'Contract.pdf', await pdf('Terms', { userPassword: 'sesame' }));
  const seen = await recordHandOvers(page);
  await signIn('reader');
  await openFiles(page);
  await button(page, 'Contract.pdf').click();
  await page.getByRole('textbox', { name: 'Password' }).fill('barley');
  await button(page, 'Open').click();
  await expect(page.getByText('That password does not open it')).toBeVisible();
  await page.getByRole('textbox', { name: 'Password' }).fill('sesame');
  await button(page, 'Open').click();
  await expect(pdfPage(page)).toContainText('Terms');
  await button(page, 'Print').click();
  await expect.poll(() => seen.printed).toHaveLength(1);
});

test('every sample PDF is drawn, and a long one is paged', async ({ page, cms, signIn }) => {
  test.skip(!hasSamples);
  const folder = join(samplesFolder, 'pdf');
  const names = readdirSync(folder).filter((name) => name.endsWith('.pdf'));
  for (const name of names) await store(cms, name, readFileSync(join(folder, name)));
  await signIn('reader');
  await openFiles(page);

  for (const name of names) {
    await button(page, name).click();
    if (name.includes('password')) {
      await page.getByRole('textbox', { name: 'Password' }).fill('openpassword');
      await button(page, 'Open').click();
    }
    await expect.poll(() => ink(page), name).toBeGreaterThan(20);
    if (name.startsWith('GeoTopo')) {
      await pdfPage(page, 117).scrollIntoViewIfNeeded();
      await expect(pdfPage(page, 117).locator('canvas')).toBeVisible();
      await expect(page.getByText(/^Page 11[67] of 117$/)).toBeVisible();
      expect(await page.locator('canvas').count()).toBeLessThan(6);
    }
    await button(page, 'Back').click();
  }
});

test('a file opened once opens offline, after a restart too, and signing out removes it', async ({
  page,
  cms,
  signIn,
}) => {
  await store(cms, 'Menu.pdf', await pdf('Risotto'));
  await store(cms, 'Unread.pdf', await pdf());
  await store(cms, 'Pool.jpg', await photo({ width: 2000, height: 1000 }));
  const openBoth = async () => {
    await button(page, 'Menu.pdf').click();
    await expect(pdfPage(page)).toContainText('Risotto');
    await button(page, 'Back').click();
    await button(page, 'Pool.jpg').click();
    await expect.poll(() => drawnWidth(page.getByRole('img', { name: 'Pool.jpg' }))).toBe(2000);
    await button(page, 'Back').click();
  };
  await signIn('reader');
  await openFiles(page);
  await openBoth();

  Object.assign(cms.faults, { only: /^GET \/(files|manifest|health)/, offline: true });
  await page.reload();
  await openBoth();
  await button(page, 'Unread.pdf').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await button(page, 'Back').click();

  expect(await copiesOnDevice(page)).toBe(2);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /^Sign out/).click();
  await expect.poll(() => copiesOnDevice(page)).toBe(0);
});

test('losing the right to Files removes the opened copies', async ({ page, cms, signIn }) => {
  await store(cms, 'Pool.jpg');
  await signIn('reader');
  await openFiles(page);
  await button(page, 'Pool.jpg').click();
  await expect(button(page, 'Share')).toBeEnabled();
  expect(await copiesOnDevice(page)).toBe(1);

  const change = { userId: cms.users.reader.id, sectionId: cms.sections.files, level: 'none' };
  expect((await cms.as('admin').put('/permissions', change)).status).toBeLessThan(300);
  await page.reload();
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await expect.poll(() => copiesOnDevice(page)).toBe(0);
});
