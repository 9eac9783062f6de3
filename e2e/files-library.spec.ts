import type { Page } from '@playwright/test';
import { pdf, photo } from '../apps/server/test/fileFixtures.ts';
import {
  choose,
  drawnWidth,
  factsOf,
  given,
  openDetails,
  openFiles,
  store,
  storeMany,
  storedNames,
} from './support/files.ts';
import { button } from './support/records.ts';
import { expect, test } from './support/test.ts';

const tiles = (page: Page) => button(page, /\.(jpg|pdf), /);
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name }).click();

test('search and filters narrow the grid', async ({ page, cms, signIn }) => {
  const cover = await store(cms, 'Caffè.jpg');
  await store(cms, 'Pool.jpg');
  await store(cms, 'Menu.pdf', await pdf());
  await cms.create('news', { title: 'Breakfast', coverFileId: cover.id });
  await signIn('editor');
  await openFiles(page);
  await expect.poll(() => drawnWidth(button(page, 'Menu.pdf'))).toBe(200);

  await button(page, 'Documents').click();
  await expect(tiles(page)).toHaveText([/Menu/]);
  await button(page, 'Photos').click();
  await expect(tiles(page)).toHaveCount(2);
  await button(page, 'Unused').click();
  await expect(tiles(page)).toHaveText([/Pool/]);
  await page.getByRole('searchbox').fill(' CAFFE ');
  await button(page, 'Show all').click();
  await expect(tiles(page)).toHaveCount(3);
  await page.getByRole('searchbox').fill(' CAFFE ');
  await expect(tiles(page)).toHaveText([/Caffè/]);
});

test('a library of 10,000 draws a few screens of tiles and fetches thumbnails only', async ({ page, cms, signIn }) => {
  await storeMany(cms, 10_000);
  const pictures: string[] = [];
  page.on('request', (request) => /\/files\/[\da-f-]{36}(\?|$)/.test(request.url()) && pictures.push(request.url()));
  await signIn('editor');
  await openFiles(page);
  await expect(page.getByText('10,000 files')).toBeVisible();

  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    expect(await button(page, /^Photo \d{4}\.jpg, /).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100], timeout: 90_000 });
  expect(await tiles(page).count()).toBeLessThan(80);
  await expect.poll(() => drawnWidth(page.locator('body'))).toBeGreaterThan(0);
  expect(pictures.length).toBeGreaterThan(0);
  expect(pictures.filter((url) => !/[?&]w=[24]00\b/.test(url))).toEqual([]);
});

test('deleting several sends the unused ones to the Trash, and lists where the others are used', async ({
  page,
  cms,
  signIn,
}) => {
  const used = await store(cms, 'Used.jpg');
  await store(cms, 'Spare.jpg');
  await cms.create('news', { title: 'Spring offer', body: `<p>See</p><img data-file-id="${used.id}" alt="">` });
  await signIn('editor');
  await openFiles(page);
  await button(page, 'Select').click();
  await tick(page, 'Used.jpg');
  await tick(page, 'Spare.jpg');
  await button(page, 'Delete 2').click();

  await expect(page.getByRole('dialog', { name: 'This file is in use' })).toContainText('Spring offer');
  expect(await storedNames(cms)).toEqual(['Used.jpg']);
  await button(page, 'Close').click();
  await button(page, 'Trash').click();
  await button(page, 'Spare.jpg').click();
  await button(page, 'Restore').click();
  await expect.poll(() => storedNames(cms)).toEqual(['Spare.jpg', 'Used.jpg']);
});

