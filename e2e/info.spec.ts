import { button } from './support/records.ts';
import { expect, test } from './support/test.ts';

test('An administrator edits the company data, and a reader reads it with the legal texts', async ({
  page,
  cms,
  signIn,
  anotherDevice,
}) => {
  const legalTexts = JSON.stringify([{ title: 'Privacy notice', body: 'We keep <b>little</b>.' }]);
  await cms.db.write((trx) => trx.updateTable('projectDetails').set({ legalTexts }).execute());
  await signIn('admin');
  await button(page, /^Info/).click();
  await button(page, 'Edit company data').click();
  await page.getByLabel('Company name').fill('Belvedere & Figli');
  await page.getByLabel('E-mail').fill('front desk');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await page.getByLabel('E-mail').fill('desk@belvedere.example');
  await button(page, 'Save').click();
  await expect(page.getByText('Belvedere & Figli')).toBeVisible();

  const phone = await anotherDevice();
  await signIn('reader', phone);
  await button(phone, /^Info/).click();
  await expect(phone.getByText('Belvedere & Figli')).toBeVisible();
  await expect(phone.getByText('3 of 5 in use')).toBeVisible();
  await expect(button(phone, 'Edit company data')).toHaveCount(0);
  await button(phone, 'Privacy notice').click();
  await expect(phone.getByText('We keep <b>little</b>.')).toBeVisible();
});

test('The activity log filters by user and by section, and hides what a member may not read', async ({
  page,
  cms,
  signIn,
}) => {
  await cms.create('bookings', { name: 'Rossi', date: '2027-05-01' }, 'editor');
  await cms.create('bookings', { name: 'Bianchi', date: '2027-05-02' });
  await cms.create('news', { title: 'Spring menu' }, 'editor');
  await cms.create('customers', { name: 'Private person' });
  await signIn('reader');
  await button(page, /^Info/).click();
  await button(page, /^Activity log/).click();
  const entries = page.getByText(/^Created/).filter({ visible: true });
  await expect(entries).toHaveCount(3);
  await expect(page.getByText('Private person')).toHaveCount(0);

  await button(page, 'User: All users').click();
  await page.getByRole('radio', { name: 'Edo Editor' }).click();
  await expect(entries).toHaveCount(2);
  await button(page, 'Section: All sections').click();
  await page.getByRole('radio', { name: 'Bookings' }).click();
  await expect(entries).toHaveText(['Created “Rossi”']);
});

test('An expired licence shows whom to contact, and leaves nothing to edit', async ({ page, cms, signIn }) => {
  await cms.db.write((trx) => trx.updateTable('projects').set({ licenceExpires: '2020-01-31' }).execute());
  await signIn('admin');
  await expect(page.getByText('The licence has expired')).toBeVisible();
  await expect(page.getByText('help@agency.example')).toBeVisible();
  await expect(button(page, /^(Write news|Upload photos)/)).toHaveCount(0);
  await button(page, /^Info/).click();
  await expect(page.getByText('31 Jan 2020')).toBeVisible();
  await expect(button(page, 'Edit company data')).toHaveCount(0);
});
