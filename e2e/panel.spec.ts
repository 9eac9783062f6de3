import { createRequire } from 'node:module';
import { kilobytes, watchTraffic } from '../bench/app/traffic.ts';
import { expect, test } from './support/demo.ts';
import { button } from './support/records.ts';

const icons = createRequire(import.meta.url)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
);

test('The news list shows after one script and at most 800 KB in all', async ({ page, cms, signIn }) => {
  await signIn('editor');
  await page.goto(`${cms.url}/health`);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.enable');
  await devtools.send('Network.clearBrowserCache');
  // Code that the list needed besides the page's own scripts would now keep it from showing.
  await devtools.send('Network.setBlockedURLs', { urls: ['*/__common-*'] });
  const traffic = watchTraffic(devtools);

  await page.goto(`${cms.url}/app/content/${cms.sections.news}`);
  await expect(button(page, 'The lemons are in')).toBeVisible();
  await page.evaluate(() => document.fonts.ready.then(() => undefined));

  const needed = traffic.filter(({ url, type }) => type !== 'Script' || /\/(entry|__expo-metro-runtime)-/.test(url));
  expect(kilobytes(needed)).toBeGreaterThan(300);
  expect(kilobytes(needed)).toBeLessThanOrEqual(800);
});

test('The fonts cover Latin, Greek, Cyrillic and Vietnamese, and every icon that a section may name', async ({
  page,
  cms,
}) => {
  await page.goto(`${cms.url}/app`);
  const covered = (family: string, letter: string) =>
    page.evaluate(([font, text]) => document.fonts.load(`1em ${font}`, text).then(({ length }) => length > 0), [
      family,
      letter,
    ] as const);
  for (const letter of 'éłΩЖữ€→') expect(await covered('Inter', letter), letter).toBe(true);
  for (const code of Object.values<number>(icons).filter(
    (_, index, all) => index % 50 === 0 || index === all.length - 1,
  ))
    expect(await covered('ionicons', String.fromCodePoint(code))).toBe(true);
});

test('A list with nothing to press scrolls by keyboard', async ({ page, cms, signIn }) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await signIn('admin');
  await page.goto(`${cms.url}/app/info/activity`);
  const list = page.getByRole('region', { name: 'Screen content' });
  await expect(list.getByText(/created|added/i).first()).toBeVisible();
  await list.press('PageDown');
  await expect.poll(() => list.evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(0);
});
