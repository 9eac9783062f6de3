import type { Page } from '@playwright/test';
import { button } from './support/records.ts';
import { expect, test } from './support/test.ts';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const text = (page: Page, words: string) => page.getByText(words, { exact: true }).filter({ visible: true });
const tab = (page: Page, name: string) => page.getByRole('tablist', { name: 'Mailbox' }).getByRole('tab', { name });

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('Acceptance check 8: a mailbox needs a long password, takes a forward, and shows its host and ports', async ({
  page,
  signIn,
}) => {
  await signIn('admin');
  await button(page, /^Mailboxes/).click();
  await expect(text(page, 'No mailboxes yet')).toBeVisible();
  await expect(text(page, 'Mailboxes receive nothing yet')).toBeVisible();

  await button(page, 'Create mailbox').click();
  await field(page, 'Address').fill('info');
  await field(page, 'Password').fill('abcdefg1');
  await button(page, 'Create').click();
  await expect(text(page, 'At least 10 characters')).toBeVisible();
  await field(page, 'Password').fill('abcdefghi1');
  await button(page, 'Create').click();

  await tab(page, 'Forwards').click();
  await field(page, 'Forward to').fill('INFO@demo.example');
  await button(page, 'Add forward').click();
  await expect(text(page, 'A mailbox cannot forward to itself')).toBeVisible();
  await field(page, 'Forward to').fill(' Anna@Example.com ');
  await button(page, 'Add forward').click();
  await expect(text(page, 'anna@example.com')).toBeVisible();
  await expect(text(page, 'A copy of each message stays in this mailbox.')).toBeVisible();

  await tab(page, 'Settings').click();
  await expect(text(page, 'mail.demo.example')).toHaveCount(2);
  for (const value of ['info@demo.example', '993', '587']) await expect(text(page, value)).toBeVisible();
  await button(page, 'Copy SMTP port').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('587');

  await button(page, 'Back').click();
  await expect(button(page, 'info@demo.example, 0 of 2,000 MB used · 1 forward')).toBeVisible();
});

test('an administrator removes a forward, changes the password and suspends a mailbox', async ({
  page,
  cms,
  signIn,
}) => {
  const admin = cms.as('admin');
  const { body: mailbox } = await admin.post('/mailboxes', { localPart: 'desk', password: 'abcdefghi1', quotaMb: 500 });
  await admin.post(`/mailboxes/${mailbox.id}/forwards`, { target: 'anna+desk@example.com', keepCopy: false });
  await signIn('admin');
  await page.goto(`${cms.url}/app/mailboxes/${mailbox.id}`);

  await tab(page, 'Password').click();
  await field(page, 'New password').fill('another one 22');
  await tab(page, 'Forwards').click();
  await button(page, 'Remove anna+desk@example.com').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('No forwards yet')).toBeVisible();

  await tab(page, 'Password').click();
  await button(page, 'Change Password').click();
  await expect(text(page, 'Password changed')).toBeVisible();
  await expect(field(page, 'New password')).toHaveValue('');
  await page.getByRole('switch', { name: 'Suspend' }).click();
  await expect(text(page, 'Suspended')).toBeVisible();
});
