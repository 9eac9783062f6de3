import type { Page } from '@playwright/test';
import { button } from './support/records.ts';
import { expect, signInWith, test } from './support/test.ts';

const inDialog = (page: Page, name: string | RegExp) => page.getByRole('dialog').getByRole('button', { name });
const comeToForeground = (page: Page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('An invited member chooses a password from the link and signs in to their sections', async ({
  page,
  signIn,
  anotherDevice,
}) => {
  await signIn('admin');
  await button(page, /^Users & Permissions/).click();
  await expect(page.getByText('3 of 5 seats in use')).toBeVisible();
  await button(page, 'Invite').click();
  await page.getByLabel('Name').fill('Zoë Núñez');
  await page.getByLabel('E-mail').fill('Editor@example.com');
  await button(page, 'Send invitation').click();
  await expect(page.getByText('This e-mail address already has an account')).toBeVisible();
  await page.getByLabel('E-mail').fill(' Zoe@Example.com ');
  await button(page, 'Send invitation').click();
  const link = await page.getByText(/set-password\?token=/).innerText();
  await button(page, 'Done').click();
  await expect(button(page, 'Zoë Núñez, zoe@example.com, Member, Invited')).toBeVisible();

  const phone = await anotherDevice();
  await phone.goto(link);
  await phone.getByLabel('New password').fill('lake and mountains');
  await phone.getByLabel('Type it again').fill('lake and mountains');
  await button(phone, 'Save password').click();
  await phone.getByRole('link', { name: 'Open the web panel' }).click();
  await signInWith(phone, { email: 'zoe@example.com', password: 'lake and mountains' });
  await button(phone, 'Not now').click();
  await expect(button(phone, /^Bookings/)).toBeVisible();
  await expect(button(phone, 'Write news')).toHaveCount(0);

  await phone.goto(link);
  await expect(phone.getByText('This link no longer works')).toBeVisible();
});

test('Leaving a half-written invitation asks first', async ({ page, signIn }) => {
  await signIn('admin');
  await button(page, /^Users & Permissions/).click();
  await button(page, 'Invite').click();
  await page.getByLabel('Name').fill('Zoë');
  await button(page, 'Back').click();
  await inDialog(page, 'Keep editing').click();
  await expect(page.getByLabel('Name')).toHaveValue('Zoë');
  await button(page, 'Back').click();
  await inDialog(page, 'Discard').click();
  await expect(button(page, 'Invite')).toBeVisible();
});

test("A changed level and a deactivation reach the member's open app", async ({ page, cms, signIn, anotherDevice }) => {
  const phone = await anotherDevice();
  await signIn('editor', phone);
  await expect(button(phone, /^Bookings/)).toBeVisible();
  await signIn('admin');
  await button(page, /^Users & Permissions/).click();
  await button(page, /^Edo Editor/).click();

  await page.getByRole('radiogroup', { name: 'Bookings' }).getByRole('radio', { name: 'None' }).click();
  await page.getByRole('radiogroup', { name: 'Customers' }).getByRole('radio', { name: 'Read' }).click();
  await expect
    .poll(async () => (await cms.as('admin').get(`/users/${cms.users.editor.id}`)).body.permissions)
    .toMatchObject({ [cms.sections.bookings]: 'none', [cms.sections.customers]: 'read' });
  await comeToForeground(phone);
  await expect(button(phone, /^Customers/)).toBeVisible();
  await expect(button(phone, /^Bookings/)).toHaveCount(0);

  await button(page, 'Deactivate').click();
  await inDialog(page, 'Deactivate').click();
  await expect(button(page, 'Reactivate')).toBeVisible();
  await comeToForeground(phone);
  await expect(phone.getByText('Your account is not active; contact your administrator')).toBeVisible();
});

test('The last administrator cannot step down', async ({ page, signIn }) => {
  await signIn('admin');
  await button(page, /^Users & Permissions/).click();
  await button(page, /^Ada Admin/).click();
  await page.getByRole('radio', { name: 'Member' }).click();
  await inDialog(page, 'Change role').click();
  await expect(page.getByText('This is the last active administrator')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Administrator' })).toBeChecked();
});

test('Acceptance check 4: a section enabled on the web appears without an app update', async ({
  page,
  cms,
  signIn,
  anotherDevice,
}) => {
  await cms.as('admin').put(`/sections/${cms.sections.customers}`, { enabled: false });
  await signIn('reader');
  await expect(button(page, /^Bookings/)).toBeVisible();
  await expect(button(page, /^Customers/)).toHaveCount(0);

  const panel = await anotherDevice();
  await signIn('admin', panel);
  await button(panel, /^Sections/).click();
  await panel.getByRole('switch', { name: 'Customers' }).click();
  await inDialog(panel, 'Let members read').click();
  await expect(panel.getByRole('switch', { name: 'Customers' })).toBeChecked();

  await comeToForeground(page);
  await expect(button(page, /^Customers/)).toBeVisible();

  await panel.getByRole('switch', { name: 'Customers' }).click();
  await expect(panel.getByRole('switch', { name: 'Customers' })).not.toBeChecked();
  await button(page, 'Refresh').click();
  await expect(button(page, /^Customers/)).toHaveCount(0);
});
