import { readdirSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import { photo } from '../apps/server/test/fileFixtures.ts';
import { violations, violationsInTexts } from './support/axe.ts';
import { dialog, onSite, shown, title } from './support/content.ts';
import { expect, signInWith, test } from './support/demo.ts';
import { given, openFiles, tray, upload } from './support/files.ts';
import { button } from './support/records.ts';
import { textBox } from './support/richText.ts';
import { atRest, cutOff, demoScreens, show } from './support/screens.ts';

/** Sign-in passes through `auth`, which draws nothing. */
const NOT_SCREENS = /(_layout|^auth)$/;
const routes = readdirSync(new URL('../apps/mobile/src/app', import.meta.url), { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => file.replaceAll('\\', '/').replace(/\.tsx$/, ''))
  .filter((route) => !NOT_SCREENS.test(route));

const PARTS = 3;

/** Checks the page in the scheme that it has, then its colours in the other, which it keeps. */
async function inspect(page: Page, name: string) {
  await atRest(page);
  expect.soft(await cutOff(page), `${name}: cut off`).toEqual([]);
  expect.soft(await violations(page), name).toEqual([]);
  expect.soft(await violationsInTexts(page), `${name}, its rich text`).toEqual([]);
  const dark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: dark ? 'light' : 'dark' });
  await atRest(page);
  expect.soft(await violations(page, 'color-contrast'), `${name}, ${dark ? 'light' : 'dark'}`).toEqual([]);
}

function complaintsOf(page: Page): string[] {
  const complaints: string[] = [];
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) complaints.push(`${page.url()}: ${message.text()}`);
  });
  return complaints;
}

test.describe('On the narrowest phone, dark and light', () => {
  test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

  for (let part = 0; part < PARTS; part += 1) {
    test(`every screen passes axe, fits and keeps the console clean (${part + 1} of ${PARTS})`, async ({
      page,
      cms,
      signIn,
    }) => {
      test.slow();
      const screens = Object.entries(await demoScreens(cms));
      const visited = new Set(screens.map(([, { route }]) => route));
      expect([...visited].sort(), 'each route has an entry in e2e/support/screens.ts').toEqual(routes.sort());

      const complaints = complaintsOf(page);
      let signedIn;
      for (const [name, { role = 'admin', ...screen }] of screens.filter((_, index) => index % PARTS === part)) {
        if (role !== signedIn) await signIn(role);
        signedIn = role;
        await show(page, cms, screen);
        await inspect(page, name);
      }
      expect(complaints).toEqual([]);
    });
  }

  test('the password pages, sign-in and waiting uploads pass axe and fit', async ({ page, context, cms }) => {
    const { link } = (await cms.as('admin').post(`/users/${cms.users.reader.id}/password-link`)).body;
    await page.goto(link);
    await inspect(page, 'Choose a password');
    await page.goto(`${cms.url}/app`);
    await inspect(page, 'Entrance');
    await signInWith(page, { ...cms.users.editor, password: 'not the password' });
    await expect(page.getByRole('alert')).toBeVisible();
    await inspect(page, 'Sign-in form');

    await page.goto(`${cms.url}/app`);
    await signInWith(page, cms.users.editor);
    await openFiles(page);
    await page.route(/\/files(\?|$)/, (route) => (route.request().method() === 'GET' ? route.fallback() : undefined));
    await upload(page, 'Photo library', [given('One.jpg', await photo()), given('Two.jpg', await photo())]);
    await expect(button(page, /^Two\.jpg/)).toBeVisible();
    await context.setOffline(true);
    await inspect(page, 'Files, offline');
    await tray(page).click();
    await inspect(page, 'Uploads');
  });
});

test.describe('On a desktop', () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

  async function tabTo(page: Page, target: Locator, key = 'Tab') {
    await expect(target).toBeVisible();
    await atRest(page);
    const focused = () => target.evaluate((element) => document.hasFocus() && element === document.activeElement);
    for (let presses = 0; presses < 40 && !(await focused()); presses += 1) await page.keyboard.press(key);
    await expect(target).toBeFocused();
  }

  test('the keyboard alone leads from Home to published news', async ({ page, cms, signIn }) => {
    const complaints = complaintsOf(page);
    await signIn('editor');
    await tabTo(page, button(page, 'Write news'));
    await expect(button(page, 'Write news')).toHaveCSS('outline-style', 'solid');
    await page.keyboard.press('Enter');

    const cover = button(page, 'Cover photo');
    await tabTo(page, cover);
    await page.keyboard.press('Space');
    await expect(dialog(page, 'Cover photo')).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(cover).toBeFocused();
    await page.keyboard.press('Enter');
    await tabTo(page, button(dialog(page, 'Cover photo'), 'Files'));
    await page.keyboard.press('Enter');
    await tabTo(page, button(page, 'boat.jpg'));
    await page.keyboard.press('Enter');
    await expect(button(page, 'Remove the cover')).toBeVisible();
    await expect(cover).toBeFocused();

    await tabTo(page, title(page));
    await page.keyboard.type('Regatta day');
    await tabTo(page, textBox(page));
    await page.keyboard.type('The boats leave at nine.');
    await inspect(page, 'Writing');
    await tabTo(page, button(page, 'Publish'));
    await page.keyboard.press('Enter');
    await expect(shown(page, 'Published. It is on your website')).toBeVisible();
    expect(await onSite(cms)).toContain('Regatta day');
    expect(complaints).toEqual([]);
  });
});