test('a delete from Details returns to the grid and can be undone', async ({ page, cms, signIn }) => {
  await store(cms, 'Pool.jpg');
  await signIn('editor');
  await openDetails(page, 'Pool.jpg');
  await button(page, 'Delete').click();
  await expect(page.getByText('No files yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'Pool.jpg')).toBeVisible();
});

test('a photo gets a name, alt text and a focal point', async ({ page, cms, signIn }) => {
  const { id } = await store(cms, 'IMG_0001.jpg');
  await signIn('editor');
  await openDetails(page, 'IMG_0001.jpg');

  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('a/b');
  await button(page, 'Save').click();
  await expect(page.getByText('A name cannot hold slashes or line breaks')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill(' Lago [estate] 🌞 ');
  await button(page, 'Save').click();
  await button(page, 'Edit alt text').click();
  await page.getByRole('textbox', { name: 'Alt text' }).fill('The lake at noon');
  await button(page, 'Save').click();

  await button(page, /^Focal point/).click();
  const picture = page.getByRole('img', { name: /^Focal point/ });
  const { width, height } = (await picture.boundingBox())!;
  await picture.tap({ position: { x: width * 0.2, y: height * 0.8 } });
  await button(page, 'Save').click();
  await expect
    .poll(() => factsOf(cms, id))
    .toMatchObject({ name: 'Lago [estate] 🌞.jpg', alt: 'The lake at noon', focalPoint: { x: 0.2, y: 0.8 } });
});

test('crop and rotate name the live item that they change, and the original comes back', async ({
  page,
  cms,
  signIn,
}) => {
  const { id } = await store(cms, 'Lake.jpg', await photo({ width: 800, height: 400 }));
  await cms.create('news', { title: 'Summer', coverFileId: id, state: 'published' });
  const saveCrop = async () => {
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toContainText('Summer (News)');
    await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  };
  await signIn('editor');
  await openFiles(page);
  await button(page, 'Lake.jpg').click();
  await button(page, 'Crop').click();
  await button(page, 'Rotate').click();

  const area = (await page.getByRole('img', { name: 'Area to keep' }).boundingBox())!;
  await page.mouse.move(area.x + area.width, area.y + area.height);
  await page.mouse.down();
  await page.mouse.move(area.x + area.width, area.y + area.height / 4, { steps: 40 });
  await page.mouse.up();
  await saveCrop();
  await expect.poll(() => factsOf(cms, id)).toMatchObject({ version: 2, width: 400, crop: { rotate: 90 } });
  expect(Math.abs((await factsOf(cms, id)).height! - 200)).toBeLessThan(40);

  await button(page, 'Crop').click();
  await button(page, 'Original').click();
  await saveCrop();
  await expect.poll(() => factsOf(cms, id)).toMatchObject({ width: 800, height: 400, crop: null });
});

test('the focal point and the crop can be set by keyboard alone, and each step is read out', async ({
  page,
  cms,
  signIn,
}) => {
  const { id } = await store(cms, 'Lake.jpg', await photo({ width: 800, height: 400 }));
  const press = async (...names: string[]) => {
    for (const name of names) await button(page, name).press('Enter');
  };
  const status = (text: string) => expect(page.getByRole('status').filter({ hasText: text })).toBeVisible();
  await signIn('editor');
  await openDetails(page, 'Lake.jpg');
  await button(page, /^Focal point/).press('Enter');
  await press('Move left', 'Move left', 'Move down');
  await status('40% across and 55% down');
  await press('Save');
  await expect.poll(() => factsOf(cms, id)).toMatchObject({ focalPoint: { x: 0.4, y: 0.55 } });

  await expect(page).toHaveURL(/details$/);
  await press('Back', 'Crop', 'Narrower', 'Narrower', 'Shorter', 'Move', 'Move right');
  await status('720 × 380 px, left 40, top 0');
  await press('Save');
  await expect.poll(() => factsOf(cms, id)).toMatchObject({ width: 720, height: 380 });
});

test('Replace keeps the public link, names the live item, and keeps the earlier version', async ({
  page,
  context,
  cms,
  signIn,
}) => {
  const [winter, summer] = [await pdf('Winter prices'), await pdf('Summer prices')];
  const { id } = await store(cms, 'Prices.pdf', winter);
  const body = `<p><a data-file-id="${id}">Our prices</a></p>`;
  const item = await cms.create('news', { title: 'Rates', body, state: 'published' });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn('editor');
  await openDetails(page, 'Prices.pdf');
  await button(page, 'Copy public link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  const served = async () => (await cms.visitor.get(link)).bytes;

  await choose(page, /^Replace/, [given('Summer.pdf', summer)]);
  await expect(page.getByRole('dialog')).toContainText('Rates (News)');
  expect(await served()).toEqual(winter);
  await button(page, 'Replace').click();
  await expect.poll(served).toEqual(summer);

  await button(page, 'Restore version 1').click();
  await button(page, 'Restore').click();
  await expect.poll(served).toEqual(winter);
  await button(page, 'Rates, News, Live').click();
  await expect(page).toHaveURL(new RegExp(`/content/${cms.sections.news}/${item.id}`));
});

test('a reader can open, share and print, and sees no edit controls', async ({ page, cms, signIn }) => {
  await store(cms, 'Pool.jpg');
  const editControls = button(page, /^(Upload|Select|Trash|Crop|Rename|Edit alt|Focal point|Replace|Delete)/);
  await signIn('reader');
  await openFiles(page);
  await expect(button(page, 'Pool.jpg')).toBeVisible();
  await expect(editControls).toHaveCount(0);
  await button(page, 'Pool.jpg').click();
  await expect(button(page, 'Print')).toBeEnabled();
  await expect(editControls).toHaveCount(0);
  await button(page, 'Details').click();
  await expect(page.getByText('Not used anywhere')).toBeVisible();
  await expect(editControls).toHaveCount(0);
});

test('the picker offers the photos in Files as a cover, and shows a new one before it is uploaded', async ({
  page,
  cms,
  signIn,
}) => {
  await store(cms, 'Lake.jpg');
  await store(cms, 'Menu.pdf', await pdf());
  await signIn('editor');
  await button(page, 'Write news').click();
  await button(page, /^Cover photo/).click();
  await button(page, 'Files').click();
  await expect(tiles(page)).toHaveText([/Lake/]);
  await button(page, 'Lake.jpg').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => drawnWidth(page.locator('body'))).toBeGreaterThan(200);

  Object.assign(cms.faults, { only: /^POST \/files/, failWith: 429 });
  await button(page, /^Cover photo/).click();
  await choose(page, 'Photo library', [given('Dawn.jpg', await photo({ width: 999, height: 500 }))]);
  await expect.poll(() => drawnWidth(page.locator('body'))).toBe(999);
  expect(await storedNames(cms)).toEqual(['Lake.jpg', 'Menu.pdf']);
});
