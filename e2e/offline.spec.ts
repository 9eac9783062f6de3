import type { Page } from '@playwright/test';
import { button } from './support/records.ts';
import { expect, test } from './support/test.ts';

const banner = (page: Page) => page.getByText('Offline', { exact: true }).filter({ visible: true });

/** Everything that the browser keeps of the server's answers, as text. */
const onDisk = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        indexedDB.open('cms-cache').onsuccess = ({ target }: any) => {
          const rows = target.result.transaction('queries').objectStore('queries').getAll();
          rows.onsuccess = () => resolve(JSON.stringify(rows.result));
        };
      }),
  );

test.beforeEach(async ({ page, cms, signIn }) => {
  await cms.create('bookings', { name: 'Rossi', date: '2027-05-01' });
  await signIn('editor');
  await button(page, /^Bookings/).click();
  await expect(button(page, /^Rossi/)).toBeVisible();
});

test('Acceptance check 12: a list seen before reads offline, and Save asks to connect', async ({ page, context }) => {
  await button(page, /^Rossi/).click();
  await expect(page.getByLabel('Name')).toHaveValue('Rossi');
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await context.setOffline(true);
  await button(page, /^Bookings/).click();
  await expect(banner(page)).toBeVisible();
  await button(page, /^Rossi/).click();
  await page.getByLabel('Name').fill('Rossi family');
  await button(page, 'Save').click();
  await expect(page.getByText('Connect to save changes')).toBeVisible();

  await context.setOffline(false);
  await expect(banner(page)).toHaveCount(0);
  await expect(page.getByLabel('Name')).toHaveValue('Rossi family');
});

test('A failing server counts as offline, also after a restart, and the app recovers by itself', async ({
  page,
  cms,
}) => {
  await expect.poll(() => onDisk(page)).toContain('Rossi');
  await cms.create('bookings', { name: 'Bianchi', date: '2027-05-02' });
  cms.faults.failWith = 503;
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect(button(page, /^Rossi/)).toBeVisible();

  cms.faults.failWith = undefined;
  await expect(button(page, /^Bianchi/)).toBeVisible();
  await expect(banner(page)).toHaveCount(0);
});

test('A lost permission takes its rows off the screen and off the device', async ({ page, cms }) => {
  await expect.poll(() => onDisk(page)).toContain('Rossi');
  await cms
    .as('admin')
    .put('/permissions', { userId: cms.users.editor.id, sectionId: cms.sections.bookings, level: 'none' });
  await button(page, 'Refresh').click();
  await expect(page.getByText('Rossi')).toHaveCount(0);
  await expect.poll(() => onDisk(page)).not.toContain('Rossi');
});
