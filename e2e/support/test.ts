import { test as base, expect, type Page } from '@playwright/test';
import { startServer, type ServerOptions, type TestServer } from '../../apps/server/test/server.ts';
import type { Role } from '../../apps/server/test/world.ts';
import { metroPanel } from './metroPanel.ts';

export { expect };

/** Signs in as a person does: the app's button, then the server's form in its window. */
export async function signInWith(page: Page, { email, password }: { email: string; password: string }) {
  const opened = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).click();
  const popup = await opened;
  await popup.getByLabel('E-mail').fill(email);
  await popup.getByLabel('Password').fill(password);
  await Promise.all([
    popup.waitForEvent('close', { timeout: 60_000 }),
    popup.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true }),
  ]);
}

interface Fixtures {
  serverOptions: ServerOptions;
  /** A server of this test's own. */
  cms: TestServer;
  /** Opens the panel in `page`, or another, and signs in with a role. */
  signIn: (role: Role, on?: Page) => Promise<void>;
  /** A page in a browser profile of its own. */
  anotherDevice: () => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  cms: async ({ serverOptions }, use) => {
    const { CMS_METRO_URL: metroUrl } = process.env;
    const server = await startServer({ panel: metroUrl ? metroPanel(metroUrl) : undefined, ...serverOptions });
    await use(server);
    await server.close();
  },

  page: async ({ page }, use) => {
    const uncaught: string[] = [];
    page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message));
    await use(page);
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },

  signIn: ({ cms, page }, use) =>
    use(async (role, on = page) => {
      await on.goto(`${cms.url}/app`);
      await signInWith(on, cms.users[role]);
      await expect(on.getByRole('button', { name: 'Sign in' })).toBeHidden();
    }),

  anotherDevice: async ({ browser }, use) => {
    const contexts = [];
    await use(async () => {
      contexts.push(await browser.newContext());
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
