import type { Page } from '@playwright/test';
import { expect, signInWith, test } from './support/test.ts';

const home = (page: Page) => page.getByRole('heading', { name: 'Hotel Belvedere' });
const signInButton = (page: Page) => page.getByRole('button', { name: 'Sign in' });
const refresh = (page: Page) => page.getByRole('button', { name: 'Refresh' }).click();
const expireAccessTokens = (cms) => cms.db.write((trx) => trx.deleteFrom('accessTokens').execute());
const INACTIVE = 'Your account is not active; contact your administrator';

function countRefreshes(...pages: Page[]) {
  const forms: URLSearchParams[] = [];
  for (const page of pages) {
    page.on(
      'request',
      (request) => request.url().endsWith('/auth/token') && forms.push(new URLSearchParams(request.postData())),
    );
  }
  return forms;
}

const manifestLoaded = (page: Page) =>
  page.waitForResponse((response) => response.url().endsWith('/manifest') && response.ok());

test('An editor signs in, sees only their sections, and stays signed in after a reload', async ({ page, cms }) => {
  await page.goto(`${cms.url}/app`);
  await expect(page.getByText('Accounts are issued by your administrator')).toBeVisible();
  await signInWith(page, cms.users.editor);

  await expect(home(page)).toBeVisible();
  await expect(page.locator('h1', { hasText: 'Hotel Belvedere' })).toHaveCount(1);
  await expect(page).toHaveURL(/\/app\/?$/);
  await expect(page.getByRole('button', { name: 'Write news' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Bookings/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Customers|Mailboxes|Users)/ })).toHaveCount(0);

  await page.reload();
  await expect(home(page)).toBeVisible();
});

test('A link keeps its place through Sign-in, and Back leads Home', async ({ page, cms }) => {
  await page.goto(`${cms.url}/app/users/${cms.users.reader.id}`);
  await signInWith(page, cms.users.admin);
  await expect(page.getByText('Rita Reader')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(home(page).or(page.getByRole('heading', { name: 'Users & Permissions' }))).toBeVisible();
});

test('A link to a tab keeps its place through Sign-in', async ({ page, cms }) => {
  await page.goto(`${cms.url}/app/settings`);
  await signInWith(page, cms.users.reader);
  await expect(page.getByText('reader@example.com')).toBeVisible();
});

test('A deactivated account is told so, both in the open app and at its next sign-in', async ({
  page,
  cms,
  signIn,
}) => {
  await signIn('editor');
  await expect(home(page)).toBeVisible();
  await cms.as('admin').put(`/users/${cms.users.editor.id}`, { status: 'disabled' });
  await expect(page.getByText(INACTIVE)).toBeVisible();
  await expect(page.getByText('Hotel Belvedere')).toHaveCount(0);

  await signInWith(page, cms.users.editor);
  await expect(page.getByText(INACTIVE)).toBeVisible();
});

test('Sign-in says when the server cannot be reached, and works on a retry', async ({ page, cms }) => {
  await page.goto(`${cms.url}/app`);
  cms.faults.offline = true;
  await signInButton(page).click();
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  cms.faults.offline = false;
  await signInWith(page, cms.users.reader);
  await expect(home(page)).toBeVisible();
});

test('Two tabs share one refresh, and signing out in one signs out both', async ({ page, cms, signIn, context }) => {
  await signIn('editor');
  const second = await context.newPage();
  await second.goto(`${cms.url}/app`);
  await expect(home(second)).toBeVisible();

  const refreshes = countRefreshes(page, second);
  Object.assign(cms.faults, { only: /POST \/auth\/token/, delayMs: 500 });
  await expireAccessTokens(cms);
  await Promise.all([manifestLoaded(page), manifestLoaded(second), refresh(page), refresh(second)]);
  expect(refreshes).toHaveLength(1);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(signInButton(page)).toBeVisible();
  await expect(signInButton(second)).toBeVisible();
  expect(await cms.db.read.selectFrom('refreshTokens').selectAll().execute()).toEqual([]);
});

test('A refresh whose reply was lost signs nobody out, even when it is retried much later', async ({
  page,
  cms,
  signIn,
}) => {
  await signIn('editor');
  await expect(home(page)).toBeVisible();
  const refreshes = countRefreshes(page);
  Object.assign(cms.faults, { only: /POST \/auth\/token|GET \/health/, loseReplies: 1000 });
  await expireAccessTokens(cms);
  await refresh(page);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  await cms.db.write((trx) =>
    trx
      .updateTable('refreshTokens')
      .set({ usedAt: '2020-01-01T00:00:00.000Z' })
      .where('usedAt', 'is not', null)
      .execute(),
  );
  const recovered = manifestLoaded(page);
  cms.faults.loseReplies = 0;
  await recovered;
  await expect(home(page)).toBeVisible();
  expect(new Set(refreshes.map((form) => form.get('attempt'))).size).toBe(1);
});

test('The next user of a device sees nothing of the last one', async ({ page, cms, signIn }) => {
  await signIn('admin');
  await page.getByRole('button', { name: /^Users & Permissions/ }).click();
  await expect(page.getByText('Edo Editor')).toBeVisible();
  const cachedRows = () =>
    page.evaluate(
      () =>
        new Promise<number>((resolve) => {
          indexedDB.open('cms-cache').onsuccess = ({ target }: any) => {
            target.result.transaction('queries').objectStore('queries').count().onsuccess = (event) =>
              resolve(event.target.result);
          };
        }),
    );
  await expect.poll(cachedRows).toBeGreaterThan(0);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(signInButton(page)).toBeVisible();
  await expect.poll(cachedRows).toBe(0);

  await signInWith(page, cms.users['other-admin']);
  await expect(page.getByRole('heading', { name: 'Other Shop' })).toBeVisible();
});

test('A user changes their password in Settings', async ({ page, cms, signIn }) => {
  const { email, password } = cms.users.reader;
  await signIn('reader');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill('not my password');
  await page.getByLabel('New password').fill('a brand new password');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This is not your current password')).toBeVisible();

  await page.getByLabel('Current password').fill(password);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await signInWith(page, { email, password: 'a brand new password' });
  await expect(home(page)).toBeVisible();
});
