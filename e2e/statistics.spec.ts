import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { devices, type Page } from '@playwright/test';
import { countVisit } from '../apps/server/src/stats/count.ts';
import { expect, test as base } from './support/test.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
// Headless Chromium's own user agent is dropped as a bot's.
const agentOf = (device: string) => devices[device]!.userAgent;
const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const openStatistics = (page: Page) => page.getByRole('button', { name: /^Statistics/ }).click();
const statsOf = async (cms) => (await cms.as('reader').get('/stats?days=30')).body;

/** `site` is the address of the project's website, whose every page loads the counter. */
const test = base.extend<{ site: string }>({
  site: async ({ cms }, use) => {
    const server = createServer((_request, response) =>
      response
        .setHeader('content-type', 'text/html')
        .setHeader('referrer-policy', 'no-referrer')
        .end(`<!doctype html><title>Hotel</title><script defer src="${cms.url}/public/demo/stats.js"></script>`),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const siteUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    await cms.db.write((trx) => trx.updateTable('projects').set({ siteUrl }).where('key', '=', 'demo').execute());
    await use(siteUrl);
    server.close().closeAllConnections();
  },
});

test('Acceptance check 11: no visits show the empty message, and real visits add up over 30 days', async ({
  page,
  browser,
  context,
  cms,
  site,
  signIn,
}) => {
  await signIn('reader');
  await openStatistics(page);
  await expect(page.getByText('No visits recorded in this period')).toBeVisible();

  const visits = { 'Pixel 7': ['/', '/rooms?guest=anna', '/rooms/'], 'Desktop Firefox': ['/rooms'] };
  for (const [device, paths] of Object.entries(visits)) {
    const visitor = await browser.newPage({ userAgent: agentOf(device) });
    for (const path of paths) {
      const counted = visitor.waitForResponse((response) => response.request().postDataJSON()?.touch !== undefined);
      await visitor.goto(site + path);
      expect((await counted).status()).toBe(204);
    }
    expect(await visitor.context().storageState({ indexedDB: true })).toEqual({ cookies: [], origins: [] });
    await visitor.close();
  }
  const earlier = { path: '/', ip: '192.0.2.1', userAgent: agentOf('iPad Mini') };
  for (const daysAgo of [10, 20, 40])
    await countVisit(
      cms.db,
      { id: cms.projectId, timeZone: 'Europe/Rome' },
      earlier,
      new Date(Date.now() - daysAgo * DAY_MS),
    );

  const { days } = await statsOf(cms);
  const sum = (key: string) => days.reduce((total, day) => total + day[key], 0);
  expect([days.length, sum('visitors'), sum('pageViews')]).toEqual([30, 4, 6]);
  await page.getByRole('button', { name: 'Refresh' }).click();
  for (const name of ['Visitors: 4', 'Page views: 6', 'Mobile: 25%', 'Tablet: 50%'])
    await expect(figure(page, name)).toBeVisible();
  await expect(page.getByText('/rooms', { exact: true })).toBeVisible();

  const chart = page.getByRole('slider', { name: 'Daily visitors and page views' });
  for (const { visitors, pageViews } of days.reverse()) {
    await expect(chart).toHaveAttribute(
      'aria-valuetext',
      new RegExp(`, ${visitors} visitors?, ${pageViews} page views?$`),
    );
    await chart.press('ArrowLeft');
  }
  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(figure(page, 'Visitors: 5')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await context.setOffline(true);
  await openStatistics(page);
  await expect(page.getByText('Offline', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(figure(page, 'Page views: 6')).toBeVisible();
});

test('the counter times a page only while it is visible, and follows a site that changes pages in place', async ({
  playwright,
  launchOptions,
  cms,
  site,
}) => {
  // A page's own user agent is gone by the time it unloads, so this one is the whole browser's.
  const args = [...(launchOptions.args ?? []), `--user-agent=${agentOf('Desktop Firefox')}`];
  const browser = await playwright.chromium.launch({ ...launchOptions, args });
  const visitor = await browser.newPage();
  await visitor.addInitScript('window.now = 1; performance.now = () => window.now');
  const after = (seconds: number, hidden: boolean) =>
    visitor.evaluate(`
      now += ${seconds * 1000};
      Object.defineProperty(document, 'hidden', { value: ${hidden}, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }))`);
  const shows = (figures: object) => expect.poll(() => statsOf(cms)).toMatchObject(figures);

  await visitor.goto(site);
  await shows({ totals: { pageViews: 1 } });
  await after(20, true);
  await shows({ avgSeconds: 20 });
  await after(600, false);
  await visitor.evaluate("now += 10_000; history.pushState(null, '', '/rooms')");
  await shows({ avgSeconds: 30, totals: { pageViews: 2 } });
  await visitor.evaluate('now += 50_000');
  await visitor.goto('about:blank');
  await shows({ avgSeconds: 40, totals: { pageViews: 2 } });
  await browser.close();
});
