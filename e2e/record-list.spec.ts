import type { Page } from '@playwright/test';
import { button, open, textbox } from './support/records.ts';
import { expect, signInWith, test } from './support/test.ts';

const BOOKINGS = [
  { name: 'Zoë Núñez', date: '2027-03-01', guests: 10, status: 'confirmed', paid: true },
  { name: 'Søren Weiß', date: '2027-03-31', guests: 9, status: 'pending' },
  { name: '山田太郎', date: '2027-04-01', guests: 2, status: 'cancelled' },
];
const [ZOE, SOREN, YAMADA] = BOOKINGS.map(({ name }) => name);

/** From the top of the screen down: the list recycles its rows, so their order in the page says nothing. */
const expectRows = (page: Page, names: string[]) =>
  expect
    .poll(() =>
      button(page, /Guests: /).evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.ariaLabel.split(',')[0]),
      ),
    )
    .toEqual(names);

test('Acceptance check 1: a new account signs in, sees its tiles, and each data section has no records yet', async ({
  cms,
  page,
}) => {
  const account = { email: 'nina@example.com', password: 'a long enough password 1' };
  const invited = await cms
    .as('admin')
    .post('/users', { name: 'Nina', email: account.email, role: 'member', level: 'edit' });
  await page.request.post(invited.body.link, { form: { password: account.password } });

  await page.goto(`${cms.url}/app`);
  await signInWith(page, account);
  await button(page, 'Not now').click();

  for (const tile of ['News', 'Files', 'Statistics', 'Info']) await expect(button(page, tile)).toBeVisible();
  for (const section of ['Bookings', 'Customers']) {
    await open(page, section);
    await expect(page.getByText('No records yet')).toBeVisible();
    await expect(button(page, 'Create the first one')).toBeVisible();
    await button(page, 'Back').click();
  }
});

test.describe('with a few bookings', () => {
  test.beforeEach(async ({ cms, page, signIn }) => {
    for (const booking of BOOKINGS) await cms.create('bookings', booking);
    await signIn('editor');
    await open(page, 'Bookings');
    await expectRows(page, [YAMADA, SOREN, ZOE]);
  });

  test('search ignores case, accents and word order, and offers a way back when nothing matches', async ({ page }) => {
    const search = page.getByRole('searchbox', { name: 'Search' });
    for (const [typed, found] of [
      ['nunez zoe', ZOE],
      [' SOREN weiss', SOREN],
      ['太郎', YAMADA],
    ]) {
      await search.fill(typed);
      await expectRows(page, [found]);
    }
    await search.fill('nobody');
    await button(page, 'Show all').click();
    await expectRows(page, [YAMADA, SOREN, ZOE]);
    await expect(search).toHaveValue('');
  });

  test('filters narrow the list together, and each can be cleared', async ({ page }) => {
    await button(page, 'Filter by Date').click();
    await textbox(page, 'From').fill('2027-03-01');
    await textbox(page, 'To').fill('2027-03-31');
    await button(page, 'Apply').click();
    await expectRows(page, [SOREN, ZOE]);

    await button(page, 'Filter by Status').click();
    await page.getByRole('checkbox', { name: 'Pending' }).click();
    await page.getByRole('checkbox', { name: 'Cancelled' }).click();
    await button(page, 'Apply').click();
    await expectRows(page, [SOREN]);

    await button(page, 'Filter by Date: 1 Mar – 31 Mar 2027').click();
    await button(page, 'Clear').click();
    await expectRows(page, [YAMADA, SOREN]);

    await button(page, 'Filter by Paid').click();
    await page.getByRole('checkbox', { name: 'Yes' }).click();
    await button(page, 'Apply').click();
    await expect(page.getByText('Nothing matches')).toBeVisible();
  });

  test('numbers sort as numbers, either way', async ({ page }) => {
    await button(page, /^Sort/).click();
    await page.getByRole('radio', { name: 'Guests' }).click();
    await page.getByRole('radio', { name: 'Highest first' }).click();
    await button(page, 'Done').click();
    await expectRows(page, [ZOE, SOREN, YAMADA]);

    await button(page, /^Sort/).click();
    await page.getByRole('radio', { name: 'Lowest first' }).click();
    await button(page, 'Done').click();
    await expectRows(page, [YAMADA, SOREN, ZOE]);
  });

  test('sheets open and close with reduced motion too', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.reload();
    await button(page, 'Filter by Status').click();
    await page.getByRole('checkbox', { name: 'Pending' }).click();
    await button(page, 'Apply').click();
    await expectRows(page, [SOREN]);
  });

  test('a sheet closes when it is dragged down, and on a tap outside it', async ({ page }) => {
    await button(page, 'Filter by Status').click();
    await page.getByRole('heading', { name: 'Status' }).hover();
    await page.mouse.down();
    await page.mouse.move(200, 840, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await button(page, 'Filter by Paid').click();
    await button(page, 'Close').hover();
    await page.touchscreen.tap(200, 300);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expectRows(page, [YAMADA, SOREN, ZOE]);
  });

  test('a sheet works from the keyboard, and Escape gives the focus back', async ({ page }) => {
    await button(page, 'Filter by Status').press('Enter');
    await expect(page.getByRole('dialog', { name: 'Status' })).toBeFocused();
    await page.getByRole('checkbox', { name: 'Pending' }).press('Space');
    await expect(page.getByRole('checkbox', { name: 'Pending' })).toBeChecked();

    await page.keyboard.press('Escape');
    await expect(button(page, 'Filter by Status')).toBeFocused();
    await expectRows(page, [YAMADA, SOREN, ZOE]);
  });
});

test('a long list comes in pages of 30 as it is scrolled', async ({ cms, page, signIn }) => {
  for (let number = 1; number <= 65; number += 1)
    await cms.create('bookings', { name: `Guest ${number}`, date: '2027-03-01' });
  const pagesAsked = new Set();
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === `/sections/${cms.sections.bookings}/records`) pagesAsked.add(searchParams.get('page'));
  });
  await signIn('reader');
  await open(page, 'Bookings');
  await expect(button(page, 'Guest 65')).toBeVisible();
  expect([...pagesAsked]).toEqual(['1']);

  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    await expect(button(page, 'Guest 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect([...pagesAsked]).toEqual(['1', '2', '3']);
  await expect(page.getByRole('heading', { name: 'Bookings' })).toBeInViewport();
});
