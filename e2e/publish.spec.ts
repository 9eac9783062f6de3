import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { hasSamples, photo, samplesFolder } from '../apps/server/test/fileFixtures.ts';
import { shown, title } from './support/content.ts';
import { expect, signInWith, test } from './support/demo.ts';
import { choose, given } from './support/files.ts';
import { button } from './support/records.ts';
import { textBox } from './support/richText.ts';

const covers = {
  'a generated 12 MP photo': async () => given('terrace.jpg', await photo({ width: 4032, height: 3024 })),
  'a 12 MP photo from an iPhone': async () => {
    test.skip(!hasSamples, 'The sample files are not at hand');
    return given('IMG_0001.HEIC', await readFile(`${samplesFolder}photos/exif-samples/iphone_13_pro_max.HEIC`));
  },
};

for (const [kind, makeCover] of Object.entries(covers)) {
  test(`An editor signs in and publishes news with ${kind} in four taps`, async ({ page, cms, siteUrl }) => {
    const cover = await makeCover();
    await page.goto(`${cms.url}/app`);
    await signInWith(page, cms.users.editor);
    await expect(button(page, 'Write news')).toBeVisible();

    let taps = 0;
    await page.exposeFunction('countTap', () => (taps += 1));
    await page.evaluate(() => addEventListener('pointerdown', () => Reflect.get(window, 'countTap')(), true));

    await button(page, 'Write news').tap();
    await title(page).fill('The terrace is open');
    await textBox(page).fill('Come for an aperitivo by the lake.');
    await button(page, 'Cover photo').tap();
    await choose(page, 'Photo library', [cover]);
    await expect(button(page, 'Remove the cover')).toBeVisible();
    await button(page, 'Publish').tap();
    await expect(shown(page, 'Published. It is on your website')).toBeVisible({ timeout: 60_000 });
    expect(taps).toBe(4);

    await page.goto(siteUrl);
    await page
      .getByRole('link', { name: /The terrace is open/ })
      .first()
      .click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('The terrace is open');
    await expect(page.getByText('Come for an aperitivo by the lake.').first()).toBeVisible();
    const picture = page.locator('article img').first();
    await expect.poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);

    const item = (await cms.visitor.get('/public/demo/news/the-terrace-is-open')).body;
    const { width, height, exif } = await sharp((await cms.visitor.get(item.cover.url)).bytes).metadata();
    expect(Math.max(item.cover.width, item.cover.height)).toBe(2560);
    expect(Math.max(width, height)).toBeLessThanOrEqual(2560);
    expect(exif).toBeUndefined();
  });
}

test('Preview shows unsaved changes on the real site, through a link that anyone can open', async ({
  page,
  cms,
  signIn,
  anotherDevice,
}) => {
  await signIn('editor');
  await button(page, 'Write news').click();
  await title(page).fill('Only a thought');
  await textBox(page).fill('Not decided yet.');

  const opened = page.context().waitForEvent('page');
  await button(page, 'Preview').click();
  const tab = await opened;
  await expect(tab.getByRole('heading', { level: 1 })).toHaveText('Only a thought');
  await expect(tab.getByText('Not decided yet.')).toBeVisible();

  const friend = await anotherDevice();
  await friend.goto(tab.url());
  await expect(friend.getByRole('heading', { level: 1 })).toHaveText('Only a thought');
  expect((await cms.as('admin').get(`/sections/${cms.sections.news}/records?q=only a thought`)).body.total).toBe(0);
});

test('When the browser blocks the new tab, Preview offers its link', async ({ page, siteUrl, signIn }) => {
  await signIn('editor');
  await page.evaluate(() => void (window.open = () => null));
  await button(page, 'Write news').click();
  await title(page).fill('Only a thought');
  await button(page, 'Preview').click();
  await expect(page.getByRole('dialog', { name: 'Preview link' })).toContainText(`${siteUrl}/preview/`);
});
